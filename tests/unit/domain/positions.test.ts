import { describe, expect, test } from "vitest";

import { seededDice } from "../../../dev/synthetic/dice";
import { replay } from "../../../organiser/replay/replay";
import { shifted } from "../../../src/domain/geometry";
import { drive, jittered, report, seconds, straightRoad, T0, zone } from "../../support/roads";

const road = straightRoad();
/** 15 km in ten minutes. */
const cruise = () => drive(road, [[90, 601]]);
const storedTimes = (fixes) => replay(road, fixes).points.map(({ ts }) => seconds(ts));
const moved = (fix, eastM) => ({ ...fix, ...shifted(fix, eastM, 0) });
const expectWithin = (actual, expected, share) =>
  expect(Math.abs(actual / expected - 1)).toBeLessThan(share);

describe("what is stored", () => {
  test("a point every 5 s when slow", () => {
    expect(storedTimes(drive(road, [[5, 16]]))).toEqual([0, 5, 10, 15]);
  });

  test("a point every 20 m when fast", () => {
    expect(storedTimes(drive(road, [[40, 7]]))).toEqual([0, 2, 4, 6]);
  });

  test.each([
    [50, 3],
    [50.01, 0],
    [0, 0],
    [-1, 0],
  ])("an accuracy of %f m keeps %i of 3", (accuracyM, count) => {
    expect(storedTimes(drive(road, [[90, 3]]).map((fix) => ({ ...fix, accuracyM })))).toHaveLength(
      count,
    );
  });

  test("the last fix before a gap", () => {
    expect(storedTimes(drive(road, [[5, 41]]).filter((_, n) => n <= 3 || n === 40))).toEqual([
      0, 3, 40,
    ]);
  });

  test("that a fix was mocked", () => {
    expect(replay(road, [{ ...cruise()[0], mocked: true }]).points).toMatchObject([
      { mocked: true },
    ]);
  });
});

describe.each([0, null, -1, 1.5])("parked for 40 minutes with a speed of %s", (speedKmh) => {
  const parked = (seed, metres) =>
    jittered(drive(road, [[0, 2400]]), seededDice(seed), metres).map((fix) => ({
      ...fix,
      speedKmh,
    }));

  test.each([1, 3, 5])("%i m of jitter adds under 50 m", (metres) => {
    for (let seed = 0; seed < 5; seed++)
      expect(report(road, parked(seed, metres)).distanceKm).toBeLessThan(0.05);
  });

  test.each([1, 4, 15, 90])("bouncing 2.5 km away for %i s at a time adds under 50 m", (stay) => {
    const fixes = parked(1, 3).map((fix, n) => (n % 200 >= 200 - stay ? moved(fix, 2500) : fix));
    expect(report(road, fixes).distanceKm).toBeLessThan(0.05);
    expect(
      report(
        road,
        fixes.filter((_, n) => n % 5 === 4),
      ).distanceKm,
    ).toBeLessThan(0.05);
  });
});

describe("distance stays within 1%", () => {
  test.each([
    ["one fix 70 km away", (fix, n) => (n === 300 ? moved(fix, 70_000) : fix)],
    ["four fixes with latitude 0", (fix, n) => (n >= 300 && n < 304 ? { ...fix, lat: 0 } : fix)],
    ["a wrong very first fix", (fix, n) => (n === 0 ? moved(fix, 70_000) : fix)],
    ["a first fix 400 m out", (fix, n) => (n === 0 ? moved(fix, 400) : fix)],
    ["a jump after which the drive carries on", (fix, n) => (n >= 300 ? moved(fix, 2000) : fix)],
  ])("with %s", (_, spoil) => {
    expectWithin(report(road, cruise().map(spoil)).distanceKm, 15, 0.01);
  });
});

test("wild fixes are not stored, and the filter follows fixes that agree with a new place", () => {
  const fixes = cruise().map((fix, n) =>
    n === 100 ? moved(fix, 70_000) : n >= 300 ? moved(fix, 2000) : fix,
  );
  expect(storedTimes(fixes)).toEqual(fixes.map((_, n) => n).filter((n) => n !== 100));
});

test.each([1, 3, 40])("%i old fixes delivered again change nothing", (count) => {
  const fixes = cruise();
  expect(report(road, [...fixes.slice(0, 300), ...fixes.slice(300 - count)])).toEqual(
    report(road, fixes),
  );
});

