import type { StageRecord } from "../records/entries";
import type { Checkpoint } from "../records/event";
import type { Participant } from "../records/participant";

export type CheckpointStatus = "reached" | "missed" | "next" | "ahead";

/** A checkpoint in a car park may be reached from a little way past its km mark. */
const PASSED_BY_KM = 0.5;

export function reachedCheckpoints(
  participant: Participant,
  stages: readonly StageRecord[],
): Set<string> {
  return new Set([
    ...participant.creditedCheckpointIds,
    ...stages.map(({ checkpointId }) => checkpointId),
  ]);
}

export function nextCheckpoint(
  checkpoints: readonly Checkpoint[],
  reached: ReadonlySet<string>,
  km: number,
): Checkpoint | undefined {
  return checkpoints.find(({ id, kmMark }) => kmMark + PASSED_BY_KM >= km && !reached.has(id));
}

export function checkpointStatus(
  checkpoint: Checkpoint,
  reached: ReadonlySet<string>,
  next: Checkpoint | undefined,
): CheckpointStatus {
  if (reached.has(checkpoint.id)) return "reached";
  if (checkpoint === next) return "next";
  return next && checkpoint.order > next.order ? "ahead" : "missed";
}
