import type { z } from "zod";

import type { ShelfName } from "../device/device";
import type { Vault } from "./vault";

/** One stored value, read once and written through. */
interface Cell<T> {
  get: () => T;
  set: (value: T) => void;
}

/** For the few values without which nothing can be recorded: one damaged copy costs nothing. */
export const TWO_COPIES: ShelfName[] = ["records", "recorder"];

export function openCell<T>(
  vault: Vault,
  key: string,
  schema: z.ZodType<T>,
  initial: NoInfer<T>,
  shelves: ShelfName[] = ["records"],
): Cell<T> {
  let value =
    shelves.reduce<T | undefined>(
      (found, shelf) => (found === undefined ? vault.read(shelf, key, schema) : found),
      undefined,
    ) ?? initial;
  return {
    get: () => value,
    set(next) {
      value = next;
      const json = JSON.stringify(next);
      for (const shelf of shelves) vault.write(shelf, key, json);
    },
  };
}
