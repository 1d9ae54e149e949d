import type { ReactNode } from "react";

import { useLog, useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { Callout } from "../../ui/Callout";
import { ConfirmSheet } from "../shared/ConfirmSheet";
import { ExportButtons } from "../shared/ExportButtons";

export function DeletionSheet(): ReactNode {
  const { keepCopy, ...wording } = words.deletion;
  const started = useLog(({ trip }) => trip !== null);
  return (
    <ConfirmSheet {...wording} onConfirm={useRally().marshal.requestDeletion}>
      {started && (
        <Callout tone="neutral" icon="update" title={keepCopy}>
          <ExportButtons />
        </Callout>
      )}
    </ConfirmSheet>
  );
}
