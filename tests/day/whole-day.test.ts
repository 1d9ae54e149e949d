import { expect, test } from "vitest";

import { headlessPhone } from "../../dev/phone/headless";
import { generateCourse, planOf, REFERENCE_EVENT } from "../../dev/synthetic/course";
import { generateDay } from "../../dev/synthetic/drive";
import { replay } from "../../organiser/replay/replay";
import { HOUR, sumOf } from "../../src/domain/units";
import { T0 } from "../support/roads";
import { freshEvent, list, ports, read, serverPoints } from "../support/server";
import { courseOf, penaltiesOf } from "../support/uploads";

test("24 hours, 6 of them without signal, and ten restarts end with phone and server agreed", async () => {
  const event = await freshEvent({
    ...planOf(generateCourse(REFERENCE_EVENT, 1), "whole-day", 1),
    startAt: T0,
  });
  const [car] = event.cars;
  const course = await courseOf(event);
  const fixes = generateDay(course, 1, T0);
  const hasSignal = (ts) => ts < T0 + 9 * HOUR || ts >= T0 + 15 * HOUR;

  let phone = await headlessPhone(ports(), car.email, { now: T0 });
  phone.rally.marshal.completeChecklist();
  phone.rally.marshal.start();
  for (const [n, fix] of fixes.entries()) {
    if (n % 8000 === 7999) {
      await phone.kill();
      phone = await headlessPhone(ports(), car.email, phone.handset.getState(), phone.disk);
    }
    phone.handset.setState({ signal: hasSignal(fix.ts) });
    await phone.drive([fix]);
  }
  phone.rally.marshal.finish();
  await phone.rally.outbox.pump();

  const clean = replay(course, fixes);
  expect(fixes.at(-1).ts - T0).toBeGreaterThanOrEqual(24 * HOUR);
  expect([...phone.rally.history.points()]).toEqual(clean.points);
  expect(await serverPoints(car.id)).toEqual(clean.points);
  await expect
    .poll(() => read(`leaderboard/${car.id}`), { timeout: 900_000, interval: 1000 })
    .toMatchObject({
      status: "finished",
      kmDone: course.route.kmMark.at(-1),
      missedCheckpoints: 0,
      penaltyPoints: sumOf(clean.offences, ({ points }) => points),
    });
  expect(await penaltiesOf(car)).toMatchObject(clean.offences);
  expect(await list(`trips/${car.id}/stages`)).toHaveLength(12);
  expect(await read(`trips/${car.id}`)).toMatchObject({
    distanceKm: clean.drive.latest.distanceM / 1000,
  });
  await phone.kill();
});
