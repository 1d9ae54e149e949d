import { deleteApp } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { setLogLevel } from "firebase/firestore";
import type { StoreApi } from "zustand/vanilla";

import { createApi } from "../../src/api";
import type { Backend } from "../../src/api/backend";
import type { Fix } from "../../src/domain/drive/fix";
import { createRuntime, type Runtime } from "../../src/runtime";
import type { Rally } from "../../src/services/rally";
import { TEST_PASSWORD } from "../demo/logins";
import type { EmulatorPorts } from "../emulators/address";
import { emulatedBackend } from "../emulators/backend";
import { emptyDisk, shelvesOn, type Disk } from "./memory-shelves";
import { createHandset, standInPhone, type Handset } from "./stand-in";
import { whenOpen } from "./when-open";

/** The real app, without screens, signed in to the emulators. */
interface HeadlessPhone {
  handset: StoreApi<Handset>;
  backend: Backend;
  runtime: Runtime;
  rally: Rally;
  disk: Disk;
  drive: (fixes: Iterable<Fix>) => Promise<void>;
  /** Ends the app abruptly. Its disk can be given to another. */
  kill: () => Promise<void>;
}

export async function headlessPhone(
  ports: EmulatorPorts,
  email: string,
  initial: Partial<Handset> = {},
  disk = emptyDisk(),
): Promise<HeadlessPhone> {
  // Each listener would complain at length when the emulators stop.
  setLogLevel("silent");
  const handset = createHandset(initial);
  const { device, tick, delivering } = standInPhone(handset, { openShelf: shelvesOn(disk) });
  const backend = emulatedBackend(ports, inMemoryPersistence, crypto.randomUUID());
  const api = createApi(backend);
  const { send } = api.uploads;
  api.uploads.send = async (...upload) =>
    handset.getState().signal ? send(...upload) : "unanswered";

  const runtime = createRuntime(device, api);
  await api.login.signIn(email, TEST_PASSWORD);
  const rally = await whenOpen(runtime);
  return {
    handset,
    backend,
    runtime,
    rally,
    disk,
    async drive(fixes) {
      for (const fix of fixes) {
        tick(fix.ts, delivering());
        if (delivering()) await runtime.deliver([fix]);
      }
    },
    kill() {
      rally.close();
      return deleteApp(backend.auth.app);
    },
  };
}
