import { z } from "zod";

import { absentAsNull, instant, percentage, recordId, revision } from "./fields";

export const MAX_ENERGY_KWH = 200;

const energyKwh = z.number().min(0).max(MAX_ENERGY_KWH);
const entry = z.object({ id: recordId, tripId: recordId, revision });

/** Saved on arrival, with no battery reading until the driver enters one. */
export const stageSchema = entry.extend({
  checkpointId: recordId,
  arrivedAt: instant,
  batteryPct: absentAsNull(percentage),
  energyKwh: absentAsNull(energyKwh),
});
export type StageRecord = z.output<typeof stageSchema>;

export const chargeSchema = entry.extend({
  startAt: instant,
  endAt: instant,
  pctBefore: percentage,
  pctAfter: percentage,
  kwhAdded: absentAsNull(energyKwh),
  deleted: z.boolean(),
});
export type ChargeEntry = z.output<typeof chargeSchema>;

/** With no `endAt`, its timer is running. */
export const breakSchema = entry.extend({
  startAt: instant,
  endAt: absentAsNull(instant),
  deleted: z.boolean(),
});
export type BreakEntry = z.output<typeof breakSchema>;

export const gapCauseSchema = z.enum(["permission", "locationOff", "appStopped", "noFix"]);
export type GapCause = z.output<typeof gapCauseSchema>;

/** A stretch of the trip with no positions. */
export const gapSchema = entry.extend({ startAt: instant, endAt: instant, cause: gapCauseSchema });
export type GapEntry = z.output<typeof gapSchema>;
