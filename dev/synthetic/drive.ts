import type { Course } from "../../src/domain/course/course";
import { openRoadbook } from "../../src/domain/course/roadbook";
import type { Fix } from "../../src/domain/drive/fix";
import { shifted } from "../../src/domain/geometry";
import { HOUR, SECOND } from "../../src/domain/units";
import { afterOneSecond, brakingSpeed, easedTowards, fixOf, speedForLimits, type Car } from "./car";
import { seededDice } from "./dice";

interface Driver {
  seed: number;
  startAt: number;
  cruiseKmh?: number;
  /** The share of the time in which the driver goes 12 km/h over the limits. */
  carelessness?: number;
  /** How long the car stands at each checkpoint. */
  stopSeconds?: number;
}

/** One fix a second along the whole course, with a receiver's slow drift. */
export function* generateDrive(
  course: Course,
  { seed, startAt, cruiseKmh = 76, carelessness = 0.05, stopSeconds = 20 }: Driver,
): Generator<Fix> {
  const roadbook = openRoadbook(course);
  const dice = seededDice(seed);
  const drift = { east: 0, north: 0 };
  let car: Car = { km: 0, speedKmh: 0 };
  let ts = startAt;
  let careless = false;

  function nextFix(): Fix {
    drift.east = 0.95 * drift.east + dice.noise(0.4);
    drift.north = 0.95 * drift.north + dice.noise(0.4);
    const fix = fixOf(roadbook, car, ts);
    ts += SECOND;
    return { ...fix, ...shifted(fix, drift.east, drift.north), accuracyM: dice.between(3, 12) };
  }

  for (const stopKm of [...course.checkpoints.map(({ kmMark }) => kmMark), roadbook.lengthKm]) {
    while (car.km < stopKm) {
      yield nextFix();
      if (dice.chance(1 / 45)) careless = dice.chance(carelessness);
      const wanted =
        speedForLimits(roadbook, car.km, cruiseKmh, careless ? -12 : 7) + dice.noise(0.5);
      car = afterOneSecond(
        car,
        easedTowards(car, Math.min(wanted, brakingSpeed(5, stopKm - car.km))),
      );
    }
    car = { km: car.km, speedKmh: 0 };
    for (let second = 0; second < (stopKm < roadbook.lengthKm ? stopSeconds : 1); second++)
      yield nextFix();
  }
}

/** The whole course in 24 hours: whatever time the driving leaves is spent at the checkpoints. */
export function generateDay(course: Course, seed: number, startAt: number): Fix[] {
  const drivingS = [...generateDrive(course, { seed, startAt, stopSeconds: 0 })].length;
  const stopSeconds = ((24.1 * HOUR) / SECOND - drivingS) / course.checkpoints.length;
  return [...generateDrive(course, { seed, startAt, stopSeconds })];
}
