import { expect, test } from "vitest";

import { seededDice } from "../../dev/synthetic/dice";
import { readCars } from "../../organiser/server/cars";
import { T0 } from "../support/roads";
import { doc, freshEvent, read, server } from "../support/server";
import { carelessDrive, courseOf, upload, writeTrip } from "../support/uploads";

const rowsOf = async (event) =>
  (await readCars(server().db, event.id)).map(({ row }) => row).sort((a, b) => a.rank - b.rank);
const order = (event) =>
  expect.poll(async () =>
    (await rowsOf(event)).map(({ rank, carNumber }) => `${rank}:${carNumber}`).join(" "),
  );

test("rows and ranks follow every cause, and another event is left alone", async () => {
  const [event, other] = await Promise.all([freshEvent({ cars: 3 }), freshEvent({ cars: 2 })]);
  const [seven, twelve, three] = event.cars;
  await order(event).toBe("1:3 2:7 3:12");
  await order(other).toBe("1:7 2:12");
  const untouched = await rowsOf(other);

  await Promise.all([writeTrip(seven), writeTrip(twelve)]);
  await order(event).toBe("1:7 2:12 3:3");
  const lastWritten = async () => (await doc(`leaderboard/${three.id}`).get()).updateTime;
  const before = await lastWritten();
  const penalty = doc(`trips/${seven.id}/penalties/p`);
  await penalty.set({ points: 2 });
  await order(event).toBe("1:12 2:7 3:3");
  await penalty.update({ points: 5 });
  await expect.poll(() => read(`leaderboard/${seven.id}`)).toMatchObject({ penaltyPoints: 5 });
  await penalty.delete();
  await order(event).toBe("1:7 2:12 3:3");
  expect(await lastWritten()).toEqual(before);

  await doc(`leaderboard/${twelve.id}`).update({ kmDone: 30 });
  await doc(`participants/${twelve.id}`).update({ displayName: "Renamed" });
  await expect
    .poll(() => read(`leaderboard/${twelve.id}`))
    .toMatchObject({ rank: 1, kmDone: 30, displayName: "Renamed" });
  await upload(twelve, carelessDrive(await courseOf(event), 1, 2).points);
  await order(event).toBe("1:7 2:12 3:3");

  await doc(`participants/${seven.id}`).delete();
  await order(event).toBe("1:12 2:3");
  expect(await read(`drivers/${seven.userId}/entries/${event.id}`)).toBeUndefined();
  expect(await rowsOf(other)).toEqual(untouched);
});

test("the status follows the trip, a retirement acts once, and no upload undoes a dnf", async () => {
  const [car] = (await freshEvent()).cars;
  const participant = doc(`participants/${car.id}`);
  const status = () =>
    expect.poll(async () =>
      [
        (await participant.get()).get("status"),
        (await read(`leaderboard/${car.id}`)).status,
      ].join(),
    );
  await writeTrip(car);
  await status().toBe("started,started");
  await writeTrip(car, { retiredAt: T0 + 1 });
  await status().toBe("dnf,dnf");
  await participant.update({ status: "started" });
  await status().toBe("started,started");

  await participant.update({ status: "dnf" });
  await writeTrip(car, { retiredAt: T0 + 1, state: "finished", finishedAt: T0 + 9000 });
  await expect.poll(() => read(`leaderboard/${car.id}`)).toMatchObject({ elapsedS: 9 });
  await status().toBe("dnf,dnf");
});

test("ranks settle to 1..120 when 120 cars upload at once", async () => {
  const event = await freshEvent({ cars: 120 });
  const dice = seededDice(1);
  const { points } = carelessDrive(await courseOf(event), 1, 70);
  await Promise.all(event.cars.map((car) => writeTrip(car)));
  await Promise.all(
    event.cars.map((car) => upload(car, points.slice(0, dice.between(2, points.length)))),
  );

  await expect
    .poll(
      async () => {
        const rows = await rowsOf(event);
        const inOrder = rows.every(
          (row, n) =>
            row.kmDone > 0 &&
            Math.round(row.kmDone * 10) <= Math.round((rows[n - 1] ?? row).kmDone * 10),
        );
        return inOrder && rows.map(({ rank }) => rank);
      },
      { interval: 1000, timeout: 120_000 },
    )
    .toEqual(event.cars.map((_, n) => n + 1));
});
