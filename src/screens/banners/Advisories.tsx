import type { ReactNode } from "react";

import { useEvent, useLog } from "../../hooks/useRally";
import { usePhone, useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Callout } from "../../ui/Callout";
import { IconButton } from "../../ui/IconButton";
import { ErrandButton } from "../shared/ErrandButton";
import { LoginBanner } from "./LoginBanner";

/** Trouble that does not stop the recording. It is told on the dashboard only. */
export function Advisories(): ReactNode {
  const { monitor } = useRuntime();
  const recording = useLog(({ phase }) => phase === "recording");
  const malformed = useEvent((event) => event.malformed);
  const { charging, notices, diskFull, damaged } = usePhone((phone) => phone);
  return (
    <>
      <LoginBanner />
      {diskFull && <Callout urgent tone="danger" icon="warning" {...words.notices.diskFull} />}
      {recording && notices && notices !== "granted" && (
        <Callout tone="caution" icon="notices" {...words.tracking.silenced}>
          <ErrandButton
            look="outlined"
            height="least"
            label={words.tracking.allowNotices}
            errand={monitor.allowNotices}
          />
        </Callout>
      )}
      {recording && charging === false && (
        <Callout tone="caution" icon="plug" {...words.notices.unplugged} />
      )}
      {malformed && (
        <Callout tone="caution" icon="warning" title={words.tracking.malformed} body={malformed} />
      )}
      {damaged && (
        <Callout
          tone="caution"
          icon="warning"
          {...words.tracking.damaged}
          trailing={
            <IconButton
              look="bare"
              icon="close"
              label={words.log.dismiss}
              onPress={monitor.dismissDamage}
            />
          }
        />
      )}
    </>
  );
}
