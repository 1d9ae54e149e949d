import { untyped } from "../../src/domain/log/typed";
import { MINUTE } from "../../src/domain/units";
import type { Rally } from "../../src/services/rally";

/** Answers every checkpoint, and spreads this many charges and breaks over the trip so far. */
export function fillLog({ log, logbook, now }: Rally, halts: number): void {
  const { trip, stages } = log.getState();
  const startedAt = trip?.startedAt ?? now();
  for (const { id } of stages) logbook.saveStage(id, { batteryPct: "55", energyKwh: "20" });
  for (let index = 0; index < halts; index++) {
    const at = Math.round(startedAt + ((now() - startedAt) * (index + 0.5)) / halts);
    const times = { startAt: untyped(at), endAt: untyped(at + MINUTE) };
    if (index % 2 === 0)
      logbook.saveCharge(`halt-${index}`, {
        ...times,
        pctBefore: "30",
        pctAfter: "80",
        kwhAdded: "35",
      });
    else logbook.saveBreak(`halt-${index}`, times);
  }
}
