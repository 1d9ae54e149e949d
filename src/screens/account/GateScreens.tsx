import type { ReactNode } from "react";

import { useRuntime, useSession } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Skeleton } from "../../ui/Skeleton";
import { ErrandButton } from "../shared/ErrandButton";

const { gate } = words;

function WaysOut({ retry }: { retry: string }): ReactNode {
  const { session } = useRuntime();
  return (
    <>
      <Button label={retry} onPress={session.reload} />
      <ErrandButton look="outlined" label={words.signOut} errand={session.signOut} />
    </>
  );
}

export function LoadingScreen(): ReactNode {
  return (
    <EmptyState icon="route" title={gate.loading} body={gate.loadingBody}>
      <Skeleton rows={3} label={gate.loading} />
    </EmptyState>
  );
}

export function NotRegisteredScreen(): ReactNode {
  const email = useSession((state) => state.email);
  return (
    <EmptyState icon="profile" title={gate.notRegistered} body={gate.notRegisteredBody(email)}>
      <WaysOut retry={gate.checkAgain} />
    </EmptyState>
  );
}

export function LoadFailedScreen({ reason }: { reason: string }): ReactNode {
  return (
    <EmptyState icon="warning" tone="caution" title={gate.failed} body={reason}>
      <WaysOut retry={words.tryAgain} />
    </EmptyState>
  );
}

export function NewerFormatScreen(): ReactNode {
  return <EmptyState icon="update" title={gate.newerFormat} body={gate.newerFormatBody} />;
}
