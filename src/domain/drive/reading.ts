import type { Roadbook } from "../course/roadbook";
import type { SpeedZone } from "../records/event";
import type { Position } from "../records/fields";
import { SECOND } from "../units";
import type { Drive } from "./state";

/** The instruments: what the latest kept fix says. */
export interface Reading extends Pick<Drive, "slowSince" | "underWaySince"> {
  ts: number;
  position: Position;
  speedKmh: number;
  distanceM: number;
  movingS: number;
  km: number;
  offRoute: boolean;
  zone: SpeedZone | null;
  nextLimit: { limitKmh: number; distanceM: number } | null;
}

export const STOPPED_AFTER_MS = 5 * SECOND;

export function readInstruments(roadbook: Roadbook, drive: Drive): Reading | null {
  const { latest, progress } = drive;
  if (!latest) return null;
  const sign = progress.offRoute ? undefined : roadbook.signsAhead(progress.km)[0];
  return {
    ts: latest.ts,
    position: { lat: latest.lat, lng: latest.lng },
    speedKmh: latest.speedKmh,
    distanceM: latest.distanceM,
    movingS: latest.movingS,
    km: progress.km,
    offRoute: progress.offRoute,
    zone: roadbook.zoneAt(latest),
    nextLimit: sign ? { limitKmh: sign.limitKmh, distanceM: (sign.km - progress.km) * 1000 } : null,
    slowSince: drive.slowSince,
    underWaySince: drive.underWaySince,
  };
}

/** When the present stop began. It goes by the clock, because a parked phone may send no fixes. */
export function stoppedSince(reading: Reading | null, now: number): number | null {
  const since = reading?.slowSince ?? null;
  return since !== null && now - since >= STOPPED_AFTER_MS ? since : null;
}
