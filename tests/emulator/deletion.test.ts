import { expect, test, vi } from "vitest";

import { eraseDriver } from "../../functions/src/deletion";
import { rescoreTrip } from "../../functions/src/scoring/score-trip";
import { doc, freshEvent, read, server } from "../support/server";
import { carelessDrive, courseOf, upload, writeTrip } from "../support/uploads";

async function withTrip(event, car) {
  await writeTrip(car);
  await doc(`trips/${car.id}/charges/c`).set({ pctAfter: 80 });
  await upload(car, carelessDrive(await courseOf(event), 1, 280).points.slice(0, 200));
  await expect
    .poll(async () => (await read(`leaderboard/${car.id}`)).penaltyPoints)
    .toBeGreaterThan(0);
  return car;
}

/** The path of everything that is kept about a car and its driver. */
async function traces({ id, userId }) {
  const roots = [`participants/${id}`, `leaderboard/${id}`, `trips/${id}`, `drivers/${userId}`].map(
    doc,
  );
  const found = await Promise.all(
    roots.map(async (root) => [
      (await root.get()).exists ? root : [],
      await root.listCollections(),
    ]),
  );
  const { users } = await server().auth.getUsers([{ uid: userId }]);
  return [...found.flat(2).map(({ path }) => path), ...users.map(({ email }) => email)];
}

test("a request removes the user from every event, and nothing of anyone else's", async () => {
  const first = await freshEvent({ cars: 2 });
  const second = await freshEvent({ entrants: first.entrants.slice(0, 1) });
  const [own, rival, again] = await Promise.all([
    withTrip(first, first.cars[0]),
    withTrip(first, first.cars[1]),
    withTrip(second, second.cars[0]),
  ]);
  const rivalsBefore = await traces(rival);
  const request = doc(`deletionRequests/${own.userId}`);

  await request.set({ userId: own.userId, createdAt: new Date(), state: "pending" });
  await expect.poll(() => read(request.path)).toMatchObject({ state: "done" });
  expect([await traces(own), await traces(again), await traces(rival)]).toEqual([
    [],
    [],
    rivalsBefore,
  ]);
  await expect.poll(() => read(`leaderboard/${rival.id}`)).toMatchObject({ rank: 1 });
});

/** A request that the trigger passes over as malformed, so that the test runs the deletion itself. */
async function unnoticedRequest(car) {
  await doc(`deletionRequests/${car.userId}`).set({ state: "pending" });
  return () => eraseDriver(server().db, server().auth, { id: car.userId, userId: car.userId });
}

test("a deletion that fails half-way is finished by its retry", async () => {
  const event = await freshEvent();
  const car = await withTrip(event, event.cars[0]);
  const erase = await unnoticedRequest(car);
  vi.spyOn(server().db, "recursiveDelete").mockRejectedValueOnce(new Error("Out of time"));
  await expect(erase()).rejects.toThrow("Out of time");
  expect(await traces(car)).toContain(`trips/${car.id}/trackPoints`);
  await erase();
  await erase();
  expect(await traces(car)).toEqual([]);
});

test("a scoring run in flight brings nothing back", async () => {
  const event = await freshEvent();
  const car = await withTrip(event, event.cars[0]);
  const erase = await unnoticedRequest(car);
  const { db } = server();
  const newBatch = db.batch.bind(db);
  let interrupted = false;
  const spy = vi.spyOn(db, "batch").mockImplementation(() => {
    const batch = newBatch();
    const [commit, update] = [batch.commit.bind(batch), vi.spyOn(batch, "update")];
    batch.commit = async () => {
      if (update.mock.calls.some(([{ path }]) => path === `leaderboard/${car.id}`)) {
        spy.mockRestore();
        interrupted = true;
        await erase();
      }
      return commit();
    };
    return batch;
  });

  await rescoreTrip(db, car.id);
  expect([interrupted, await traces(car)]).toEqual([true, []]);
});
