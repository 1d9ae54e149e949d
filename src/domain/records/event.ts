import { z } from "zod";

import { absentAsNull, instant, latitude, longitude, positionSchema, recordId } from "./fields";

export const DEFAULT_CHECKPOINT_RADIUS_M = 100;

export const eventSchema = z.object({
  id: recordId,
  name: z.string().min(1),
  startAt: instant,
  startWindowMin: z.int().nonnegative(),
  finishLat: latitude,
  finishLng: longitude,
  routeLengthKm: z.number().positive(),
  /** Changes in the same commit as the checkpoints and zones, and whenever the route does. */
  courseVersion: absentAsNull(z.union([z.string(), z.number()])),
  /** When set, only the route parts that carry it count, so a new route can be laid unseen. */
  routeVersion: absentAsNull(z.string()),
});
export type RallyEvent = z.output<typeof eventSchema>;

export const routePointSchema = z.object({
  eventId: recordId,
  seq: z.int(),
  lat: latitude,
  lng: longitude,
  kmMark: z.number().nonnegative(),
  routeVersion: absentAsNull(z.string()),
});
export type RoutePoint = z.output<typeof routePointSchema>;

/** A few thousand route points in one document, so that a route downloads in a handful of reads. */
export const routePartSchema = z.object({
  eventId: recordId,
  routeVersion: z.string(),
  seq: z.int(),
  lat: z.array(latitude),
  lng: z.array(longitude),
  kmMark: z.array(z.number().nonnegative()),
});

export const checkpointSchema = z.object({
  id: recordId,
  eventId: recordId,
  order: z.int(),
  name: z.string().min(1),
  lat: latitude,
  lng: longitude,
  radiusM: z.number().positive().default(DEFAULT_CHECKPOINT_RADIUS_M),
  kmMark: z.number().nonnegative(),
});
export type Checkpoint = z.output<typeof checkpointSchema>;

export const speedZoneSchema = z.object({
  id: recordId,
  eventId: recordId,
  /** One ring, closed or not. */
  polygon: z.array(positionSchema).min(3),
  limitKmh: z.int().positive(),
});
export type SpeedZone = z.output<typeof speedZoneSchema>;
