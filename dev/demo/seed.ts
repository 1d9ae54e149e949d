import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import pMap from "p-map";

import type { EventPlan } from "../../organiser/course/plan";
import { comparePlan } from "../../organiser/publish/publish";
import { readCars, type Car } from "../../organiser/server/cars";
import type { Server } from "../../organiser/server/connect";
import { TEST_PASSWORD } from "./logins";

export const DEMO_EVENT_FILE = "dev/demo/event.yaml";

/** Publishes with the organiser's own code, and throws the set-password links away. */
export async function publishQuietly(server: Server, plan: EventPlan): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), "longwatt-"));
  const { steps } = await comparePlan(server, plan, join(folder, "links.txt"));
  for (const { run } of steps) await run(() => undefined);
  rmSync(folder, { recursive: true });
}

/** Publishes, gives every driver the test password, and waits until the functions have let them in. */
export async function seedEvent(server: Server, plan: EventPlan): Promise<Car[]> {
  await publishQuietly(server, plan);
  let cars = await readCars(server.db, plan.id);
  await pMap(cars, ({ userId }) => server.auth.updateUser(userId, { password: TEST_PASSWORD }), {
    concurrency: 5,
  });
  for (let tries = 0; !cars.every(({ row }) => row); tries++) {
    if (tries === 600)
      throw new Error("The functions have not made a leaderboard row for every car");
    await sleep(200);
    cars = await readCars(server.db, plan.id);
  }
  return cars;
}
