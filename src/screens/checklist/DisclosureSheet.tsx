import type { ReactNode } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Callout } from "../../ui/Callout";
import { Txt } from "../../ui/Txt";
import { ConfirmSheet } from "../shared/ConfirmSheet";
import { useErrand } from "../shared/useErrand";

export function DisclosureSheet(): ReactNode {
  const { limits, howTitle, how, ...wording } = words.disclosure;
  return (
    <ConfirmSheet
      {...wording}
      look="filled"
      onConfirm={useErrand()(useRuntime().monitor.fixLocation)}
    >
      <Txt>{limits}</Txt>
      <Callout tone="accent" icon="location" title={howTitle} body={how} />
    </ConfirmSheet>
  );
}
