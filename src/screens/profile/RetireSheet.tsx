import type { ReactNode } from "react";

import { useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { ConfirmSheet } from "../shared/ConfirmSheet";

export function RetireSheet(): ReactNode {
  return <ConfirmSheet {...words.retire} onConfirm={useRally().marshal.retire} />;
}
