export type Unsubscribe = () => void;

/** Separate files, so that the write of every second never rewrites the whole track. */
export type ShelfName = "records" | "track" | "recorder";

/** Synchronous, durable text storage. Each `set` lands whole or throws. */
export interface Shelf {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  keys: () => string[];
  /** Rewrites the file so that removed values are really gone. */
  compact: () => void;
}

export type LocationAccess =
  /** Always, precise and switched on. */
  | "granted"
  /** Not granted, and the system prompt can still be shown. */
  | "denied"
  /** Only while the app is in use, and the system prompt for Always can still be shown. */
  | "foregroundOnly"
  /** Less than Always, and only the system settings can change that. */
  | "blocked"
  | "approximate"
  | "servicesOff";

/** Fixes do not come through here: the entry's location task hands them to the runtime. */
export interface Locator {
  readAccess: () => Promise<LocationAccess>;
  /** Shows the system prompts, foreground first. */
  requestAccess: () => Promise<void>;
  /** Leads to the switch for the phone's location services. */
  enableServices: () => Promise<void>;
  /** Safe to repeat. Android refuses it while the app is in the background. */
  start: () => Promise<void>;
  /** Safe when not started. */
  stop: () => Promise<void>;
}

export type NoticePermission = "granted" | "denied" | "blocked";

export interface Notice {
  /** A notice replaces the shown or scheduled one of the same id. */
  id:
    | "speed"
    | "checkpoint"
    | "tracking"
    | "watchdog"
    | "power"
    | "login"
    | "storage"
    | "soundTest"
    | "withdrawn";
  /** An alert and a warning both sound; a warning also stays until it is cancelled. */
  kind: "alert" | "warning";
  title: string;
  body?: string;
}

export interface Notifier {
  readPermission: () => Promise<NoticePermission>;
  requestPermission: () => Promise<void>;
  show: (notice: Notice) => Promise<void>;
  /** The system shows it later, even if the app has been killed by then. */
  schedule: (notice: Notice, afterSeconds: number) => Promise<void>;
  /** Removes it, shown or scheduled. */
  cancel: (id: Notice["id"]) => Promise<void>;
}

export interface PowerState {
  /** Plugged in, including full or held at a charge limit. */
  charging: boolean;
  /** A battery saver or optimisation may throttle tracking. */
  saving: boolean;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** The text in pieces, so that a long track never holds up recording. */
  parts: Iterable<string>;
}

/** Everything Longwatt needs from a phone, bar the map. An entry point hands one in. */
export interface Device {
  appVersion: string;
  now: () => number;
  /** Calls back once a second for as long as the system lets timers run. */
  everySecond: (listener: () => void) => void;
  newId: () => string;
  openShelf: (name: ShelfName) => Shelf;
  locator: Locator;
  notifier: Notifier;
  readPower: () => Promise<PowerState>;
  /** Calls back at once and on every change. Null means that it is still checking. */
  watchInternet: (listener: (reachable: boolean | null) => void) => void;
  /** Calls back at once and on every change. */
  watchForeground: (listener: (foreground: boolean) => void) => void;
  openSettings: () => Promise<void>;
  speak: (text: string) => void;
  /** A short buzz that confirms a save without a look at the screen. */
  buzz: () => void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => Unsubscribe;
  share: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that sharing has left on the phone. */
  forgetShared: () => void;
}
