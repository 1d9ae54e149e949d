import { expect, test } from "vitest";

import { testPhone } from "../../support/phone";

async function underWay() {
  const phone = await testPhone().start();
  await phone.go(30, 30);
  return phone;
}

test.each([
  ["blocked", "permission"],
  ["approximate", "permission"],
  ["servicesOff", "locationOff"],
])("location %s gives a lasting warning, and a gap however short", async (access, cause) => {
  const phone = await underWay();
  const startAt = phone.now;
  await phone.set({ access });
  await phone.go(30, 8);
  expect(phone.handset.getState().tray).toMatchObject([
    { kind: "warning", title: "Your trip is not being recorded" },
  ]);
  expect(phone.drive.openGap).toEqual({ startAt, cause });
  await phone.restart();
  await phone.set({ access: "granted" });
  await phone.go(30, 3);
  expect(phone.tray()).toEqual([]);
  expect(phone.log.gaps).toMatchObject([{ startAt, endAt: startAt + 9000, cause }]);
});

test.each([
  [59, []],
  [61, [{ cause: "noFix" }]],
])("%i s of unusable fixes", async (seconds, gaps) => {
  const phone = await underWay();
  for (let n = 0; n < seconds; n++)
    await phone.second({ lat: 47, lng: 8, speedKmh: 0, accuracyM: 300 });
  expect(phone.sounded("tracking")).toEqual(gaps.map(() => "No usable position"));
  await phone.go(30, 2);
  expect(phone.log.gaps).toMatchObject(gaps);
});

test("a killed app is announced by the notification scheduled beforehand, and leaves a gap", async () => {
  const phone = await underWay();
  phone.kill();
  await phone.wait(280);
  expect(phone.tray()).toEqual([]);
  await phone.wait(20);
  expect(phone.sounded("watchdog")).toEqual(["No position for 5 minutes"]);
  await phone.restart();
  await phone.go(30, 1);
  expect(phone.tray()).toEqual([]);
  expect(phone.log.gaps).toMatchObject([{ cause: "appStopped" }]);
});

test("a parked car raises no alarm while fixes arrive", async () => {
  const phone = await underWay();
  await phone.go(0, 1200);
  expect([phone.handset.getState().sounded, phone.log.gaps]).toEqual([[], []]);
});

test("unplugging warns once", async () => {
  const phone = await underWay();
  await phone.set({ charging: false });
  await phone.go(30, 30);
  expect(phone.sounded("power")).toEqual(["Phone is not charging"]);
});
