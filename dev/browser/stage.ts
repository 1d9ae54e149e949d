import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { LaunchOptions } from "@playwright/test";
import getPort from "get-port";
import sirv from "sirv";

import { connectServer } from "../../organiser/server/connect";
import { startControl } from "../control/server";
import { DEMO_PROJECT, HOST } from "../emulators/address";
import { aimAdminAt, startEmulators, type Emulators } from "../emulators/emulators";
import { chromiumPath } from "../emulators/prerequisites";
import { EXPO_CLI, QUIET_EXPO } from "../expo";
import { runProgram } from "../programs";

/** Chromium from this machine, able to reach nothing beyond it. */
export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: chromiumPath(),
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`, "--no-proxy-server"],
  };
}

/** The built dev entry and the emulators, on free ports, for a browser that is driven by a program. */
export async function raiseStage(): Promise<Emulators & { url: string }> {
  const site = mkdtempSync(join(tmpdir(), "longwatt-"));
  const [emulators] = await Promise.all([
    startEmulators(),
    runProgram(EXPO_CLI, ["export", "--platform", "web", "--output-dir", site, "dev"], QUIET_EXPO),
  ]);
  aimAdminAt(emulators.ports);
  const [appPort, port] = [await getPort({ host: HOST }), await getPort({ host: HOST })];
  await startControl({
    port,
    appPort,
    ports: emulators.ports,
    server: connectServer(DEMO_PROJECT),
  });
  await once(createServer(sirv(site)).listen(appPort, HOST).unref(), "listening");
  return {
    ...emulators,
    url: `http://${HOST}:${appPort}/?control=${port}`,
    async stop() {
      await emulators.stop();
      rmSync(site, { recursive: true });
    },
  };
}
