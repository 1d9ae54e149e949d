import { describe, expect, test } from "vitest";

import { averageWithout } from "../../../src/domain/log/breaks";
import { untyped } from "../../../src/domain/log/typed";
import { settle, TEN_KM, testPhone } from "../../support/phone";
import { at, T0, zone } from "../../support/roads";

describe("starting", () => {
  test.each([
    [-1, "notStarted"],
    [0, "recording"],
    [1_800_000, "recording"],
    [1_800_001, "notStarted"],
  ])("%i ms after startAt, without signal, leaves the trip %s", async (ms, phase) => {
    const phone = await testPhone().signIn();
    await phone.set({ now: T0 + ms, signal: false });
    await phone.start();
    expect(phone.log.phase).toBe(phase);
    expect(phone.handset.getState().locating).toBe(phase === "recording");
  });

  test("needs the checklist", async () => {
    const phone = await testPhone().signIn();
    phone.rally.marshal.start();
    expect(phone.log.trip).toBeNull();
  });

  test("before it, a stray fix is not stored and switches location off", async () => {
    const phone = await testPhone().signIn();
    await phone.set({ locating: true });
    await phone.go(50, 3);
    expect(phone.handset.getState().locating).toBe(false);
    expect([phone.drive.reading, phone.sync.pendingPoints]).toEqual([null, 0]);
  });
});

test.each([
  [149, "finished"],
  [151, "recording"],
])("Finish %i m from the line leaves the trip %s", async (metres, phase) => {
  const phone = await testPhone().start();
  await phone.second({ ...at(0, 10_000 - metres), speedKmh: 0, accuracyM: 5 });
  phone.rally.marshal.finish();
  expect(phone.log.phase).toBe(phase);
});

test("retiring and a dnf each stop tracking, and reinstating resumes it", async () => {
  const phone = await testPhone().start();
  const tell = (change) =>
    phone.server.emit("participant", {
      ...phone.server.participantOf("ada"),
      retiredAt: phone.log.trip.retiredAt,
      ...change,
    });
  const state = () => [phone.log.phase, phone.handset.getState().locating];
  await phone.go(40, 10);
  phone.rally.marshal.retire();
  await phone.restart();
  expect(state()).toEqual(["out", false]);
  tell({ status: "started" });
  expect(state()).toEqual(["recording", true]);
  tell({ status: "dnf" });
  expect(phone.sounded("withdrawn")).toHaveLength(1);
  await phone.restart();
  expect(state()).toEqual(["out", false]);
});

test("a restart with no signal or login keeps the totals, the alert's cooldown and the queue", async () => {
  const phone = await testPhone().start();
  await phone.set({ signal: false });
  await phone.go(36, 110);
  await phone.go(46, 10);
  const before = [phone.drive.reading, phone.sync.pendingPoints];
  phone.login.setState(null, true);
  await phone.restart();
  await phone.wait(1);
  expect([phone.drive.reading, phone.sync.pendingPoints]).toEqual(before);
  await phone.go(46, 49);
  expect(phone.sounded("speed")).toHaveLength(1);
  await phone.go(46, 1);
  expect(phone.sounded("speed")).toHaveLength(2);
});

test("coming to the foreground starts location updates again", async () => {
  const phone = await testPhone().start();
  await phone.set({ foreground: false, locating: false });
  await phone.set({ foreground: true });
  expect(phone.handset.getState().locating).toBe(true);
});

test("a postponement arrives at once, and a new course only whole", async () => {
  const phone = await testPhone().signIn();
  const { server } = phone;
  const held = () => phone.rally.event.getState();
  server.event = { ...server.event, startAt: T0 + 1000, routeLengthKm: 11, courseVersion: 2 };
  server.course = { ...TEN_KM, speedZones: [zone("new", 30, 0, 500)] };
  server.emit("event", server.event);
  expect([held().event.startAt, held().event.routeLengthKm, held().roadbook.course]).toEqual([
    T0 + 1000,
    TEN_KM.route.kmMark.at(-1),
    TEN_KM,
  ]);
  await settle();
  await phone.set({ signal: false });
  await phone.restart();
  expect([held().event, held().roadbook.course]).toEqual([server.event, server.course]);
});

