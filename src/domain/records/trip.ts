import { z } from "zod";

import { absentAsNull, instant, latitude, longitude, recordId, revision } from "./fields";

/** From this moment on, this install of the app records the trip. */
const stintSchema = z.object({ recorderId: recordId, from: instant });

/** Its id is its participant's id. A trip that is `notStarted` has no record yet. */
export const tripSchema = z.object({
  id: recordId,
  participantId: recordId,
  userId: recordId,
  eventId: recordId,
  state: z.enum(["active", "finished"]),
  startedAt: instant,
  finishedAt: absentAsNull(instant),
  /** The driver's latest retirement. It only moves forward and is never cleared. */
  retiredAt: absentAsNull(instant),
  distanceKm: z.number().nonnegative(),
  movingSeconds: z.int().nonnegative(),
  /** Grows by one each time another phone takes over. */
  stints: z.array(stintSchema).min(1),
  revision,
});
export type Trip = z.output<typeof tripSchema>;

export const pointSchema = z.object({
  ts: instant,
  lat: latitude,
  lng: longitude,
  speedKmh: z.number().nonnegative(),
  accuracyM: z.number().positive(),
  /** The trip's odometer here, which is what takes a break out of the average at any later time. */
  distanceM: z.int().nonnegative(),
  movingS: z.int().nonnegative(),
  /** When a speed alert last sounded, if one did since the point before. */
  warnedAt: absentAsNull(instant),
  /** Android reported that a mock-location app made the fix. */
  mocked: z.boolean().default(false),
});
/** A kept fix: whole milliseconds, position to 6 decimals, speed and accuracy to 1. */
export type Point = z.output<typeof pointSchema>;

export const trackPointSchema = pointSchema.extend({
  id: recordId,
  tripId: recordId,
  recorderId: recordId,
});
export type TrackPoint = z.output<typeof trackPointSchema>;
