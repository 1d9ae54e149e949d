import type { Milestone } from "../log/timeline";
import { totalPenaltyPoints } from "../records/penalty";
import { isoTime, toCsv, type CsvCell } from "./csv";

const COLUMNS = [
  "entry",
  "startAt",
  "endAt",
  "note",
  "batteryPct",
  "pctAfter",
  "kwh",
  "points",
  "distanceKm",
] as const;
type Row = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

function valuesOf(milestone: Milestone): Row {
  switch (milestone.kind) {
    case "stage":
      return {
        note: milestone.checkpoint?.name,
        batteryPct: milestone.stage.batteryPct,
        kwh: milestone.stage.energyKwh,
      };
    case "charge": {
      const { endAt, pctBefore, pctAfter, kwhAdded } = milestone.charge;
      return { endAt: isoTime(endAt), batteryPct: pctBefore, pctAfter, kwh: kwhAdded };
    }
    case "break":
      return { endAt: milestone.entry.endAt && isoTime(milestone.entry.endAt) };
    case "gap":
      return { endAt: milestone.endAt && isoTime(milestone.endAt), note: milestone.cause };
    case "penalty":
      return {
        note: milestone.penalty.voidReason ?? milestone.penalty.reason,
        points: totalPenaltyPoints([milestone.penalty]),
      };
    case "finish":
      return { distanceKm: milestone.trip.distanceKm };
    default:
      return {};
  }
}

export function logCsv(timeline: readonly Milestone[]): string {
  const entries = timeline.filter(({ kind }) => kind !== "stop");
  return toCsv(
    COLUMNS,
    entries.map((milestone) => ({
      entry: milestone.kind,
      startAt: isoTime(milestone.at),
      ...valuesOf(milestone),
    })),
  );
}
