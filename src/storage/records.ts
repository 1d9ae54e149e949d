import { z } from "zod";

import type { ShelfName } from "../device/device";
import { keyOf, outgoingSchema } from "../domain/records/outgoing";
import { TWO_COPIES } from "./cell";
import type { Vault } from "./vault";

/** A record and how far it has got. The unsynced ones are the upload queue. */
const savedSchema = z.object({
  item: outgoingSchema,
  synced: z.boolean(),
  /** The rules refused it, so it is set aside until the driver retries or discards it. */
  failed: z.boolean(),
  /** Its place in the queue. */
  order: z.int(),
  /** While it is unsynced, the last version that the server is known to hold. */
  onServer: outgoingSchema.nullable(),
});
export type Saved = z.output<typeof savedSchema>;

function shelvesFor({ item }: Saved): ShelfName[] {
  return item.kind === "trip" ? TWO_COPIES : ["records"];
}

export function loadSaved(vault: Vault): Map<string, Saved> {
  const all = new Map<string, Saved>();
  for (const shelf of TWO_COPIES) {
    for (const key of vault.keys(shelf)) {
      const saved = all.get(key) ?? vault.read(shelf, key, savedSchema);
      if (saved) all.set(key, saved);
    }
  }
  return all;
}

export function writeSaved(vault: Vault, saved: Saved): void {
  for (const shelf of shelvesFor(saved))
    vault.write(shelf, keyOf(saved.item), JSON.stringify(saved));
}

export function removeSaved(vault: Vault, saved: Saved): void {
  for (const shelf of shelvesFor(saved)) vault.remove(shelf, keyOf(saved.item));
}
