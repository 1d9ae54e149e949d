import { useMemo } from "react";

import { timelineOf, type Milestone } from "../domain/log/timeline";
import type { Energy } from "../domain/log/energy";
import { useEnergy } from "./useInstruments";
import { useDrive, useEvent, useLog } from "./useRally";

export function useTimeline(): { timeline: Milestone[]; energy: Energy } {
  const log = useLog(({ trip, stages, charges, breaks, gaps, penalties, stops }) => ({
    trip,
    stages,
    charges,
    breaks,
    gaps,
    penalties,
    stops,
  }));
  const checkpoints = useEvent(({ roadbook }) => roadbook.course.checkpoints);
  const openGap = useDrive((drive) => drive.openGap);
  const energy = useEnergy();
  return useMemo(
    () => ({ timeline: timelineOf(log, { checkpoints, energy, openGap }), energy }),
    [log, checkpoints, energy, openGap],
  );
}
