import { readFileSync } from "node:fs";

import fc from "fast-check";
import { expect, test } from "vitest";

import { publishQuietly } from "../../dev/demo/seed";
import { seededDice } from "../../dev/synthetic/dice";
import { rescoreTrip, scoreTrip } from "../../functions/src/scoring/score-trip";
import { reportOf } from "../../organiser/replay/report";
import { connectServer } from "../../organiser/server/connect";
import { sumOf } from "../../src/domain/units";
import { T0 } from "../support/roads";
import { doc, freshEvent, list, read, server } from "../support/server";
import {
  carelessDrive,
  courseOf,
  inBatches,
  jumbled,
  parsePenalties,
  penaltiesOf,
  tripOf,
  upload,
  writeTrip,
} from "../support/uploads";

async function started(seconds = 480, seed = 1) {
  const event = await freshEvent();
  const [car] = event.cars;
  await writeTrip(car);
  return { event, car, ...carelessDrive(await courseOf(event), seed, seconds) };
}
const scored = (car) => expect.poll(() => list(`trips/${car.id}/batches`)).toEqual([]);
const rowOf = (car) => () => read(`leaderboard/${car.id}`);

test("any batching, order, repetition and concurrency gives what a replay gives", async () => {
  // No trigger runs in this project, so the test decides when scoring does.
  const quiet = connectServer("demo-quiet");
  const { db } = quiet;
  const event = await freshEvent();
  await publishQuietly(quiet, { ...event, entrants: null });
  const course = await courseOf(event, quiet);

  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat()), async (seed) => {
      const dice = seededDice(seed);
      const car = {
        ...event.entrants[0],
        id: `car-${seed}`,
        userId: "user",
        eventId: event.id,
        status: "started",
      };
      await db
        .batch()
        .set(db.doc(`participants/${car.id}`), car)
        .set(db.doc(`trips/${car.id}`), tripOf(car))
        .commit();
      const replayed = carelessDrive(course, seed, 480);
      const runs = [];
      for (const batch of jumbled(replayed.points, dice)) {
        await upload(car, batch, { db });
        if (runs.length === 0 || dice.chance(0.7)) runs.push(scoreTrip(db, car.id));
        if (runs.length === 1 || dice.chance(0.6)) await Promise.all(runs);
      }
      await Promise.all([...runs, scoreTrip(db, car.id)]);

      const { docs } = await db.collection(`trips/${car.id}/penalties`).get();
      expect(parsePenalties(docs.map((penalty) => penalty.data()))).toMatchObject(
        replayed.offences,
      );
      expect((await db.doc(`leaderboard/${car.id}`).get()).get("kmDone")).toBe(
        reportOf(replayed).progressKm,
      );
    }),
    { seed: 3, numRuns: 10, endOnFailure: true },
  );
});

test.each([1, 2, 3])(
  "the real triggers agree with a replay on jumbled schedule %i",
  async (seed) => {
    const { car, ...replayed } = await started(seed === 1 ? 2100 : 480, seed);
    const batches = jumbled(replayed.points, seededDice(seed));
    for (const pair of inBatches(batches, () => 2))
      await Promise.all(pair.map((batch) => upload(car, batch)));
    await scored(car);
    expect(replayed.offences.length).toBeGreaterThan(0);
    expect(await penaltiesOf(car)).toMatchObject(replayed.offences);
    await expect.poll(rowOf(car)).toMatchObject({
      kmDone: reportOf(replayed).progressKm,
      penaltyPoints: sumOf(replayed.offences, ({ points }) => points),
    });
  },
);

test("a backlog that arrives after the finish still counts, as the whole route", async () => {
  const { event, car, points } = await started(Infinity);
  await writeTrip(car, { state: "finished", finishedAt: T0 + 7_200_000 });
  await expect
    .poll(rowOf(car))
    .toMatchObject({ status: "finished", kmDone: 0, missedCheckpoints: 4, elapsedS: 7200 });
  for (const batch of inBatches(points.slice(0, -12))) await upload(car, batch);
  await expect
    .poll(rowOf(car))
    .toMatchObject({ kmDone: event.route.kmMark.at(-1), missedCheckpoints: 0 });
});

test("an old phone's points after a takeover are unscored, even if they came first", async () => {
  const { car, points, offences } = await started();
  for (const batch of inBatches(points)) await upload(car, batch);
  await expect.poll(() => penaltiesOf(car)).toMatchObject(offences);
  await writeTrip(car, {
    stints: [
      { recorderId: "phone", from: T0 },
      { recorderId: "new", from: offences.at(-1).at },
    ],
  });
  await expect.poll(() => penaltiesOf(car)).toMatchObject(offences.slice(0, -1));
});

test("rescoring keeps the organiser's penalties, and a void covers its run however that changes", async () => {
  const { car, points, offences } = await started();
  const longest = offences.toSorted((a, b) => b.durationS - a.durationS)[0];
  const isLate = ({ ts }) => ts === longest.at;
  for (const batch of inBatches(points.filter((point) => !isLate(point)))) await upload(car, batch);
  await scored(car);
  const voided = (await penaltiesOf(car)).find(({ at }) => at > longest.at);
  await doc(`trips/${car.id}/penalties/${voided.id}`).update({ voidReason: "Sign was covered" });
  await doc(`trips/${car.id}/penalties/added`).set({
    id: "added",
    tripId: car.id,
    at: new Date(T0),
    points: 50,
    reason: "Towed",
  });
  const before = await penaltiesOf(car);

  await upload(car, points.filter(isLate));
  await rescoreTrip(server().db, car.id);
  expect(await penaltiesOf(car)).toEqual(before);
  await expect.poll(rowOf(car)).toMatchObject({
    penaltyPoints: 50 + sumOf(offences, ({ points }) => points) - longest.points,
  });
});

test("scoring ends when the trip's participant has been deleted", async () => {
  const { car, points } = await started(20);
  await doc(`participants/${car.id}`).delete();
  await expect.poll(rowOf(car)).toBeUndefined();
  await upload(car, points);
  await scoreTrip(server().db, car.id);
  expect(await rowOf(car)()).toBeUndefined();
});

test("a malformed zone, point, marker or participant is logged by id and field, and stops nothing", async () => {
  const event = await freshEvent();
  const [car] = event.cars;
  const { points, offences } = carelessDrive(await courseOf(event), 1, 300);
  await doc(`speedZones/${event.id}`).set({
    eventId: event.id,
    limitKmh: "fifty",
    polygon: Array(3).fill({ lat: 0, lng: 0 }),
  });
  await doc(`participants/${event.id}`).set({
    ...event.entrants[0],
    eventId: event.id,
    userId: "u",
    status: "registered",
    carNumber: "seven",
  });
  await writeTrip(car);
  await doc(`trips/${car.id}/trackPoints/bad`).set({ ts: new Date(T0), lat: "north" });
  await doc(`trips/${car.id}/batches/bad`).set({ recorderId: "phone", times: ["soon"] });
  for (const batch of inBatches(points)) await upload(car, batch);
  await scored(car);
  await upload(car, points.slice(0, 1));
  await scored(car);

  expect(await penaltiesOf(car)).toMatchObject(offences);
  for (const [path, field] of [
    [`speedZones/${event.id}`, "limitKmh"],
    [`participants/${event.id}`, "carNumber"],
    ["trackPoints/bad", "lat"],
    ["batches/bad", "times"],
  ]) {
    await expect
      .poll(() =>
        readFileSync(process.env.LONGWATT_EMULATOR_LOG, "utf8").match(
          `${path}: field \\W+${field}`,
        ),
      )
      .toBeTruthy();
  }
});
