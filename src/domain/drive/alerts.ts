import { z } from "zod";

import type { LimitSign } from "../course/limit-signs";
import { paceOf } from "../scoring/pace";
import { msToCover, SECOND } from "../units";

export type SpeedAlert =
  | { kind: "approaching" | "over"; at: number; limitKmh: number }
  | { kind: "ahead"; at: number; limitKmh: number; distanceM: number };

export const alertMemorySchema = z.object({
  /** When each limit value was last announced as approaching. */
  approachedAt: z.record(z.string(), z.number()),
  soundedAt: z.number().nullable(),
  /** The present run over the limit. */
  run: z.object({ since: z.number(), settled: z.boolean() }).nullable(),
  /** The sign last called ahead. */
  calledKm: z.number().nullable(),
});
type AlertMemory = z.output<typeof alertMemorySchema>;

export const NOTHING_SOUNDED: AlertMemory = {
  approachedAt: {},
  soundedAt: null,
  run: null,
  calledKm: null,
};

const REPEAT_AFTER_MS = 60 * SECOND;
const OVER_FOR_MS = 2 * SECOND;
const QUIET_FOR_MS = 10 * SECOND;
/** Short of the promised 20 s, so that the call stays inside it when the driver then slows down. */
const CALL_AHEAD_MS = { least: 10 * SECOND, most: 15 * SECOND };

interface Moment {
  ts: number;
  speedKmh: number;
  limitKmh: number | null;
  /** The signs that the car is driving towards. */
  signs: readonly LimitSign[];
  /** A warning about the past would only startle. */
  late: boolean;
  afterGap: boolean;
}

function signToCall(
  { signs, speedKmh }: Moment,
  calledKm: number | null,
  km: number,
): LimitSign | undefined {
  return signs.find((sign) => {
    const called = calledKm !== null && sign.km <= calledKm && calledKm - sign.km < 1;
    if (called || !sign.lower || speedKmh <= sign.limitKmh) return false;
    const ms = msToCover((sign.km - km) * 1000, speedKmh);
    return ms >= CALL_AHEAD_MS.least && ms <= CALL_AHEAD_MS.most;
  });
}

/** At most one alert a fix: the limit that applies now comes before the one ahead. */
export function judgeSpeed(
  memory: AlertMemory,
  moment: Moment,
  km: number,
): { memory: AlertMemory; alert: SpeedAlert | null } {
  const { ts: at, limitKmh } = moment;
  const pace = paceOf(moment.speedKmh, limitKmh);
  const continued = moment.afterGap ? null : memory.run;
  const next = {
    ...memory,
    run: pace === "over" ? (continued ?? { since: at, settled: false }) : null,
  };
  if (moment.late) return { memory: next, alert: null };

  const overDue = next.run !== null && !next.run.settled && at - next.run.since >= OVER_FOR_MS;
  if (next.run && overDue) next.run = { since: next.run.since, settled: true };

  if (limitKmh !== null && pace !== "clear") {
    if (at - (memory.approachedAt[limitKmh] ?? -Infinity) >= REPEAT_AFTER_MS) {
      const approachedAt = { ...memory.approachedAt, [limitKmh]: at };
      return {
        memory: { ...next, approachedAt, soundedAt: at },
        alert: { kind: "approaching", at, limitKmh },
      };
    }
    if (overDue && at - (memory.soundedAt ?? -Infinity) > QUIET_FOR_MS) {
      return { memory: { ...next, soundedAt: at }, alert: { kind: "over", at, limitKmh } };
    }
  }

  const sign = signToCall(moment, memory.calledKm, km);
  if (!sign) return { memory: next, alert: null };
  return {
    memory: { ...next, calledKm: sign.km, soundedAt: at },
    alert: {
      kind: "ahead",
      at,
      limitKmh: sign.limitKmh,
      distanceM: Math.round((sign.km - km) * 1000),
    },
  };
}
