import { z } from "zod";

import { pointSchema, type Point } from "../records/trip";
import { progressAt, progressSchema } from "../scoring/progress";
import { SECOND } from "../units";
import { alertMemorySchema, NOTHING_SOUNDED } from "./alerts";
import { clockSchema, startClock } from "./clock";
import { sightingOf, sightingSchema } from "./fix";
import { jumpFilterSchema, NO_JUMPS } from "./jumps";
import { odometerAt, odometerSchema } from "./odometer";
import { AT_REST, speedometerSchema } from "./speedometer";

/** All that the recorder remembers between two fixes. Its size does not grow with the trip. */
export const driveSchema = z.object({
  clock: clockSchema,
  jumps: jumpFilterSchema,
  speedometer: speedometerSchema,
  odometer: odometerSchema,
  progress: progressSchema,
  alerts: alertMemorySchema,
  reached: z.array(z.string()),
  /** The latest kept fix, stored or not. */
  latest: pointSchema.nullable(),
  stored: sightingSchema.nullable(),
  /** Since when the car has been at 3 km/h or less. */
  slowSince: z.number().nullable(),
  /** Since when the car has been above 15 km/h. */
  underWaySince: z.number().nullable(),
});
export type Drive = z.output<typeof driveSchema>;

/** How far a trip had come when this recorder picked it up. */
export interface Handover {
  point: Point | null;
  /** The odometer, if it is known to have run on from an unknown place. */
  totals?: Pick<Point, "distanceM" | "movingS">;
  km: number;
  reached: string[];
}

export function beginDrive(at: number, { point, totals, km, reached }: Handover): Drive {
  const { distanceM = 0, movingS = 0 } = totals ?? point ?? {};
  const stored = point && sightingOf(point);
  return {
    clock: startClock(Math.max(at, (point?.ts ?? 0) + 1)),
    jumps: { ...NO_JUMPS, last: point },
    speedometer: AT_REST,
    odometer: {
      ...odometerAt(distanceM, movingS * SECOND),
      anchor: stored,
    },
    progress: progressAt(km),
    alerts: NOTHING_SOUNDED,
    reached,
    latest: point,
    stored,
    slowSince: null,
    underWaySince: null,
  };
}

export const FROM_THE_START: Handover = { point: null, km: 0, reached: [] };
