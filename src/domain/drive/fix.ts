import { z } from "zod";

import type { Position } from "../records/fields";
import { round, SECOND } from "../units";

/** A position as the phone reported it, faults and all. */
export interface Fix extends Position {
  ts: number;
  /** Null or negative when unknown. Android also says 0 when it does not know. */
  speedKmh: number | null;
  accuracyM: number;
  mocked?: boolean;
}

export const sightingSchema = z.object({ ts: z.number(), lat: z.number(), lng: z.number() });
/** Where the car was, and when. */
export type Sighting = z.output<typeof sightingSchema>;

export const usableFixSchema = sightingSchema.extend({
  speedKmh: z.number().nullable(),
  accuracyM: z.number(),
  mocked: z.boolean(),
});
export type UsableFix = z.output<typeof usableFixSchema>;

const WORST_ACCURACY_M = 50;
const HIGHEST_CREDIBLE_KMH = 400;

/** Positions further apart than this say nothing of what happened between them. */
export const LONGEST_STEP_MS = 10 * SECOND;
/** Some receivers repeat a position for 13 s and then leap. */
export const LONGEST_FREEZE_MS = 15 * SECOND;
/** At this speed or less, the car is not moving. */
export const STANDING_KMH = 3;

/** Rounds the fix as it will be stored, so that the phone judges what the server will. */
export function usableFix({ ts, lat, lng, speedKmh, accuracyM, mocked }: Fix): UsableFix | null {
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!(accuracyM > 0 && accuracyM <= WORST_ACCURACY_M && onEarth && Number.isFinite(ts)))
    return null;
  const speedKnown = speedKmh !== null && speedKmh >= 0 && speedKmh <= HIGHEST_CREDIBLE_KMH;
  return {
    ts: Math.round(ts),
    lat: round(lat, 6),
    lng: round(lng, 6),
    speedKmh: speedKnown ? round(speedKmh, 1) : null,
    // Downwards, so that 29.96 m still counts as under 30 at a checkpoint.
    accuracyM: Math.max(1, Math.floor(accuracyM * 10)) / 10,
    mocked: mocked === true,
  };
}

export function sightingOf({ ts, lat, lng }: Sighting): Sighting {
  return { ts, lat, lng };
}

export function samePlace(a: Position, b: Position): boolean {
  return a.lat === b.lat && a.lng === b.lng;
}
