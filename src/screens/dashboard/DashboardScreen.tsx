import type { ReactNode } from "react";

import { useLog } from "../../hooks/useRally";
import { BeforeStart } from "./BeforeStart";
import { Elsewhere } from "./Elsewhere";
import { TripSummary } from "./TripSummary";
import { UnderWay } from "./UnderWay";

export function DashboardScreen(): ReactNode {
  switch (useLog(({ phase }) => phase)) {
    case "notStarted":
      return <BeforeStart />;
    case "recording":
      return <UnderWay />;
    case "elsewhere":
      return <Elsewhere />;
    case "finished":
    case "out":
      return <TripSummary />;
  }
}
