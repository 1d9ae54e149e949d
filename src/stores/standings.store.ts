import { createStore, type StoreApi } from "zustand/vanilla";

import type { LeaderboardRow } from "../domain/records/participant";

export interface StandingsState {
  ownRow: LeaderboardRow | null;
  /** The latest snapshot of the whole board. */
  board: { rows: LeaderboardRow[]; takenAt: number } | null;
  connection: "connecting" | "live" | "lost";
}

export function createStandingsStore(): StoreApi<StandingsState> {
  return createStore<StandingsState>(() => ({
    ownRow: null,
    board: null,
    connection: "connecting",
  }));
}
