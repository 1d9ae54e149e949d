import type { ReactNode } from "react";

import { words } from "../../i18n";
import { EmptyState } from "../../ui/EmptyState";
import { LoginBanner } from "../banners/LoginBanner";
import { UploadBanner } from "../banners/UploadBanner";

export function DeletionQueuedScreen(): ReactNode {
  return (
    <EmptyState
      icon="delete"
      title={words.gate.deletionQueued}
      body={words.gate.deletionQueuedBody}
    >
      <LoginBanner />
      <UploadBanner />
    </EmptyState>
  );
}
