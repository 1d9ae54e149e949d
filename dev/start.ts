import { setTimeout as sleep } from "node:timers/promises";

import { planEvent } from "../organiser/course/plan";
import { connectServer } from "../organiser/server/connect";
import { MINUTE, SECOND } from "../src/domain/units";
import { startControl } from "./control/server";
import { TEST_DRIVERS, TEST_PASSWORD, TEST_STRANGER } from "./demo/logins";
import { enterRival } from "./demo/rivals";
import { DEMO_EVENT_FILE, seedEvent } from "./demo/seed";
import { DEMO_PROJECT, DEV_PORTS } from "./emulators/address";
import { aimAdminAt, startEmulators } from "./emulators/emulators";
import { requireEmulatorPrograms, requireFreePort } from "./emulators/prerequisites";
import { EXPO_CLI, QUIET_EXPO } from "./expo";
import { startService, supervise } from "./programs";

async function serve(): Promise<never> {
  requireEmulatorPrograms();
  await requireFreePort(DEV_PORTS.app, "the app");
  await requireFreePort(DEV_PORTS.control, "the simulator");
  await requireFreePort(DEV_PORTS.auth, "the Auth emulator");
  await requireFreePort(DEV_PORTS.firestore, "the Firestore emulator");

  console.log("Starting the emulators and the bundler…");
  const [{ ports, logPath }] = await Promise.all([
    startEmulators({ ports: DEV_PORTS }),
    startService(
      EXPO_CLI,
      ["start", "dev", "--web", "--localhost", "--port", String(DEV_PORTS.app)],
      {
        env: QUIET_EXPO,
        ready: /Waiting on/i,
        onLine: (line) => /error|fail/i.test(line) && console.error(line),
      },
    ),
  ]);

  console.log("Publishing the demo event…");
  aimAdminAt(ports);
  const server = connectServer(DEMO_PROJECT);
  const plan = {
    ...(await planEvent(DEMO_EVENT_FILE)),
    startAt: Date.now() + 2 * MINUTE,
    startWindowMin: 12 * 60,
  };
  await seedEvent(server, plan);
  await server.auth.createUser({ email: TEST_STRANGER, password: TEST_PASSWORD });
  const rivals = await Promise.all(
    (plan.entrants ?? [])
      .filter(({ email }) => !TEST_DRIVERS.includes(email))
      .map(({ email }, index) =>
        enterRival(ports, email, plan.startAt + index * 30 * SECOND, index),
      ),
  );
  let clock = Date.now();
  await startControl({
    port: DEV_PORTS.control,
    appPort: DEV_PORTS.app,
    ports,
    server,
    onClock: (now) => (clock = now),
  });

  console.log(`
Longwatt is at http://localhost:${DEV_PORTS.app}

  Drivers         ${TEST_DRIVERS.join(", ")}
  Not registered  ${TEST_STRANGER}
  Password        ${TEST_PASSWORD}
  Emulator log    ${logPath}

Ctrl-C stops everything.`);

  for (;;) await Promise.all([sleep(SECOND), ...rivals.map((rival) => rival.driveUntil(clock))]);
}

supervise(serve);
