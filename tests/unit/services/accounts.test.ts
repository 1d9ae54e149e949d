import { describe, expect, test } from "vitest";

import { trackPointSchema } from "../../../src/domain/records/trip";
import { pointCounts } from "../../../src/domain/trip/stints";
import { settle, testPhone } from "../../support/phone";

const everythingOn = ({ disk }) => JSON.stringify(Object.values(disk).map((shelf) => [...shelf]));

test("a lost login stops neither tracking nor the queue, and is asked for when stopped", async () => {
  const phone = await testPhone().start();
  phone.login.setState(null, true);
  await phone.go(90, 30);
  expect([phone.sync.pendingPoints, phone.sounded("login")]).toEqual([30, []]);
  await phone.go(0, 20);
  expect(phone.sounded("login")).toHaveLength(1);
  await phone.signIn();
  expect(phone.server.points()).toEqual(phone.points());
  expect(phone.log.unsynced).toEqual([]);
});

test("signing out waits for the trip and the queue, then wipes the phone", async () => {
  const phone = await testPhone().start();
  const signOut = async () => (await phone.runtime.session.signOut(), phone.gate.name);
  await phone.go(90, 60);
  expect(await signOut()).toBe("open");
  await phone.set({ signal: false });
  phone.rally.marshal.retire();
  expect(await signOut()).toBe("open");
  await phone.set({ signal: true });
  expect(await signOut()).toBe("signedOut");
  await phone.wait(30);
  expect(everythingOn(phone)).not.toMatch(/ada|47\./);
  expect(phone.server.openFeeds()).toEqual([]);
});

test("another account neither sees nor uploads the first one's records, which wait for it", async () => {
  const phone = await testPhone().start();
  phone.login.setState(null, true);
  await phone.go(90, 30);
  phone.charge("a");
  phone.rally.marshal.retire();
  phone.runtime.session.switchAccount();

  await phone.signIn("bob");
  await phone.wait(30);
  expect(phone.log).toMatchObject({ trip: null, charges: [], unsynced: [] });
  expect([phone.server.points(), phone.server.list("charges")]).toEqual([[], []]);
  await phone.runtime.session.signOut();

  await phone.signIn("ada");
  expect([phone.server.points().length, phone.server.list("charges").length]).toEqual([30, 1]);
});

test("a second phone restores the trip and takes over; the first stops and uploads what it holds", async () => {
  const old = await testPhone().start();
  await old.go(72, 221);
  old.charge("a");
  await settle();
  await old.set({ signal: false });

  const fresh = testPhone(old.server);
  await fresh.set({ now: old.now });
  await fresh.signIn();
  expect(fresh.log).toMatchObject({
    phase: "elsewhere",
    charges: [{ id: "a" }],
    stages: [{ checkpointId: "first" }],
  });
  expect(fresh.handset.getState().locating).toBe(false);
  await fresh.rally.marshal.takeOver();
  fresh.km = old.km;
  await Promise.all([old.go(72, 180), fresh.go(72, 180)]);
  expect(fresh.drive.reading).toMatchObject({
    distanceM: expect.closeTo(old.drive.reading.distanceM, -1),
    km: old.drive.reading.km,
  });

  await old.set({ signal: true });
  expect([
    old.log.phase,
    old.handset.getState().locating,
    old.sync.pendingPoints,
    old.log.unsynced,
  ]).toEqual(["elsewhere", false, 0, []]);
  fresh.rally.marshal.retire();
  await settle();
  const counted = old.server
    .list("trackPoints")
    .map((point) => trackPointSchema.parse(point))
    .filter((point) => pointCounts(old.server.trip(), point));
  expect(counted.map(({ ts }) => ts).sort()).toEqual(fresh.points().map(({ ts }) => ts));
  expect(counted.length).toBeLessThan(old.server.points().length);
});

describe("a spare phone that signed in before the start", () => {
  async function twoPhones(seconds) {
    const main = testPhone();
    const spare = await testPhone(main.server).signIn();
    await main.start();
    await main.go(72, seconds);
    await main.set({ signal: false });
    await spare.set({ now: main.now });
    spare.km = main.km;
    main.server.emit("trip", main.server.trip());
    return [main, spare];
  }

  test("takes over without signal from the totals that it last heard", async () => {
    const [main, spare] = await twoPhones(191);
    await spare.set({ signal: false });
    await spare.rally.marshal.takeOver();
    await spare.go(72, 51);
    expect(spare.drive.reading.distanceM).toBeCloseTo(
      main.server.trip().distanceKm * 1000 + 1000,
      -1,
    );
    expect(spare.log.gaps).toEqual([]);
  });

  test("gets the earlier track, and the reading that the old phone took at a checkpoint both passed", async () => {
    const [main, spare] = await twoPhones(181);
    await spare.rally.marshal.takeOver();
    await Promise.all([main.go(72, 30), spare.go(72, 30)]);
    expect(spare.rally.history.totalsAt(main.log.trip.startedAt + 101_000).distanceM).toBeCloseTo(
      2000,
      -1,
    );
    main.rally.logbook.saveStage(main.log.stages[0].id, { batteryPct: "64", energyKwh: "" });
    await main.set({ signal: true });
    await spare.restart();
    expect([main.log.unsynced, spare.log.stages]).toMatchObject([[], [{ batteryPct: 64 }]]);
  });
});

test("if the login is deleted before the phone hears that its request arrived, it can still be wiped", async () => {
  const phone = await testPhone().start();
  phone.server.network = async (commit) => commit() && "unanswered";
  phone.rally.marshal.requestDeletion();
  phone.login.setState(null, true);
  phone.runtime.session.switchAccount();
  await settle();
  expect(everythingOn(phone)).not.toMatch(/ada|47\./);
});

test("a deletion request waits offline, and the phone is wiped only once the server has it", async () => {
  const phone = await testPhone().start();
  await phone.set({ signal: false });
  await phone.go(90, 60);
  phone.rally.marshal.requestDeletion();
  await phone.restart();
  expect([phone.log.deletion, phone.handset.getState().locating, phone.points().length]).toEqual([
    "queued",
    false,
    60,
  ]);

  await phone.set({ signal: true });
  expect(phone.server.documents.get("deletionRequests/ada")).toMatchObject({ state: "pending" });
  expect([phone.server.points(), phone.gate.name, phone.login.getState()]).toEqual([
    [],
    "signedOut",
    null,
  ]);
  expect(everythingOn(phone)).not.toMatch(/ada|47\./);
});
