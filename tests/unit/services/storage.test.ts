import { describe, expect, test } from "vitest";

import { fakeServer } from "../../support/fake-server";
import { TEN_KM, testPhone } from "../../support/phone";
import formatOne from "./fixtures/format-1.json";

const diskOf = (shelves) =>
  Object.fromEntries(
    Object.entries(shelves).map(([name, values]) => [name, new Map(Object.entries(values))]),
  );

/** A phone in mid-trip and without signal, as format 1 stored it. The fixture never changes. */
async function reopened(spoil = () => undefined) {
  const phone = testPhone(fakeServer(TEN_KM), diskOf(formatOne.disk));
  spoil(phone.disk);
  phone.km = formatOne.km;
  await phone.set({ now: formatOne.now, signal: false });
  await phone.restart();
  phone.rally?.standingsFeed.loadSaved();
  return phone;
}

test("format 1 opens whole and goes on recording", async () => {
  const phone = await reopened();
  expect(phone.log).toMatchObject(formatOne.log);
  expect(phone.drive.reading).toEqual(formatOne.reading);
  expect(phone.points()).toEqual(formatOne.points);
  expect(phone.rally.standings.getState()).toMatchObject({
    ownRow: { rank: 3 },
    board: { rows: [{ rank: 3 }] },
  });
  expect(phone.runtime.settings.getState()).toEqual({ appearance: "light", spokenAlerts: false });
  await phone.go(90, 10);
  expect(phone.points()).toHaveLength(formatOne.points.length + 10);
  expect(phone.sync.pendingPoints).toBe(formatOne.pendingPoints + 10);
  expect(phone.runtime.phone.getState().damaged).toBe(false);
});

test("a newer format is refused untouched", async () => {
  const phone = await reopened((disk) => disk.records.set("format", "2"));
  await phone.set({ locating: true });
  await phone.go(90, 5);
  expect(phone.gate.name).toBe("newerFormat");
  expect(phone.disk).toEqual(
    diskOf({ ...formatOne.disk, records: { ...formatOne.disk.records, format: "2" } }),
  );
});

describe("one unreadable value is reported, and recording goes on", () => {
  const keys = Object.entries(formatOne.disk).flatMap(([shelf, values]) =>
    Object.keys(values).flatMap((key) =>
      shelf === "recorder" && key in formatOne.disk.records ? [] : [[shelf, key]],
    ),
  );

  test.each(keys)("%s %s", async (shelf, key) => {
    const phone = await reopened((disk) => disk[shelf].set(key, '{"cut off'));
    await phone.go(90, 30);
    const points = phone.points();
    expect(points.at(-1).ts).toBe(phone.now);
    expect(points.at(-1).distanceM).toBeCloseTo(formatOne.reading.distanceM + 750, -2);
    expect(points.length).toBeGreaterThanOrEqual(formatOne.points.length + 5);
    const { stages, charges, breaks } = phone.log;
    expect(stages.length + charges.length + breaks.length).toBe(
      /course|saved\/(stage|charge|break)/.test(key) ? 3 : 4,
    );
    expect(phone.runtime.phone.getState().damaged).toBe(true);
  });
});

test("a full disk is reported; recording and uploads go on, and all is saved once there is room", async () => {
  const phone = await testPhone().start();
  phone.beforeWrite = () => {
    throw new Error("No space left");
  };
  await phone.go(90, 120);
  expect(phone.charge("a")).toBeNull();
  await phone.wait(1);
  expect(phone.sounded("storage")).toEqual(["Phone storage is full"]);
  expect(phone.sounded("speed")).toContain("Approaching 50 km/h zone limit");
  expect(phone.server.points()).toHaveLength(120);

  phone.beforeWrite = () => undefined;
  await phone.wait(1);
  expect(phone.tray()).not.toContain("storage");
  await phone.restart();
  expect([phone.points().length, phone.log.charges.length]).toEqual([120, 1]);
});
