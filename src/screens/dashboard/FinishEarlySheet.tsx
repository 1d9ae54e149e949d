import type { ReactNode } from "react";

import { useKmTo } from "../../hooks/useInstruments";
import { useEvent, useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { ConfirmSheet } from "../shared/ConfirmSheet";

export function FinishEarlySheet(): ReactNode {
  const { marshal } = useRally();
  const km = useKmTo(useEvent(({ event }) => event.routeLengthKm));
  return (
    <ConfirmSheet
      {...words.finishEarly}
      body={words.finishEarly.body(km)}
      onConfirm={marshal.finish}
    />
  );
}
