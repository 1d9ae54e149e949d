import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";

import { causeOf } from "../../organiser/input/problems";
import type { Server } from "../../organiser/server/connect";
import { HOST, type EmulatorPorts } from "../emulators/address";
import type { Recording } from "./protocol";
import { layEventAlong } from "./recording";

interface Options {
  port: number;
  appPort: number;
  ports: EmulatorPorts;
  server: Server;
  /** Hears the simulated phone's clock, so that rivals can keep up with a fast-forward. */
  onClock?: (now: number) => void;
}

/** Does for the simulator panel what a browser cannot. It answers only the app's own page. */
export async function startControl({
  port,
  appPort,
  ports,
  server,
  onClock,
}: Options): Promise<void> {
  const runId = randomUUID();
  const recordings = new Map<string, Recording>();

  async function answer(request: IncomingMessage): Promise<unknown> {
    const [, action, value = ""] = (request.url ?? "").split("/");
    if (action === "setup") return { ports, runId };
    if (action === "recording") return recordings.get(value);
    if (action === "clock") return onClock?.(Number(value));
    const recording = await layEventAlong(server, await buffer(request), Number(value));
    recordings.set(recording.id, recording);
    return recording;
  }

  const http = createServer((request, response) => {
    const { origin = "" } = request.headers;
    if (![`http://localhost:${appPort}`, `http://${HOST}:${appPort}`].includes(origin))
      return void response.writeHead(403).end();
    response.setHeader("Access-Control-Allow-Origin", origin);
    answer(request).then(
      (result) => response.end(JSON.stringify(result ?? null)),
      (error: unknown) => response.writeHead(400).end(causeOf(error)),
    );
  });
  await once(http.listen(port, HOST).unref(), "listening");
}
