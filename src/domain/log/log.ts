import type { BreakEntry, ChargeEntry, GapEntry, StageRecord } from "../records/entries";
import type { Span } from "../records/fields";
import type { Penalty } from "../records/penalty";
import type { Trip } from "../records/trip";
import { MINUTE } from "../units";

/** All that is written down about a trip, apart from its track. Deleted entries are left out. */
export interface TripLog {
  trip: Trip | null;
  /** Oldest first. */
  stages: StageRecord[];
  charges: ChargeEntry[];
  breaks: BreakEntry[];
  gaps: GapEntry[];
  penalties: Penalty[];
  /** Long stops that the driver has not dismissed. */
  stops: Span[];
}

/** A charge or a break. One that is still running has no end. */
export interface Halt {
  kind: "charge" | "break";
  id: string;
  startAt: number;
  endAt: number | null;
}

type Halts = Pick<TripLog, "charges" | "breaks">;

export function haltsOf({ charges, breaks }: Halts): Halt[] {
  return [
    ...charges.map(({ id, startAt, endAt }): Halt => ({ kind: "charge", id, startAt, endAt })),
    ...breaks.map(({ id, startAt, endAt }): Halt => ({ kind: "break", id, startAt, endAt })),
  ];
}

/** To the minute, as times are shown and typed: ends that look as if they touch do not overlap. */
export function overlap(
  a: Pick<Halt, "startAt" | "endAt">,
  b: Pick<Halt, "startAt" | "endAt">,
): boolean {
  const minute = (at: number | null): number => (at === null ? Infinity : Math.floor(at / MINUTE));
  return minute(a.startAt) < minute(b.endAt) && minute(b.startAt) < minute(a.endAt);
}

export function runningBreak({ breaks }: Pick<TripLog, "breaks">): BreakEntry | undefined {
  return breaks.find(({ endAt }) => endAt === null);
}

/** The stops to ask "Charge or break?" about. */
export function unexplainedStops(log: Halts & Pick<TripLog, "stops">): Span[] {
  const halts = haltsOf(log);
  return log.stops.filter((stop) => !halts.some((halt) => overlap(halt, stop)));
}
