import { createStore, type StoreApi } from "zustand/vanilla";

import type { Reading } from "../domain/drive/reading";
import type { OpenGap } from "../domain/log/timeline";

export interface DriveState {
  /** The time on the trip's timeline, to the latest heartbeat. */
  now: number;
  reading: Reading | null;
  /** Set while the trip should be recorded and is not. */
  openGap: OpenGap | null;
  /** The stage that the checkpoint prompt is asking about. */
  promptStageId: string | null;
}

export function createDriveStore(now: number): StoreApi<DriveState> {
  return createStore<DriveState>(() => ({
    now,
    reading: null,
    openGap: null,
    promptStageId: null,
  }));
}
