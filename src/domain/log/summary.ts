import { totalPenaltyPoints } from "../records/penalty";
import { clamp, sumOf } from "../units";
import type { TripLog } from "./log";

interface Summary {
  elapsedMs: number;
  chargingMs: number;
  penaltyPoints: number;
  /** The share of the elapsed time that lies outside gaps, from 0 to 1. */
  trackedShare: number;
}

export function summarise(log: TripLog, startedAt: number, endedAt: number): Summary {
  const elapsedMs = endedAt - startedAt;
  const untrackedMs = sumOf(log.gaps, ({ startAt, endAt }) => endAt - startAt);
  return {
    elapsedMs,
    chargingMs: sumOf(log.charges, ({ startAt, endAt }) => endAt - startAt),
    penaltyPoints: totalPenaltyPoints(log.penalties),
    trackedShare: elapsedMs > 0 ? clamp(1 - untrackedMs / elapsedMs, 0, 1) : 1,
  };
}
