import { expect, onTestFinished, test } from "vitest";

import { TEST_PASSWORD } from "../../dev/demo/logins";
import { headlessPhone } from "../../dev/phone/headless";
import { generateDrive } from "../../dev/synthetic/drive";
import { verticesOf } from "../../src/domain/course/route";
import { checkpoint, courseThrough, drive, T0, zone } from "../support/roads";
import { doc, freshEvent, ports, read, server } from "../support/server";

async function phoneOf(email, now) {
  const phone = await headlessPhone(ports(), email, { now });
  onTestFinished(phone.kill);
  phone.rally.marshal.completeChecklist();
  phone.rally.marshal.start();
  return phone;
}

test("an event written by hand, with only the basic fields, works", async () => {
  const course = courseThrough([
    [0, 0],
    [0, 1000],
  ]);
  const eventId = "by-hand";
  const { uid } = await server().auth.createUser({
    email: "hand@longwatt.test",
    password: TEST_PASSWORD,
  });
  await Promise.all([
    doc(`events/${eventId}`).set({
      name: "By hand",
      startAt: new Date(T0),
      startWindowMin: 5,
      finishLat: course.route.lat.at(-1),
      finishLng: 8,
      routeLengthKm: 1,
    }),
    ...verticesOf(course.route).map((vertex, seq) =>
      server()
        .db.collection("routePoints")
        .add({ ...vertex, seq, eventId }),
    ),
    doc("checkpoints/hand").set({ ...checkpoint("hand", 500), eventId }),
    doc("speedZones/hand").set({ ...zone("hand", 50, 0, 300), eventId }),
  ]);
  await doc("participants/hand").set({
    userId: uid,
    eventId,
    displayName: "Hand",
    carNumber: 1,
    vehicleModel: "Any",
    status: "registered",
  });
  await expect.poll(() => read("leaderboard/hand")).toBeTruthy();

  const phone = await phoneOf("hand@longwatt.test", T0);
  await phone.drive(drive(course, [[60, 58]]));
  phone.rally.marshal.finish();
  await expect
    .poll(() => phone.rally.standings.getState().ownRow)
    .toMatchObject({
      rank: 1,
      status: "finished",
      kmDone: 1,
      penaltyPoints: 2,
      missedCheckpoints: 0,
    });
});

test("a second phone takes over, the first hears of it, and the track is whole", async () => {
  const {
    cars: [car],
    startAt,
  } = await freshEvent();
  const first = await phoneOf(car.email, startAt);
  const fixes = [
    ...generateDrive(first.rally.event.getState().roadbook.course, { seed: 1, startAt }),
  ];
  await first.drive(fixes.slice(0, 600));

  const second = await phoneOf(car.email, fixes[600].ts);
  expect(second.rally.log.getState()).toMatchObject({
    phase: "elsewhere",
    stages: first.rally.log.getState().stages,
  });
  await second.rally.marshal.takeOver();
  await second.drive(fixes.slice(600, 800));
  await expect.poll(() => first.handset.getState().locating).toBe(false);
  second.rally.marshal.retire();

  const { km, distanceM } = second.rally.drive.getState().reading;
  expect(distanceM / 1000).toBeCloseTo(km, 1);
  await expect
    .poll(() => read(`leaderboard/${car.id}`))
    .toMatchObject({ status: "dnf", kmDone: expect.closeTo(km, 2) });
  await second.rally.history.complete();
  expect([...second.rally.history.points()]).toEqual(
    expect.arrayContaining([...first.rally.history.points()]),
  );
});
