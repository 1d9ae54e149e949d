import type { BreakEntry, ChargeEntry, GapCause, StageRecord } from "../records/entries";
import type { Checkpoint } from "../records/event";
import type { Span } from "../records/fields";
import type { Penalty } from "../records/penalty";
import type { Trip } from "../records/trip";
import type { Energy, StageEnergy } from "./energy";
import { unexplainedStops, type TripLog } from "./log";

/** A gap that has not ended yet. */
export interface OpenGap {
  startAt: number;
  cause: GapCause;
}

export type Milestone = { id: string; at: number } & (
  | { kind: "start" | "finish" | "retirement"; trip: Trip }
  | {
      kind: "stage";
      stage: StageRecord;
      checkpoint?: Checkpoint;
      energy?: StageEnergy;
      queried: boolean;
      locked: boolean;
    }
  | { kind: "charge"; charge: ChargeEntry; queried: boolean }
  | { kind: "break"; entry: BreakEntry }
  | { kind: "penalty"; penalty: Penalty }
  | { kind: "gap"; cause: GapCause; endAt: number | null }
  | { kind: "stop"; stop: Span }
);

/** A saved stage locks at the finish. One still missing its battery can be entered afterwards. */
export function stageLocked(trip: Trip | null, stage: StageRecord): boolean {
  return trip?.state === "finished" && stage.batteryPct !== null;
}

interface Surroundings {
  checkpoints: readonly Checkpoint[];
  energy: Energy;
  openGap: OpenGap | null;
}

/** From Start to Finish, whatever the times of what lies between. */
export function timelineOf(
  log: TripLog,
  { checkpoints, energy, openGap }: Surroundings,
): Milestone[] {
  const { trip } = log;
  if (!trip) return [];
  const checkpointsById = new Map(checkpoints.map((checkpoint) => [checkpoint.id, checkpoint]));
  const queried = new Set(
    energy.readings.flatMap((reading) => (reading.queried ? reading.entryId : [])),
  );

  const between: Milestone[] = [
    ...log.stages.map((stage): Milestone => ({
      kind: "stage",
      id: stage.id,
      at: stage.arrivedAt,
      stage,
      checkpoint: checkpointsById.get(stage.checkpointId),
      energy: energy.stages.get(stage.id),
      queried: queried.has(stage.id),
      locked: stageLocked(trip, stage),
    })),
    ...log.charges.map((charge): Milestone => ({
      kind: "charge",
      id: charge.id,
      at: charge.startAt,
      charge,
      queried: queried.has(charge.id),
    })),
    ...log.breaks.map((entry): Milestone => ({
      kind: "break",
      id: entry.id,
      at: entry.startAt,
      entry,
    })),
    ...log.penalties.map((penalty): Milestone => ({
      kind: "penalty",
      id: penalty.id,
      at: penalty.at,
      penalty,
    })),
    ...log.gaps.map(({ id, startAt, endAt, cause }): Milestone => ({
      kind: "gap",
      id,
      at: startAt,
      endAt,
      cause,
    })),
    ...unexplainedStops(log).map((stop): Milestone => ({
      kind: "stop",
      id: `stop-${stop.startAt}`,
      at: stop.startAt,
      stop,
    })),
  ];
  if (openGap)
    between.push({
      kind: "gap",
      id: "open-gap",
      at: openGap.startAt,
      endAt: null,
      cause: openGap.cause,
    });
  if (trip.retiredAt)
    between.push({ kind: "retirement", id: "retirement", at: trip.retiredAt, trip });

  const timeline: Milestone[] = [
    { kind: "start", id: "start", at: trip.startedAt, trip },
    ...between.sort((a, b) => a.at - b.at),
  ];
  if (trip.finishedAt) timeline.push({ kind: "finish", id: "finish", at: trip.finishedAt, trip });
  return timeline;
}
