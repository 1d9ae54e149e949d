import type { z } from "zod";

import type { Device, ShelfName } from "../device/device";

/** The phone's storage, or the part of it under one prefix. No call to it throws. */
export interface Vault {
  /** An unreadable value is reported, left as it is, and read as absent. */
  read: <T>(shelf: ShelfName, key: string, schema: z.ZodType<T>) => T | undefined;
  write: (shelf: ShelfName, key: string, json: string) => void;
  remove: (shelf: ShelfName, key: string) => void;
  keys: (shelf: ShelfName) => string[];
  within: (folder: string) => Vault;
  /** Drops every later write, so that a download still in flight leaves nothing after a wipe. */
  seal: () => void;
  wipe: () => void;
  /** Tries again whatever a full disk has held up. */
  flush: () => void;
}

interface StorageReports {
  onFull: (full: boolean) => void;
  onUnreadable: () => void;
}

const SHELVES: ShelfName[] = ["records", "track", "recorder"];

export function openVault(device: Pick<Device, "openShelf">, reports: StorageReports): Vault {
  const shelves = {
    records: device.openShelf("records"),
    track: device.openShelf("track"),
    recorder: device.openShelf("recorder"),
  };
  // What a full disk refused stays here in order, where it is still read and uploaded.
  const held = new Map<string, { shelf: ShelfName; key: string; json: string | undefined }>();
  let full = false;

  function flush(): void {
    for (const [id, { shelf, key, json }] of held) {
      try {
        if (json === undefined) shelves[shelf].remove(key);
        else shelves[shelf].set(key, json);
      } catch {
        break;
      }
      held.delete(id);
    }
    if (full !== held.size > 0) reports.onFull((full = !full));
  }

  function put(shelf: ShelfName, key: string, json: string | undefined): void {
    const id = `${shelf}:${key}`;
    held.delete(id);
    held.set(id, { shelf, key, json });
    flush();
  }

  function allKeys(shelf: ShelfName): string[] {
    const heldKeys = [...held.values()].flatMap((write) =>
      write.shelf === shelf ? write.key : [],
    );
    return [...new Set([...shelves[shelf].keys(), ...heldKeys])];
  }

  function under(prefix: string, putAbove: typeof put): Vault {
    let sealed = false;
    const putHere: typeof put = (shelf, key, json) => {
      if (!sealed) putAbove(shelf, key, json);
    };
    const keys = (shelf: ShelfName): string[] =>
      allKeys(shelf).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
    return {
      read(shelf, key, schema) {
        const waiting = held.get(`${shelf}:${prefix}${key}`);
        const json = waiting ? waiting.json : shelves[shelf].get(prefix + key);
        if (json === undefined) return undefined;
        try {
          return schema.parse(JSON.parse(json));
        } catch {
          reports.onUnreadable();
          return undefined;
        }
      },
      write: (shelf, key, json) => putHere(shelf, prefix + key, json),
      remove: (shelf, key) => putHere(shelf, prefix + key, undefined),
      keys,
      within: (folder) => under(`${prefix}${folder}/`, putHere),
      seal() {
        sealed = true;
      },
      wipe() {
        for (const shelf of SHELVES)
          for (const key of keys(shelf)) put(shelf, prefix + key, undefined);
        for (const shelf of SHELVES) shelves[shelf].compact();
      },
      flush,
    };
  }

  return under("", put);
}
