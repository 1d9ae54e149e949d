import type { LogState } from "../stores/log.store";
import type { SyncState } from "../stores/sync.store";

export type SignOutBlock = "tripActive" | "unsynced";

/** Signing out wipes the phone, so it waits until the phone holds nothing that the server lacks. */
export function signOutBlock(
  { phase, unsynced }: Pick<LogState, "phase" | "unsynced">,
  sync: SyncState,
): SignOutBlock | null {
  if (phase === "recording") return "tripActive";
  return unsynced.length + sync.pendingPoints + sync.refusedPoints > 0 ? "unsynced" : null;
}
