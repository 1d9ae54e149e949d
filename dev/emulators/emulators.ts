import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import getPort from "get-port";

import deployed from "../../firebase.json";
import { runProgram, startService, type Service } from "../programs";
import { DEMO_PROJECT, HOST, type EmulatorPorts } from "./address";
import { requireEmulatorPrograms } from "./prerequisites";

export interface Emulators extends Service {
  ports: EmulatorPorts;
  /** What the emulators and the functions have printed. */
  logPath: string;
}

/** Points firebase-admin, in this process and its children, at the emulators. */
export function aimAdminAt({ auth, firestore }: EmulatorPorts): void {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${firestore}`;
}

/** Runs the rules and functions that would be deployed, on free ports unless told which. */
export async function startEmulators({
  ports,
  functions = true,
}: { ports?: EmulatorPorts; functions?: boolean } = {}): Promise<Emulators> {
  requireEmulatorPrograms();
  if (functions) await runProgram("npm", ["run", "build:functions"]);

  const address = async (port?: number): Promise<{ host: string; port: number }> => ({
    host: HOST,
    port: port ?? (await getPort({ host: HOST })),
  });
  const emulators = {
    auth: await address(ports?.auth),
    firestore: { ...(await address(ports?.firestore)), websocketPort: (await address()).port },
    functions: await address(),
    eventarc: await address(),
    tasks: await address(),
    hub: await address(),
    logging: await address(),
    ui: { enabled: false },
    singleProjectMode: false,
  };
  const configPath = resolve(`firebase.${emulators.hub.port}.json`);
  writeFileSync(configPath, JSON.stringify({ ...deployed, emulators }));

  // A home of its own keeps the CLI away from the developer's login and from its message of the day.
  const home = mkdtempSync(join(tmpdir(), "longwatt-"));
  const logPath = join(home, "emulators.log");
  mkdirSync(join(home, "configstore"));
  writeFileSync(
    join(home, "configstore/firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  const only = functions ? "auth,firestore,functions" : "auth,firestore";
  const service = await startService(
    "firebase",
    ["emulators:start", "--config", configPath, "--project", DEMO_PROJECT, "--only", only],
    {
      cwd: home,
      env: {
        XDG_CONFIG_HOME: home,
        TMPDIR: home,
        NO_UPDATE_NOTIFIER: "1",
        npm_config_offline: "true",
        METADATA_SERVER_DETECTION: "none",
        FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      },
      ready: /All emulators ready/,
      onLine: (line) => appendFileSync(logPath, `${line}\n`),
    },
  ).finally(() => rmSync(configPath));

  return {
    ports: { auth: emulators.auth.port, firestore: emulators.firestore.port },
    logPath,
    async stop() {
      await service.stop();
      rmSync(home, { recursive: true });
    },
  };
}
