import { STOPPED_AFTER_MS } from "../drive/reading";
import type { StageRecord } from "../records/entries";
import { MINUTE } from "../units";

const SNOOZE_MS = 5 * MINUTE;

/** The oldest stage still without its battery, unless it is snoozed until the next stop. */
export function stageToAskAbout(
  stages: readonly StageRecord[],
  snoozedAt: Record<string, number>,
  stoppedSince: number | null,
  now: number,
): StageRecord | undefined {
  return stages.find(({ id, batteryPct }) => {
    if (batteryPct !== null) return false;
    const snoozed = snoozedAt[id];
    return (
      snoozed === undefined ||
      now - snoozed >= SNOOZE_MS ||
      (stoppedSince ?? 0) + STOPPED_AFTER_MS > snoozed
    );
  });
}
