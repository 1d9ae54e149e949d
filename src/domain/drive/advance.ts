import type { Roadbook } from "../course/roadbook";
import { metresBetween } from "../geometry";
import type { Span } from "../records/fields";
import type { Point } from "../records/trip";
import { arrivalsAt, type Arrival } from "../scoring/arrivals";
import { locate } from "../scoring/progress";
import { MINUTE, SECOND } from "../units";
import { judgeSpeed, type SpeedAlert } from "./alerts";
import { dateFix } from "./clock";
import {
  LONGEST_STEP_MS,
  sightingOf,
  STANDING_KMH,
  usableFix,
  type Fix,
  type UsableFix,
} from "./fix";
import { filterJumps } from "./jumps";
import { measure, type Odometer } from "./odometer";
import { AT_REST, readSpeed } from "./speedometer";
import type { Drive } from "./state";

/** The new state, and what one fix brought about. */
export interface Advance {
  drive: Drive;
  /** To be stored, oldest first. */
  points: Point[];
  alerts: SpeedAlert[];
  arrivals: Arrival[];
  /** Long stops that have just ended. */
  stops: Span[];
}

const STORE_EVERY = { ms: 5 * SECOND, metres: 20 };
const UNDER_WAY_KMH = 15;
const LONG_STOP_MS = 5 * MINUTE;

/**
 * At a `turningPoint` the fixes on both sides are stored, so that the server finds the same run
 * or arrival that the phone saw.
 */
function pointsToStore({ latest, stored }: Drive, point: Point, turningPoint: boolean): Point[] {
  if (!latest || !stored) return [point];
  const sinceStoredMs = point.ts - stored.ts;
  if (turningPoint || sinceStoredMs > LONGEST_STEP_MS)
    return latest.ts > stored.ts ? [latest, point] : [point];
  return sinceStoredMs >= STORE_EVERY.ms || metresBetween(stored, point) >= STORE_EVERY.metres
    ? [point]
    : [];
}

function endedStop(before: Odometer, after: Odometer, ts: number): Span | null {
  if (before.parkedSince === null || after.parkedSince === before.parkedSince) return null;
  const endAt = ts - (after.movingMs - before.movingMs);
  return endAt - before.parkedSince >= LONG_STOP_MS ? { startAt: before.parkedSince, endAt } : null;
}

/** Measures, locates and judges a clean fix, adding what happened to `advance`. */
function takeCleanFix(
  roadbook: Roadbook,
  advance: Advance,
  fix: UsableFix,
  leapt: boolean,
  late: boolean,
): void {
  const before = advance.drive;
  const { latest } = before;
  const { ts, lat, lng, accuracyM, mocked } = fix;
  const afterGap = !latest || ts - latest.ts > LONGEST_STEP_MS;

  const speedometer = readSpeed(leapt ? AT_REST : before.speedometer, fix);
  const odometer = measure(before.odometer, leapt ? null : latest, fix, speedometer.kmh);
  // Positions that wander around a parked car are no speed.
  const speedKmh = speedometer.derived && odometer.parkedSince !== null ? 0 : speedometer.kmh;

  const progress = locate(roadbook, before.progress, latest, { ts, lat, lng, speedKmh });
  const signs = progress.km > before.progress.km ? roadbook.signsAhead(progress.km) : [];
  const limitKmh = roadbook.zoneAt(fix)?.limitKmh ?? null;
  const { memory, alert } = judgeSpeed(
    before.alerts,
    { ts, speedKmh, limitKmh, signs, late, afterGap },
    progress.km,
  );
  const arrivals = arrivalsAt(roadbook, before.reached, latest, fix);

  const point: Point = {
    ts,
    lat,
    lng,
    speedKmh,
    accuracyM,
    distanceM: Math.round(odometer.metres),
    movingS: Math.round(odometer.movingMs / SECOND),
    warnedAt:
      (memory.soundedAt ?? -Infinity) > (before.stored?.ts ?? -Infinity) ? memory.soundedAt : null,
    mocked,
  };
  const crossedLimit = (before.alerts.run === null) !== (memory.run === null);
  const points = pointsToStore(before, point, crossedLimit || arrivals.length > 0);
  const stop = endedStop(before.odometer, odometer, ts);
  const droveUnseen = afterGap && odometer.movingMs > before.odometer.movingMs;

  advance.points.push(...points);
  advance.arrivals.push(...arrivals);
  if (alert) advance.alerts.push(alert);
  if (stop) advance.stops.push(stop);
  advance.drive = {
    clock: before.clock,
    jumps: before.jumps,
    speedometer,
    odometer,
    progress,
    alerts: memory,
    reached: before.reached.concat(arrivals.map(({ checkpointId }) => checkpointId)),
    latest: point,
    stored: points.length > 0 ? sightingOf(point) : before.stored,
    slowSince: speedKmh <= STANDING_KMH ? (droveUnseen ? ts : (before.slowSince ?? ts)) : null,
    underWaySince: speedKmh > UNDER_WAY_KMH ? (before.underWaySince ?? ts) : null,
  };
}

/** Takes one fix as the phone delivered it, at `now` by the phone's clock. */
export function advanceDrive(roadbook: Roadbook, drive: Drive, fix: Fix, now: number): Advance {
  const advance: Advance = { drive, points: [], alerts: [], arrivals: [], stops: [] };
  const usable = usableFix(fix);
  if (!usable) return advance;

  const { clock, ts, late } = dateFix(drive.clock, usable.ts, now);
  if (ts === null) return { ...advance, drive: { ...drive, clock } };

  const { filter, kept, leapt } = filterJumps(drive.jumps, { ...usable, ts });
  advance.drive = { ...drive, clock, jumps: filter };
  kept.forEach((clean, index) => {
    takeCleanFix(roadbook, advance, clean, leapt && index === 0, late || clean.ts < ts);
  });
  return advance;
}

/** Stores the latest fix if it was passed over, so that the track ends where the car did. */
export function closeDrive(drive: Drive): Pick<Advance, "drive" | "points"> {
  const { latest, stored } = drive;
  if (!latest || latest.ts === stored?.ts) return { drive, points: [] };
  return { drive: { ...drive, stored: sightingOf(latest) }, points: [latest] };
}
