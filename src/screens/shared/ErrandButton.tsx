import { useState, useTransition, type ReactNode } from "react";

import { words } from "../../i18n";
import { Button, type ButtonProps } from "../../ui/Button";
import { Callout } from "../../ui/Callout";

/** A button for something that takes a moment and may fail. */
export function ErrandButton({
  errand,
  ...button
}: Omit<ButtonProps, "onPress"> & { errand: () => Promise<unknown> }): ReactNode {
  const [busy, begin] = useTransition();
  const [failed, setFailed] = useState(false);
  const run = (): void =>
    begin(async () => {
      const [outcome] = await Promise.allSettled([errand()]);
      setFailed(outcome.status === "rejected");
    });
  return (
    <>
      <Button {...button} busy={busy} onPress={run} />
      {failed && !busy && (
        <Callout urgent tone="danger" icon="warning" title={words.failures.errand} />
      )}
    </>
  );
}
