import { z } from "zod";

import { metresBetween } from "../geometry";
import { kmhOver, msToCover } from "../units";
import {
  LONGEST_STEP_MS,
  sightingOf,
  sightingSchema,
  STANDING_KMH,
  type Sighting,
  type UsableFix,
} from "./fix";

export const odometerSchema = z.object({
  /** Distance is measured in strides from here, so that jitter between fixes does not add up. */
  anchor: sightingSchema.nullable(),
  metresAtAnchor: z.number(),
  metres: z.number(),
  movingMs: z.number(),
  /** Since when the car has stayed by the anchor. Null while it drives. */
  parkedSince: z.number().nullable(),
  /** For how long a parked car has shown speed without yet getting away. */
  rollingMs: z.number(),
});
export type Odometer = z.output<typeof odometerSchema>;

const STRIDE_M = 20;
const LEAST_DRIFT_M = 30;

export function odometerAt(metres: number, movingMs: number): Odometer {
  return {
    anchor: null,
    metresAtAnchor: metres,
    metres,
    movingMs,
    parkedSince: null,
    rollingMs: 0,
  };
}

function anchored(
  fix: Sighting,
  metres: number,
  movingMs: number,
  parkedSince: number | null,
): Odometer {
  return {
    anchor: sightingOf(fix),
    metresAtAnchor: metres,
    metres,
    movingMs,
    parkedSince,
    rollingMs: 0,
  };
}

/** `previous` is null when nothing joins this fix to the one before: the first, or one after a leap. */
export function measure(
  odometer: Odometer,
  previous: Sighting | null,
  fix: UsableFix,
  speedKmh: number,
): Odometer {
  const { anchor, movingMs, parkedSince } = odometer;
  if (!anchor || !previous) return anchored(fix, odometer.metres, movingMs, parkedSince ?? fix.ts);

  const stepMs = fix.ts - previous.ts;
  const strideM = metresBetween(anchor, fix);
  const metres = odometer.metresAtAnchor + strideM;
  const moving = speedKmh > STANDING_KMH;
  const gotAway = strideM > Math.max(LEAST_DRIFT_M, 1.5 * fix.accuracyM);

  if (stepMs > LONGEST_STEP_MS) {
    if (!gotAway) return { ...odometer, parkedSince: parkedSince ?? previous.ts, rollingMs: 0 };
    return kmhOver(metresBetween(previous, fix), stepMs) > STANDING_KMH
      ? anchored(fix, metres, movingMs + stepMs, moving ? null : fix.ts)
      : anchored(fix, metres, movingMs, parkedSince ?? previous.ts);
  }

  if (parkedSince === null) {
    const reached = Math.max(metres, odometer.metres);
    if (!moving) return anchored(fix, reached, movingMs, fix.ts);
    return strideM >= Math.max(STRIDE_M, 2 * fix.accuracyM)
      ? anchored(fix, reached, movingMs + stepMs, null)
      : { ...odometer, metres: reached, movingMs: movingMs + stepMs };
  }

  const rollingMs = moving ? odometer.rollingMs + stepMs : 0;
  if (!moving || !gotAway) return { ...odometer, rollingMs };
  // Pulling away counts only now that it has proved not to be drift.
  const pullingAwayMs = Math.min(
    fix.ts - anchor.ts,
    Math.max(rollingMs, msToCover(strideM, speedKmh)),
  );
  return anchored(fix, metres, movingMs + Math.round(pullingAwayMs), null);
}
