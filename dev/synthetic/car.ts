import type { Roadbook } from "../../src/domain/course/roadbook";
import { positionAtKm } from "../../src/domain/course/route";
import type { Fix } from "../../src/domain/drive/fix";
import { clamp, metresAt, SECOND } from "../../src/domain/units";

export interface Car {
  km: number;
  speedKmh: number;
}

const KMH_PER_SECOND = { gaining: 6, braking: 8 };

/** The highest speed from which the car can brake to `targetKmh` within `km`. */
export function brakingSpeed(targetKmh: number, km: number): number {
  return Math.sqrt(targetKmh ** 2 + 3600 * KMH_PER_SECOND.braking * Math.max(0, km));
}

/** The speed of a driver who keeps `marginKmh` below each limit and brakes for it in time. */
export function speedForLimits(
  roadbook: Roadbook,
  km: number,
  cruiseKmh: number,
  marginKmh: number,
): number {
  const zone = roadbook.zoneAt(positionAtKm(roadbook.course.route, km));
  return Math.min(
    cruiseKmh,
    zone ? zone.limitKmh - marginKmh : Infinity,
    ...roadbook
      .signsAhead(km)
      .map((sign) => brakingSpeed(sign.limitKmh - marginKmh, sign.km - km - 0.03)),
  );
}

export function easedTowards({ speedKmh }: Car, wantedKmh: number): number {
  return clamp(wantedKmh, speedKmh - KMH_PER_SECOND.braking, speedKmh + KMH_PER_SECOND.gaining);
}

export function afterOneSecond({ km }: Car, speedKmh: number): Car {
  return { km: km + metresAt(speedKmh, SECOND) / 1000, speedKmh };
}

export function fixOf(roadbook: Roadbook, { km, speedKmh }: Car, ts: number): Fix {
  return { ts, ...positionAtKm(roadbook.course.route, km), speedKmh, accuracyM: 5 };
}
