import type { Roadbook } from "../../src/domain/course/roadbook";
import {
  afterOneSecond,
  brakingSpeed,
  easedTowards,
  speedForLimits,
  type Car,
} from "../synthetic/car";

export interface DemoCar extends Car {
  /** A fixed speed, or null when the demo driver has the wheel. */
  heldKmh: number | null;
  /** Where the demo driver parks. */
  goalKm: number;
  /** Seconds left of the present stop. */
  waitS: number;
  batteryPct: number;
}

export const ON_THE_GRID: DemoCar = {
  km: 0,
  speedKmh: 0,
  heldKmh: 0,
  goalKm: 0,
  waitS: 0,
  batteryPct: 82,
};

const CRUISE_KMH = 85;
const PCT_PER_KM = 0.9;
const CHECKPOINT_STOP_S = 20;
const CHARGE = { afterCheckpoint: 3, seconds: 12 * 60, pct: 30 };

export function isCharging(car: DemoCar): boolean {
  return car.waitS > CHECKPOINT_STOP_S;
}

/**
 * One second of the demo drive. The driver stops at each checkpoint, charges at the third, and
 * ignores the limits on the last third of the way to the first, to earn a penalty.
 */
export function driveOneSecond(roadbook: Roadbook, car: DemoCar): DemoCar {
  const moveAt = (speedKmh: number): DemoCar => {
    const moved = afterOneSecond(car, car.km < roadbook.lengthKm ? speedKmh : 0);
    return {
      ...car,
      ...moved,
      batteryPct: Math.max(0, car.batteryPct - (moved.km - car.km) * PCT_PER_KM),
    };
  };
  if (car.heldKmh !== null) return moveAt(car.heldKmh);
  if (car.km >= Math.min(car.goalKm, roadbook.lengthKm)) return { ...moveAt(0), heldKmh: 0 };
  if (car.waitS > 0) {
    return {
      ...moveAt(0),
      waitS: car.waitS - 1,
      batteryPct: car.batteryPct + (isCharging(car) ? CHARGE.pct / CHARGE.seconds : 0),
    };
  }

  const next = roadbook.course.checkpoints.find(({ kmMark }) => kmMark > car.km);
  const stopKm = Math.min(next?.kmMark ?? roadbook.lengthKm, car.goalKm);
  const careless = next?.order === 1 && car.km > next.kmMark * 0.6 && car.km < next.kmMark * 0.71;
  const wanted = Math.min(
    speedForLimits(roadbook, car.km, CRUISE_KMH, careless ? -12 : 7),
    brakingSpeed(5, stopKm - car.km),
  );
  const moved = moveAt(easedTowards(car, wanted + Math.sin(car.km * 40)));
  if (!next || moved.km < next.kmMark) return moved;
  return {
    ...moved,
    waitS: CHECKPOINT_STOP_S + (next.order === CHARGE.afterCheckpoint ? CHARGE.seconds : 0),
  };
}
