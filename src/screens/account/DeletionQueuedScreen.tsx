import type { ReactNode } from "react";

import { useRuntime, useSession } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { EmptyState } from "../../ui/EmptyState";
import { LoginBanner } from "../banners/LoginBanner";
import { UploadBanner } from "../banners/UploadBanner";

export function DeletionQueuedScreen(): ReactNode {
  const { session } = useRuntime();
  const loginLost = useSession((state) => state.loginLost);
  return (
    <EmptyState
      icon="delete"
      title={words.gate.deletionQueued}
      body={words.gate.deletionQueuedBody}
    >
      <LoginBanner />
      {loginLost ? (
        <Callout tone="neutral" icon="question" {...words.gate.alreadyDeleted}>
          <Button
            look="danger"
            height="least"
            label={words.gate.wipe}
            onPress={session.switchAccount}
          />
        </Callout>
      ) : (
        <UploadBanner />
      )}
    </EmptyState>
  );
}
