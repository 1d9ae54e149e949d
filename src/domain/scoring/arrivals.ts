import type { Roadbook } from "../course/roadbook";
import { LONGEST_STEP_MS, type Sighting } from "../drive/fix";
import { boxAround, metresBetween, rulerAt } from "../geometry";
import { LONGEST_DRIVEN_STEP_M } from "./progress";

export interface Arrival {
  checkpointId: string;
  at: number;
}

type Located = Sighting & { accuracyM: number };

const ARRIVAL_ACCURACY_M = 30;

/** Checkpoints not yet `reached` that this position, or the line from the one before, is within. */
export function arrivalsAt(
  roadbook: Roadbook,
  reached: readonly string[],
  previous: Located | null,
  here: Located,
): Arrival[] {
  if (here.accuracyM >= ARRIVAL_ACCURACY_M) return [];
  const joined =
    previous !== null &&
    previous.accuracyM < ARRIVAL_ACCURACY_M &&
    here.ts - previous.ts <= LONGEST_STEP_MS &&
    metresBetween(previous, here) <= LONGEST_DRIVEN_STEP_M;
  const from = joined ? previous : here;
  return roadbook
    .checkpointsNear(boxAround([from, here]))
    .filter(
      ({ id, lat, lng, radiusM }) =>
        !reached.includes(id) &&
        rulerAt(lat).pointToSegmentDistance(
          [lng, lat],
          [from.lng, from.lat],
          [here.lng, here.lat],
        ) <= radiusM,
    )
    .map(({ id }) => ({ checkpointId: id, at: here.ts }));
}
