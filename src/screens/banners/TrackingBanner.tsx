import type { ReactNode } from "react";

import { useDrive, useLog } from "../../hooks/useRally";
import { usePhone } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Callout } from "../../ui/Callout";
import { LocationRemedy } from "../checklist/LocationRemedy";

/** On every tab for as long as the trip should be recorded and is not. */
export function TrackingBanner(): ReactNode {
  const phase = useLog((log) => log.phase);
  const access = usePhone((phone) => phone.access);
  const silent = useDrive(({ openGap }) => openGap !== null);
  if (access && access !== "granted" && (phase === "recording" || phase === "notStarted")) {
    const wording =
      phase === "recording"
        ? words.tracking[access]
        : { title: words.tracking.beforeStart, body: words.checklist.access[access] };
    return (
      <Callout urgent tone="danger" icon="noPosition" {...wording}>
        <LocationRemedy />
      </Callout>
    );
  }
  return silent && <Callout urgent tone="caution" icon="noPosition" {...words.tracking.noFix} />;
}
