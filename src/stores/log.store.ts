import { createStore, type StoreApi } from "zustand/vanilla";

import type { TripLog } from "../domain/log/log";
import type { TripPhase } from "../domain/trip/phase";
import type { Saved } from "../storage/records";

export interface LogState extends TripLog {
  phase: TripPhase;
  checklistDone: boolean;
  deletion: "none" | "queued" | "received";
  /** The upload queue, in order, with the items that were set aside. */
  unsynced: Saved[];
}

export function createLogStore(): StoreApi<LogState> {
  return createStore<LogState>(() => ({
    trip: null,
    stages: [],
    charges: [],
    breaks: [],
    gaps: [],
    penalties: [],
    stops: [],
    phase: "notStarted",
    checklistDone: false,
    deletion: "none",
    unsynced: [],
  }));
}

export function isRecording({ phase, deletion }: LogState): boolean {
  return phase === "recording" && deletion === "none";
}
