import type { Runtime } from "../../src/runtime";
import type { Rally } from "../../src/services/rally";

export function whenOpen({ session: { store } }: Runtime): Promise<Rally> {
  return new Promise((resolve, reject) => {
    function look(): void {
      const { gate } = store.getState();
      if (gate.name === "open") resolve(gate.rally);
      if (gate.name === "failed" || gate.name === "notRegistered")
        reject(new Error(JSON.stringify(gate)));
    }
    store.subscribe(look);
    look();
  });
}
