import type { SpeedAlert } from "../../src/domain/drive/alerts";
import { kmhOver, round, SECOND, sumOf } from "../../src/domain/units";
import type { Replay } from "./replay";

interface Report {
  distanceKm: number;
  movingSeconds: number;
  averageKmh: number;
  progressKm: number;
  storedPoints: number;
  alerts: { at: string; kind: SpeedAlert["kind"]; limitKmh: number }[];
  arrivals: { checkpointId: string; at: string }[];
  penalties: { zoneId: string; at: string; overKmh: number; durationS: number; points: number }[];
}

const iso = (ms: number): string => new Date(ms).toISOString();

export function reportOf({ drive, score, points, alerts, arrivals, offences }: Replay): Report {
  const { metres, movingMs } = drive.odometer;
  return {
    distanceKm: round(metres / 1000, 3),
    movingSeconds: Math.round(movingMs / SECOND),
    averageKmh: round(kmhOver(metres, movingMs), 1),
    progressKm: round(score.progress.km, 3),
    storedPoints: points.length,
    alerts: alerts.map(({ at, kind, limitKmh }) => ({ at: iso(at), kind, limitKmh })),
    arrivals: arrivals.map(({ checkpointId, at }) => ({ checkpointId, at: iso(at) })),
    penalties: offences.map(({ zoneId, at, overKmh, durationS, points }) => ({
      zoneId,
      at: iso(at),
      overKmh,
      durationS,
      points,
    })),
  };
}

export function describeReport(report: Report): string {
  const { alerts, arrivals, penalties } = report;
  return [
    `Distance       ${report.distanceKm.toFixed(2)} km`,
    `Moving time    ${Math.round(report.movingSeconds / 60)} min`,
    `Average        ${report.averageKmh.toFixed(1)} km/h`,
    `Progress       ${report.progressKm.toFixed(2)} km along the route`,
    `Stored points  ${report.storedPoints}`,
    `Alerts         ${alerts.length}`,
    ...alerts.map(({ at, kind, limitKmh }) => `  ${at}  ${kind}, limit ${limitKmh} km/h`),
    `Checkpoints    ${arrivals.length}`,
    ...arrivals.map(({ at, checkpointId }) => `  ${at}  ${checkpointId}`),
    `Penalty points ${sumOf(penalties, ({ points }) => points)}`,
    ...penalties.map(
      ({ at, zoneId, overKmh, durationS, points }) =>
        `  ${at}  ${points} for ${durationS} s in ${zoneId}, up to ${overKmh} km/h over the limit`,
    ),
  ].join("\n");
}
