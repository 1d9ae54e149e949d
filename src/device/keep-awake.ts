import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { Unsubscribe } from "./device";

let holders = 0;
let settled: Promise<unknown> = Promise.resolve();

// Android refuses a release once the app has been swiped away, and then ignores the next request
// because it thinks the screen is still held. Releasing before each request clears that.
function apply(): void {
  settled = Promise.allSettled([
    settled.then(async () => {
      await deactivateKeepAwake();
      if (holders > 0) await activateKeepAwakeAsync();
    }),
  ]);
}

export function keepAwake(): Unsubscribe {
  holders++;
  apply();
  return () => {
    holders--;
    apply();
  };
}
