import type { Reading } from "../drive/reading";
import type { BreakEntry } from "../records/entries";
import type { Point } from "../records/trip";
import { kmhOver, SECOND, sumOf } from "../units";
import { runningBreak } from "./log";

export type Totals = Pick<Point, "distanceM" | "movingS">;
/** The trip's totals as they stood at a given time. */
export type TotalsAt = (ts: number) => Totals;

const DEPARTED_AFTER_MS = 30 * SECOND;

export function totalsBetween(
  before: Point | undefined,
  after: Point | undefined,
  ts: number,
): Totals {
  if (!before || !after) return before ?? after ?? { distanceM: 0, movingS: 0 };
  const share = (ts - before.ts) / (after.ts - before.ts);
  return {
    distanceM: before.distanceM + (after.distanceM - before.distanceM) * share,
    movingS: before.movingS + (after.movingS - before.movingS) * share,
  };
}

/** Looks the breaks up once, and returns the average speed without them for any later totals. */
export function averageWithout(
  breaks: BreakEntry[],
  totalsAt: TotalsAt,
): (totals: Totals) => number | null {
  const ended = breaks.flatMap(({ startAt, endAt }) =>
    endAt === null ? [] : { from: totalsAt(startAt), to: totalsAt(endAt) },
  );
  const restingM = sumOf(ended, ({ from, to }) => to.distanceM - from.distanceM);
  const restingS = sumOf(ended, ({ from, to }) => to.movingS - from.movingS);
  const running = runningBreak({ breaks });
  const frozen = running && totalsAt(running.startAt);
  return (totals) => {
    const { distanceM, movingS } = frozen ?? totals;
    return movingS - restingS >= 1
      ? kmhOver(distanceM - restingM, (movingS - restingS) * SECOND)
      : null;
  };
}

/** When a running break ended, once the car has plainly driven off. */
export function departureFrom(
  { startAt }: BreakEntry,
  { ts, underWaySince }: Reading,
): number | null {
  if (underWaySince === null) return null;
  const leftAt = Math.max(underWaySince, startAt + SECOND);
  return ts - leftAt >= DEPARTED_AFTER_MS ? leftAt : null;
}
