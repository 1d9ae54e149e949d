import { z } from "zod";

import { metresBetween } from "../geometry";
import { metresAt, SECOND } from "../units";
import {
  LONGEST_FREEZE_MS,
  LONGEST_STEP_MS,
  samePlace,
  STANDING_KMH,
  usableFixSchema,
  type UsableFix,
} from "./fix";

export const jumpFilterSchema = z.object({
  last: usableFixSchema.nullable(),
  /** For how long the receiver had been repeating that position. */
  frozenMs: z.number(),
  /** Fixes out of the car's reach that agree with each other, held until they prove right or wrong. */
  doubted: z.array(usableFixSchema),
});
type JumpFilter = z.output<typeof jumpFilterSchema>;

export const NO_JUMPS: JumpFilter = { last: null, frozenMs: 0, doubted: [] };

export const TOP_SPEED_KMH = 250;

function reachable(from: UsableFix, to: UsableFix, frozenMs: number): boolean {
  // A position repeated while the speed says "driving" can hide a whole tunnel.
  const driving = (from.speedKmh ?? 0) > STANDING_KMH;
  const ms = to.ts - from.ts + (driving ? frozenMs : Math.min(frozenMs, LONGEST_FREEZE_MS));
  const speedKmh = Math.max(TOP_SPEED_KMH, from.speedKmh ?? 0);
  return metresBetween(from, to) <= metresAt(speedKmh, ms) + from.accuracyM + to.accuracyM;
}

/** After a gap even a wild fix is within reach, so one that the last speed does not explain needs a second. */
function surprising(from: UsableFix, to: UsableFix): boolean {
  const ms = to.ts - from.ts;
  return (
    ms > LONGEST_STEP_MS &&
    metresBetween(from, to) > 1000 + metresAt(1.5 * (from.speedKmh ?? 0), ms)
  );
}

function convincing(count: number, ms: number): boolean {
  return (count >= 6 && ms >= 5 * SECOND) || (count >= 3 && ms >= 20 * SECOND);
}

interface Filtered {
  filter: JumpFilter;
  kept: UsableFix[];
  /** The first kept fix is somewhere the car cannot have driven to: one of the two places was wrong. */
  leapt: boolean;
}

export function filterJumps({ last, frozenMs, doubted }: JumpFilter, fix: UsableFix): Filtered {
  const rival = doubted.at(-1);
  const keep = (kept: UsableFix[], leapt: boolean): Filtered => {
    const frozen = last && samePlace(last, fix) ? frozenMs + fix.ts - last.ts : 0;
    return { filter: { last: fix, frozenMs: frozen, doubted: [] }, kept, leapt };
  };
  if (!last) return keep([fix], false);

  const sidesWithRival =
    rival !== undefined &&
    reachable(rival, fix, 0) &&
    metresBetween(rival, fix) < metresBetween(last, fix);
  if (sidesWithRival && doubted.length === 1 && reachable(last, rival, frozenMs))
    return keep([rival, fix], false);
  // Given time any place comes within reach, so a long wait does not clear a doubted one.
  const outwaited = sidesWithRival && fix.ts - last.ts > LONGEST_STEP_MS;
  if (reachable(last, fix, frozenMs) && !outwaited && !surprising(last, fix))
    return keep([fix], false);

  const run = sidesWithRival ? [...doubted, fix] : [fix];
  return convincing(run.length, fix.ts - (run[0] ?? fix).ts)
    ? keep(run, true)
    : { filter: { last, frozenMs, doubted: run }, kept: [], leapt: false };
}
