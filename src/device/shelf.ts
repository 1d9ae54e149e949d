import { createMMKV } from "react-native-mmkv";

import type { Shelf, ShelfName } from "./device";

/** The phone's own file encryption protects these, so there is no key that could be lost. */
export function openShelf(name: ShelfName): Shelf {
  // By default MMKV throws a damaged file away whole.
  const file = createMMKV({ id: name, recoveryStrategy: "recover-on-error" });
  return {
    get: (key) => file.getString(key),
    set: (key, value) => file.set(key, value),
    remove: (key) => void file.remove(key),
    keys: () => file.getAllKeys(),
    compact: () => file.trim(),
  };
}
