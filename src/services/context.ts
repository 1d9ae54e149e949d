import type { StoreApi } from "zustand/vanilla";

import type { Api } from "../api";
import type { Device } from "../device/device";
import type { Vault } from "../storage/vault";
import type { DriveState } from "../stores/drive.store";
import type { EventState } from "../stores/event.store";
import type { LogState } from "../stores/log.store";
import type { PhoneState } from "../stores/phone.store";
import type { Settings } from "../stores/settings.store";
import type { StandingsState } from "../stores/standings.store";
import type { SyncState } from "../stores/sync.store";

/** What there is whoever is signed in. */
export interface AppContext {
  device: Device;
  api: Api;
  vault: Vault;
  phone: StoreApi<PhoneState>;
  settings: StoreApi<Settings>;
}

export interface RallyStores {
  event: StoreApi<EventState>;
  log: StoreApi<LogState>;
  drive: StoreApi<DriveState>;
  sync: StoreApi<SyncState>;
  standings: StoreApi<StandingsState>;
}

/** One driver in one event. Its vault reaches nobody else's records. */
export interface RallyContext extends AppContext, RallyStores {
  userId: string;
  /** Also the participant's id. */
  tripId: string;
  recorderId: string;
}
