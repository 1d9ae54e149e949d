import { STOPPED_AFTER_MS } from "../drive/reading";
import type { StageRecord } from "../records/entries";
import { MINUTE } from "../units";

const SNOOZE_MS = 5 * MINUTE;

/** The stages still without a battery, bar those snoozed until the next stop. */
export function stagesToAskAbout(
  stages: readonly StageRecord[],
  snoozedAt: Record<string, number>,
  stoppedSince: number | null,
  now: number,
): StageRecord[] {
  return stages.filter(({ id, batteryPct }) => {
    if (batteryPct !== null) return false;
    const snoozed = snoozedAt[id];
    return (
      snoozed === undefined ||
      now - snoozed >= SNOOZE_MS ||
      (stoppedSince ?? 0) + STOPPED_AFTER_MS > snoozed
    );
  });
}
