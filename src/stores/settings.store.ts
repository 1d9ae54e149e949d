import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { openCell } from "../storage/cell";
import type { Vault } from "../storage/vault";

const settingsSchema = z.object({
  appearance: z.enum(["system", "dark", "light"]),
  spokenAlerts: z.boolean(),
});
export type Settings = z.output<typeof settingsSchema>;

/** These belong to the phone, not the account, so they outlast a sign-out. */
export function createSettingsStore(vault: Vault): StoreApi<Settings> {
  const cell = openCell(vault, "settings", settingsSchema, {
    appearance: "system",
    spokenAlerts: true,
  });
  const store = createStore<Settings>(cell.get);
  store.subscribe(cell.set);
  return store;
}
