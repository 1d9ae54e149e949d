import { createStore, type StoreApi } from "zustand/vanilla";

import { version } from "../../package.json";
import type { Device, LocationAccess, Notice, NoticePermission } from "../../src/device/device";
import { SECOND } from "../../src/domain/units";

type TimedNotice = Notice & { at: number };

/** The switches and lights of a pretend phone. It outlives the app, as a real one does. */
export interface Handset {
  now: number;
  access: LocationAccess;
  /** What the driver answers to the system's location prompts. */
  answer: LocationAccess;
  notices: NoticePermission;
  signal: boolean;
  charging: boolean;
  saving: boolean;
  foreground: boolean;
  /** The system's location indicator. */
  locating: boolean;
  wakeLocks: number;
  tray: TimedNotice[];
  scheduled: TimedNotice[];
  /** The latest notifications and speech, oldest first. */
  sounded: TimedNotice[];
  spoken: string[];
}

const REMEMBERED = 100;

export function createHandset(initial: Partial<Handset>): StoreApi<Handset> {
  return createStore<Handset>(() => ({
    now: Date.now(),
    access: "granted",
    answer: "granted",
    notices: "granted",
    signal: true,
    charging: true,
    saving: false,
    foreground: true,
    locating: false,
    wakeLocks: 0,
    tray: [],
    scheduled: [],
    sounded: [],
    spoken: [],
    ...initial,
  }));
}

export interface StandIn {
  device: Device;
  /** Moves the clock to `now`: scheduled notifications fall due and, unless `frozen`, timers run. */
  tick: (now: number, frozen?: boolean) => void;
  /** Whether the system would hand the app a fix now. */
  delivering: () => boolean;
}

export function standInPhone(
  handset: StoreApi<Handset>,
  parts: Pick<Device, "openShelf"> & Partial<Device>,
): StandIn {
  const { getState: state, setState: set } = handset;
  const timers: (() => void)[] = [];
  const without = (notices: TimedNotice[], id: Notice["id"]): TimedNotice[] =>
    notices.filter((notice) => notice.id !== id);
  const soon = (change: Partial<Handset>): Promise<void> => Promise.resolve(set(change));

  function show(notice: Notice): Promise<void> {
    const shown = { ...notice, at: state().now };
    return soon({
      tray: [...without(state().tray, notice.id), shown],
      sounded: [...state().sounded, shown].slice(-REMEMBERED),
    });
  }

  function watch(key: "signal" | "foreground"): (listener: (value: boolean) => void) => void {
    return (listener) => {
      listener(state()[key]);
      handset.subscribe((now, before) => now[key] !== before[key] && listener(now[key]));
    };
  }

  return {
    delivering: () =>
      state().locating &&
      (state().access === "granted" || (state().access === "foregroundOnly" && state().foreground)),

    tick(now, frozen = false) {
      const due = state().scheduled.filter(({ at }) => at <= now);
      set({ now, scheduled: state().scheduled.filter((notice) => !due.includes(notice)) });
      for (const notice of due) void show(notice);
      if (!frozen) for (const timer of timers) timer();
    },

    device: {
      appVersion: version,
      now: () => state().now,
      everySecond: (listener) => void timers.push(listener),
      newId: () => crypto.randomUUID(),
      locator: {
        readAccess: () => Promise.resolve(state().access),
        requestAccess: () => soon({ access: state().answer }),
        enableServices: () => soon({ access: "granted" }),
        start: () => soon({ locating: true }),
        stop: () => soon({ locating: false }),
      },
      notifier: {
        readPermission: () => Promise.resolve(state().notices),
        requestPermission: () => soon({ notices: "granted" }),
        show,
        schedule: (notice, afterSeconds) =>
          soon({
            tray: without(state().tray, notice.id),
            scheduled: [
              ...without(state().scheduled, notice.id),
              { ...notice, at: state().now + afterSeconds * SECOND },
            ],
          }),
        cancel: (id) =>
          soon({ tray: without(state().tray, id), scheduled: without(state().scheduled, id) }),
      },
      readPower: () => Promise.resolve({ charging: state().charging, saving: state().saving }),
      watchInternet: watch("signal"),
      watchForeground: watch("foreground"),
      openSettings: () => soon({ access: "granted", notices: "granted", saving: false }),
      speak: (text) => set({ spoken: [...state().spoken, text].slice(-REMEMBERED) }),
      buzz: () => undefined,
      keepAwake() {
        set({ wakeLocks: state().wakeLocks + 1 });
        return () => set({ wakeLocks: state().wakeLocks - 1 });
      },
      share: () => Promise.reject(new Error("This stand-in has nowhere to share to")),
      forgetShared: () => undefined,
      ...parts,
    },
  };
}
