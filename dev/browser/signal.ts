import { disableNetwork } from "firebase/firestore";
import type { StoreApi } from "zustand/vanilla";

import type { Backend } from "../../src/api/backend";
import type { Handset } from "../phone/stand-in";

/** Makes the handset's signal switch really cut Firebase off, and follows the browser's own. */
export function wireSignal(handset: StoreApi<Handset>, { live }: Backend): void {
  const send = fetch.bind(globalThis);
  globalThis.fetch = (...request) =>
    handset.getState().signal ? send(...request) : Promise.reject(new TypeError("No signal"));

  // The app switches its listeners on again itself.
  if (!handset.getState().signal) void disableNetwork(live);
  handset.subscribe(({ signal }, before) => before.signal && !signal && void disableNetwork(live));

  // `navigator.onLine` is false on a machine with only loopback, so only changes are followed.
  addEventListener("offline", () => handset.setState({ signal: false }));
  addEventListener("online", () => handset.setState({ signal: true }));
}
