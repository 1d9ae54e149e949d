import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";

import type { SharedFile, Shelf, ShelfName } from "../../src/device/device";
import type { Disk } from "../phone/memory-shelves";

// A browser allows about 5 MB, which a day's track would fill, so that is kept compressed.
const pack = (shelf: string, value: string): string =>
  shelf === "track" ? strFromU8(deflateSync(strToU8(value)), true) : value;
const unpack = (shelf: string, value: string): string =>
  shelf === "track" ? strFromU8(inflateSync(strToU8(value, true))) : value;

/** Another stand-in's disk as the browser's would hold it. */
export function browserEntries(disk: Disk): Record<string, string> {
  return Object.fromEntries(
    Object.entries(disk).flatMap(([name, shelf]) =>
      [...shelf].map(([key, value]) => [`${name}:${key}`, pack(name, value)]),
    ),
  );
}

export function browserShelf(name: ShelfName): Shelf {
  const prefix = `${name}:`;
  return {
    get(key) {
      const value = localStorage.getItem(prefix + key);
      return value === null ? undefined : unpack(name, value);
    },
    set: (key, value) => localStorage.setItem(prefix + key, pack(name, value)),
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage).flatMap((key) =>
        key.startsWith(prefix) ? key.slice(prefix.length) : [],
      ),
    compact: () => undefined,
  };
}

export function forgetEarlierRun(runId: string): void {
  if ((localStorage.getItem("run") ?? runId) !== runId) localStorage.clear();
  localStorage.setItem("run", runId);
}

/** Reloading the page restarts the app, but the phone and the car around it carry on. */
export function keepAcrossRestarts<State extends object>(
  key: string,
  store: StoreApi<State>,
): void {
  store.setState(z.custom<Partial<State>>().parse(JSON.parse(localStorage.getItem(key) ?? "{}")));
  addEventListener("pagehide", () => localStorage.setItem(key, JSON.stringify(store.getState())));
}

export function download({ name, mimeType, parts }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([...parts], { type: mimeType }));
  return Promise.resolve(
    Object.assign(document.createElement("a"), { href, download: name }).click(),
  );
}
