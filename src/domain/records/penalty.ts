import { z } from "zod";

import { absentAsNull, instant, latitude, longitude, recordId } from "./fields";

export const evidenceSampleSchema = z.object({
  ts: instant,
  speedKmh: z.number(),
  /** Null outside every zone. */
  limitKmh: absentAsNull(z.number()),
  accuracyM: z.number(),
});
export type EvidenceSample = z.output<typeof evidenceSampleSchema>;

export const evidenceSchema = z.object({
  /** Where the run began. */
  lat: latitude,
  lng: longitude,
  kmMark: z.number(),
  /** The limit at the run's peak. */
  limitKmh: z.number(),
  /** The first alert that went with this run, if the phone sounded one. */
  warnedAt: absentAsNull(instant),
  /** The run and a little either side of it, thinned when it is long. */
  samples: z.array(evidenceSampleSchema),
});
export type Evidence = z.output<typeof evidenceSchema>;

export const penaltySchema = z.object({
  id: recordId,
  tripId: recordId,
  zoneId: absentAsNull(z.string()),
  at: instant,
  overKmh: z.number().nonnegative().default(0),
  durationS: z.int().nonnegative().default(0),
  points: z.int().nonnegative(),
  /** Only scoring writes this. A penalty without it is the organiser's, and survives rescoring. */
  evidence: absentAsNull(evidenceSchema),
  /** Why the organiser added it. */
  reason: absentAsNull(z.string()),
  /** Why the organiser cancelled it. A cancelled penalty keeps its `points` but counts 0. */
  voidReason: absentAsNull(z.string()),
});
export type Penalty = z.output<typeof penaltySchema>;

export function totalPenaltyPoints(
  penalties: readonly Pick<Penalty, "points" | "voidReason">[],
): number {
  return penalties.reduce(
    (sum, { points, voidReason }) => sum + (voidReason === null ? points : 0),
    0,
  );
}
