import { z } from "zod";

import { HOUR, SECOND } from "../units";
import { LONGEST_STEP_MS } from "./fix";

/**
 * A trip has one timeline: the phone's clock as it stood at the start. Either the phone's clock or
 * the fixes' may shift later, and neither may break the track or change the elapsed time.
 */
export const clockSchema = z.object({
  /** The latest fix, on the trip's timeline. */
  lastTs: z.number(),
  /** Added to a fix's own time to put it on the trip's timeline. */
  offsetMs: z.number(),
  /** How far the phone's clock is usually ahead of the timeline when a fresh fix arrives. */
  lagMs: z.number(),
  /** A run of fixes that agree with each other but not with the above. */
  dissent: z.object({ since: z.number(), lagMs: z.number(), count: z.number() }).nullable(),
});
type Clock = z.output<typeof clockSchema>;

const LATE_MS = 10 * SECOND;
/** Fresh fixes keep step with the phone's clock. A backlog or a repeat arrives all at once. */
const IN_STEP_MS = 1.5 * SECOND;
const CONVINCING = { count: 3, ms: 3 * SECOND };
export const LONGEST_SILENCE_MS = 7 * 24 * HOUR;

export function startClock(startedAt: number): Clock {
  return { lastTs: startedAt - 1, offsetMs: 0, lagMs: 0, dissent: null };
}

/** The phone's time on the trip's timeline. */
export function tripTime({ lagMs }: Clock, now: number): number {
  return Math.abs(lagMs) > LATE_MS ? now - lagMs : now;
}

interface Dated {
  clock: Clock;
  /** Null when the fix is to be dropped. */
  ts: number | null;
  late: boolean;
}

export function dateFix(clock: Clock, fixTs: number, now: number): Dated {
  const { lastTs, offsetMs } = clock;
  const ts = fixTs + offsetMs;
  const stepMs = ts - lastTs;
  const lagMs = now - ts;
  const delayMs = lagMs - clock.lagMs;
  const onward = stepMs > 0 && stepMs <= LONGEST_SILENCE_MS;

  if (onward && Math.abs(delayMs) <= IN_STEP_MS) {
    return { clock: { lastTs: ts, offsetMs, lagMs: clock.lagMs, dissent: null }, ts, late: false };
  }

  const dissent =
    clock.dissent && Math.abs(lagMs - clock.dissent.lagMs) <= IN_STEP_MS
      ? { ...clock.dissent, count: clock.dissent.count + 1 }
      : { since: now, lagMs, count: 1 };
  const convinced = dissent.count >= CONVINCING.count && now - dissent.since >= CONVINCING.ms;

  // The fixes carry on as before: they are late or, if that lasts, the phone's clock was set.
  if (onward && (delayMs >= -LATE_MS || stepMs <= LONGEST_STEP_MS)) {
    const next = convinced
      ? { lastTs: ts, offsetMs, lagMs, dissent: null }
      : { ...clock, lastTs: ts, dissent };
    return { clock: next, ts, late: delayMs > LATE_MS && !convinced };
  }
  if (!convinced) return { clock: { ...clock, dissent }, ts: null, late: true };

  // The fixes' clock has shifted. The phone's says how long that took, unless it shifted too.
  const byPhoneMs = now - clock.lagMs - lastTs;
  const phoneHeld = byPhoneMs > 0 && byPhoneMs <= LONGEST_SILENCE_MS;
  const resumedTs = lastTs + (phoneHeld ? byPhoneMs : now - dissent.since + SECOND);
  return {
    clock: {
      lastTs: resumedTs,
      offsetMs: resumedTs - fixTs,
      lagMs: now - resumedTs,
      dissent: null,
    },
    ts: resumedTs,
    late: false,
  };
}
