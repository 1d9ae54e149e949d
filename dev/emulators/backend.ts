import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator as connectLive } from "firebase/firestore";
import { connectFirestoreEmulator as connectLite } from "firebase/firestore/lite";

import { connectBackend, type Backend } from "../../src/api/backend";
import { DEMO_PROJECT, HOST, type EmulatorPorts } from "./address";

export function emulatedBackend(
  ports: EmulatorPorts,
  persistence: Persistence,
  appName?: string,
): Backend {
  const backend = connectBackend(
    { apiKey: "emulator", projectId: DEMO_PROJECT },
    persistence,
    appName,
  );
  connectAuthEmulator(backend.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectLite(backend.lite, HOST, ports.firestore);
  connectLive(backend.live, HOST, ports.firestore);
  return backend;
}
