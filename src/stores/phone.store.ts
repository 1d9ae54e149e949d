import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocationAccess, NoticePermission } from "../device/device";

/** How the phone is doing. Null means that it has not said yet. */
export interface PhoneState {
  access: LocationAccess | null;
  internet: boolean | null;
  charging: boolean | null;
  saving: boolean;
  notices: NoticePermission | null;
  foreground: boolean;
  diskFull: boolean;
  /** Something stored could not be read. */
  damaged: boolean;
}

export function createPhoneStore(): StoreApi<PhoneState> {
  return createStore<PhoneState>(() => ({
    access: null,
    internet: null,
    charging: null,
    saving: false,
    notices: null,
    foreground: false,
    diskFull: false,
    damaged: false,
  }));
}