test.each([90, null, 0])(
  "a position that freezes for 13 s and leaps is driving, with a speed of %s",
  (speedKmh) => {
    const course = straightRoad({ zones: [zone("a", 100, 0, 20_000)] });
    const fixes = cruise()
      .slice(0, 599)
      .map((fix, n, all) => ({ ...all[n - (n % 13)], ts: fix.ts, speedKmh }));
    const result = report(course, fixes);
    expectWithin(result.distanceKm, 14.95, 0.01);
    expectWithin(result.averageKmh, 90, 0.03);
    expect(result).toMatchObject({ alerts: [], penalties: [] });
  },
);

test("a 10-minute tunnel adds its straight line and counts as moving", () => {
  const result = report(
    road,
    drive(road, [[90, 801]]).filter((_, n) => n <= 100 || n >= 700),
  );
  expectWithin(result.distanceKm, 20, 0.002);
  expect(result).toMatchObject({ movingSeconds: 800, progressKm: 20 });
});

test("a tunnel in which the phone repeats its last position counts in full", () => {
  const fixes = cruise().map((fix, n, all) =>
    n > 200 && n < 320 ? { ...all[200], ts: fix.ts } : fix,
  );
  expectWithin(report(road, fixes).distanceKm, 15, 0.01);
});

test("a wild fix is not believed just because a gap came before it", () => {
  const fixes = drive(road, [
    [90, 201],
    [0, 1800],
    [90, 200],
  ]).map((fix, n) => (n === 2000 ? moved(fix, 70_000) : fix));
  expectWithin(
    report(
      road,
      fixes.filter((_, n) => n < 203 || n >= 2000),
    ).distanceKm,
    10,
    0.01,
  );
  const parked = drive(road, [[0, 2400]]).map((fix, n) =>
    n % 600 === 300 ? moved(fix, 2500) : fix,
  );
  expect(
    report(
      road,
      parked.filter((_, n) => n % 60 === 0),
    ).distanceKm,
  ).toBe(0);
});

test("a gap that implies 3 km/h or less adds distance but no moving time", () => {
  const fixes = drive(road, [
    [90, 101],
    [1, 1800],
    [90, 100],
  ]).filter((_, n) => n <= 100 || n >= 1900);
  expect(report(road, fixes)).toMatchObject({
    movingSeconds: 200,
    distanceKm: expect.closeTo(5.5, 2),
  });
});

test.each([-1, 0, null])("a speed that is always %s leaves the average within 3%", (speedKmh) => {
  const ramp = [10, 20, 30, 40, 50].map((speed) => [speed, 2]);
  const lap = [...ramp, [60, 200], [100, 200], ...ramp.toReversed(), [0, 60]];
  const fixes = drive(road, [...lap, ...lap, ...lap]);
  const blind = jittered(fixes, seededDice(3), 2).map((fix) => ({ ...fix, speedKmh }));
  expectWithin(report(road, blind).averageKmh, report(road, fixes).averageKmh, 0.03);
});

test("a single 0 among true speeds does not break a run over the limit", () => {
  const course = straightRoad({ zones: [zone("a", 50, -100, 20_000)] });
  const fixes = drive(course, [[70, 31]]).map((fix, n) =>
    n === 15 ? { ...fix, speedKmh: 0 } : fix,
  );
  expect(report(course, fixes).penalties).toMatchObject([{ durationS: 30 }]);
});

test("moving means above 3 km/h", () => {
  expect(report(road, drive(road, [[3, 301]])).movingSeconds).toBe(0);
  expect(report(road, drive(road, [[3.1, 301]])).movingSeconds).toBe(300);
});

describe("long stops", () => {
  const stopFor = (count) =>
    drive(road, [
      [60, 60],
      [0, count],
      [60, 60],
    ]);

  test("are reported from 5 minutes, with their times", () => {
    expect(replay(road, stopFor(290)).stops).toEqual([]);
    expect(replay(road, stopFor(302)).stops).toEqual([
      { startAt: T0 + 60_000, endAt: expect.closeTo(T0 + 361_000, -3) },
    ]);
  });

  test("are found when the parked phone sends nothing", () => {
    const [stop] = replay(
      road,
      stopFor(900).filter((_, n) => n < 62 || n > 962),
    ).stops;
    expect(stop.startAt).toBe(T0 + 60_000);
    expect(seconds(stop.endAt)).toBeCloseTo(960, -1);
  });
});
