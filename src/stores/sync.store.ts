import { createStore, type StoreApi } from "zustand/vanilla";

export interface SyncState {
  pendingPoints: number;
  refusedPoints: number;
  /** How many of other phones' points the latest download left on this one. */
  inheritedPoints: number;
  /** The latest upload got no answer. */
  stalled: boolean;
}

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    pendingPoints: 0,
    refusedPoints: 0,
    inheritedPoints: 0,
    stalled: false,
  }));
}
