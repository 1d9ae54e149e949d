import { z } from "zod";

import { stoppedSince } from "../../domain/drive/reading";
import type { StageDraft } from "../../domain/log/drafts";
import { stagesToAskAbout } from "../../domain/log/prompts";
import type { StageRecord } from "../../domain/records/entries";
import { SECOND } from "../../domain/units";
import { words } from "../../i18n";
import { openCell } from "../../storage/cell";
import { isRecording } from "../../stores/log.store";
import type { RallyContext } from "../context";
import { detach } from "../detach";

/** Decides when the checkpoint prompt is open. */
export interface Prompter {
  review: () => void;
  /** Somebody is using the prompt, so it stays. What they typed is there when it next opens. */
  touch: (typed: StageDraft) => void;
  typedFor: (stageId: string) => StageDraft | undefined;
  snooze: () => void;
}

const UNTOUCHED_MS = 15 * SECOND;

const memorySchema = z.object({
  snoozedAt: z.record(z.string(), z.number()),
  notifiedOf: z.string().nullable(),
});

export function openPrompter({ vault, device, phone, log, drive }: RallyContext): Prompter {
  const memory = openCell(vault, "prompts", memorySchema, { snoozedAt: {}, notifiedOf: null });
  const drafts = new Map<string | null, StageDraft>();
  let attendedAt = 0;

  /** In the background the prompt cannot open, so a notification says so at the next stop. */
  function notifyOnce(stages: readonly StageRecord[]): void {
    const newest = stages.findLast(({ batteryPct }) => batteryPct === null);
    if (!newest || memory.get().notifiedOf === newest.id) return;
    memory.set({ ...memory.get(), notifiedOf: newest.id });
    detach(
      "announce a checkpoint",
      device.notifier.show({ id: "checkpoint", kind: "alert", ...words.notices.checkpoint }),
    );
  }

  function review(): void {
    const { now, reading, promptStageId } = drive.getState();
    const { foreground } = phone.getState();
    const stages = isRecording(log.getState()) ? log.getState().stages : [];
    const stopped = stoppedSince(reading, now);
    const due = stagesToAskAbout(stages, memory.get().snoozedAt, stopped, now);
    // An older prompt that wakes must not replace the one that somebody may be typing in.
    const dueId = (due.find(({ id }) => foreground && id === promptStageId) ?? due[0])?.id ?? null;

    if (dueId !== promptStageId || reading?.slowSince || !foreground) attendedAt = now;
    if (dueId !== promptStageId) {
      drive.setState({ promptStageId: dueId });
      if (!dueId) detach("clear a notification", device.notifier.cancel("checkpoint"));
    }
    if (dueId && stopped !== null && !foreground) notifyOnce(stages);
    if (dueId && now - attendedAt >= UNTOUCHED_MS) snooze();
  }

  function snooze(): void {
    const { now, promptStageId } = drive.getState();
    if (!promptStageId) return;
    memory.set({ ...memory.get(), snoozedAt: { ...memory.get().snoozedAt, [promptStageId]: now } });
    review();
  }

  log.subscribe(review);
  return {
    review,
    snooze,
    typedFor: (stageId) => drafts.get(stageId),
    touch(typed) {
      const { now, promptStageId } = drive.getState();
      attendedAt = now;
      drafts.set(promptStageId, typed);
    },
  };
}
