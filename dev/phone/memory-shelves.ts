import type { Shelf, ShelfName } from "../../src/device/device";

export type Disk = Record<ShelfName, Map<string, string>>;

export function emptyDisk(): Disk {
  return { records: new Map(), track: new Map(), recorder: new Map() };
}

export function shelvesOn(disk: Disk): (name: ShelfName) => Shelf {
  return (name) => ({
    get: (key) => disk[name].get(key),
    set: (key, value) => void disk[name].set(key, value),
    remove: (key) => void disk[name].delete(key),
    keys: () => [...disk[name].keys()],
    compact: () => undefined,
  });
}
