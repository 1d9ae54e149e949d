import { z } from "zod";

import { metresBetween } from "../geometry";
import { kmhOver, round, SECOND } from "../units";
import {
  LONGEST_FREEZE_MS,
  samePlace,
  sightingOf,
  sightingSchema,
  type Sighting,
  type UsableFix,
} from "./fix";
import { TOP_SPEED_KMH } from "./jumps";

export const speedometerSchema = z.object({
  /** The last few distinct positions, each with the time it was first seen. */
  trail: z.array(sightingSchema),
  kmh: z.number(),
  /** Worked out from positions, because the receiver did not say. */
  derived: z.boolean(),
});
type Speedometer = z.output<typeof speedometerSchema>;

export const AT_REST: Speedometer = { trail: [], kmh: 0, derived: true };

const TRAIL_MS = 8 * SECOND;
const SHORTEST_TRAIL_MS = 3 * SECOND;
const CLOSEST_SPACING_MS = 900;
/** How far the whole trail's speed may exceed that of its slower half. */
const UNEVENNESS = 1.1;
/** A derived speed rises no faster than this, so that one stray position cannot sound an alert. */
const GAIN_KMH_A_SECOND = 3;

function pace(from: Sighting, to: Sighting): number {
  return kmhOver(metresBetween(from, to), to.ts - from.ts);
}

function extend(trail: Sighting[], fix: UsableFix): Sighting[] {
  const newest = trail.at(-1);
  if (newest && samePlace(newest, fix))
    return fix.ts - newest.ts > LONGEST_FREEZE_MS ? [sightingOf(fix)] : trail;
  if (newest && fix.ts - newest.ts < CLOSEST_SPACING_MS) return trail;
  const oldest = trail.findLastIndex(({ ts }) => fix.ts - ts >= TRAIL_MS);
  return [...trail.slice(Math.max(0, Math.min(oldest, trail.length - 2))), sightingOf(fix)];
}

/** Driving moves the car in both halves of the trail. A position that jumps moves it in only one. */
function trailKmh(trail: readonly Sighting[], now: number): number {
  const first = trail[0];
  const middle = trail[trail.length >> 1];
  const previous = trail.at(-2);
  const last = trail.at(-1);
  if (!first || !middle || !previous || !last || middle === last) return 0;
  // A position repeated for longer than this receiver usually takes means that the car has stopped.
  const stopped = now - last.ts > 1.5 * (last.ts - previous.ts);
  if (stopped || last.ts - first.ts < SHORTEST_TRAIL_MS) return 0;
  const slowerHalf = Math.min(pace(first, middle), pace(middle, last));
  return Math.min(pace(first, last), UNEVENNESS * slowerHalf);
}

export function readSpeed(before: Speedometer, fix: UsableFix): Speedometer {
  const trail = extend(before.trail, fix);
  if (fix.speedKmh !== null && fix.speedKmh > 0)
    return { trail, kmh: fix.speedKmh, derived: false };

  const previous = before.trail.at(-1);
  const ceilingKmh =
    previous && before.kmh > 0
      ? before.kmh + (GAIN_KMH_A_SECOND * (fix.ts - previous.ts)) / SECOND
      : Infinity;
  const kmh = round(Math.min(trailKmh(trail, fix.ts), ceilingKmh, TOP_SPEED_KMH), 1);
  // The trail lags a braking car, so a receiver that has been telling the speed is believed when
  // it says 0, unless the last step plainly went on at the old pace.
  if (fix.speedKmh === 0 && !before.derived && previous && pace(previous, fix) <= kmh / 2) {
    return { trail: [sightingOf(fix)], kmh: 0, derived: true };
  }
  return { trail, kmh, derived: true };
}