describe("breaks", () => {
  const average = (phone) =>
    averageWithout(phone.log.breaks, phone.rally.history.totalsAt)(phone.drive.reading);

  test("the average leaves out the time and distance in a break entered later", async () => {
    const phone = await testPhone().start();
    await phone.go(40, 60);
    await phone.go(10, 120);
    await phone.go(40, 60);
    expect(average(phone)).toBeCloseTo(25, 0);
    phone.rally.logbook.saveBreak("b", {
      startAt: untyped(T0 + 60_000),
      endAt: untyped(T0 + 180_000),
    });
    expect(average(phone)).toBeCloseTo(40, 0);
    phone.rally.logbook.remove({ kind: "break", id: "b" });
    expect(average(phone)).toBeCloseTo(25, 0);
  });

  test("a timer survives a restart, and ends at the departure after 30 s above 15 km/h", async () => {
    const phone = await testPhone().start();
    phone.rally.logbook.saveBreak("b", { startAt: untyped(phone.now), endAt: null });
    await phone.go(15, 60);
    await phone.go(20, 25);
    await phone.go(0, 60);
    await phone.restart();
    const leftAt = phone.now + 1000;
    await phone.go(20, 30);
    expect(phone.log.breaks).toMatchObject([{ endAt: null }]);
    await phone.go(20, 1);
    expect(phone.log.breaks).toMatchObject([{ endAt: leftAt }]);
  });
});

describe("the checkpoint prompt", () => {
  const asking = (phone) =>
    phone.log.stages.find(({ id }) => id === phone.drive.promptStageId)?.checkpointId;
  async function arrived() {
    const phone = await testPhone().start();
    await phone.go(36, 391);
    return phone;
  }

  test("opens silently while moving, and snoozes itself after 15 s untouched", async () => {
    const phone = await arrived();
    expect(phone.log.stages).toMatchObject([{ arrivedAt: phone.now, batteryPct: null }]);
    await phone.go(36, 10);
    phone.rally.prompter.touch({ batteryPct: "7", energyKwh: "" });
    await phone.go(36, 14);
    expect(asking(phone)).toBe("first");
    await phone.go(36, 1);
    expect(asking(phone)).toBeUndefined();
    expect(phone.handset.getState().sounded).toEqual([]);
  });

  test("Later holds through the present stop and a restart, and ends at the next stop", async () => {
    const phone = await arrived();
    await phone.go(0, 30);
    phone.rally.prompter.snooze();
    await phone.restart();
    await phone.go(0, 60);
    await phone.go(20, 10);
    await phone.go(3, 5);
    expect(asking(phone)).toBeUndefined();
    await phone.go(3, 1);
    expect(asking(phone)).toBe("first");
  });

  test("Later ends after 5 minutes", async () => {
    const phone = await arrived();
    phone.rally.prompter.snooze();
    await phone.go(5, 299);
    expect(asking(phone)).toBeUndefined();
    await phone.go(5, 1);
    expect(asking(phone)).toBe("first");
  });

  test("in the background, prompts queue oldest first and notify once the car has stopped", async () => {
    const phone = await arrived();
    await phone.set({ foreground: false });
    await phone.go(36, 150);
    expect(phone.sounded("checkpoint")).toEqual([]);
    await phone.go(0, 60);
    expect(phone.sounded("checkpoint")).toEqual(["Checkpoint recorded"]);
    expect(asking(phone)).toBe("first");
    const [{ id, arrivedAt }] = phone.log.stages;
    phone.rally.logbook.saveStage(id, { batteryPct: " 72 ", energyKwh: "" });
    expect(phone.log.stages[0]).toMatchObject({ arrivedAt, batteryPct: 72 });
    expect(asking(phone)).toBe("second");
  });

  test("at the finish, saved stages lock and a missing one can still be entered", async () => {
    const phone = await arrived();
    const save = (n) =>
      phone.rally.logbook.saveStage(phone.log.stages[n].id, { batteryPct: "50", energyKwh: "" });
    expect([save(0), save(0)]).toEqual([null, null]);
    await phone.go(120, 185);
    phone.rally.marshal.finish();
    expect([save(0), save(1)]).toEqual([{ batteryPct: { kind: "locked" } }, null]);
  });
});
