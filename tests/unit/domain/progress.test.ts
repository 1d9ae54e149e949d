import { describe, expect, test } from "vitest";

import { seededDice } from "../../../dev/synthetic/dice";
import { openRoadbook } from "../../../src/domain/course/roadbook";
import { locate, progressAt } from "../../../src/domain/scoring/progress";
import {
  checkpoint,
  courseThrough,
  drive,
  driveThrough,
  jittered,
  report,
  seconds,
  straightRoad,
} from "../../support/roads";

function progressOver(course, fixes) {
  const roadbook = openRoadbook(course);
  let progress = progressAt(0);
  return fixes.map((fix, n) => (progress = locate(roadbook, progress, fixes[n - 1] ?? null, fix)));
}

const lap = [
  [0, 0],
  [600, 0],
  [600, 400],
  [0, 400],
];
const OUT_AND_BACK = [
  [0, 0],
  [0, 20_000],
  [0, 0],
];
const LOOP = [
  [0, 0],
  [0, 5000],
  [5000, 5000],
  [5000, 0],
  [0, 0],
];

describe.each([
  ["a round trip", LOOP],
  ["an out-and-back road", OUT_AND_BACK],
  [
    "a figure of eight",
    [
      [0, 0],
      [3000, 3000],
      [3000, 0],
      [0, 3000],
      [0, 0],
    ],
  ],
  ["laps", [...lap, ...lap, ...lap, ...lap, [0, 0]]],
  ["hairpins", Array.from({ length: 40 }, (_, n) => [[0, 150, 150, 0][n % 4], 25 * (n >> 1)])],
])("on %s", (_, corners) => {
  const course = courseThrough(corners);
  const fixes = jittered(driveThrough(corners), seededDice(5), 4);

  test.each([1, 5])("progress never skips, with fixes %i s apart", (apart) => {
    const errors = progressOver(
      course,
      fixes.filter((_, n) => n % apart === 0),
    ).map(({ km }, n) => Math.abs(km - n * apart * 0.02));
    expect(Math.max(...errors)).toBeLessThan(0.06);
  });

  test("the server's progress reaches the end", () => {
    expect(report(course, fixes).progressKm).toBeCloseTo(course.route.kmMark.at(-1), 1);
  });
});

test("waiting at the start of a round trip is km 0", () => {
  const course = courseThrough(LOOP);
  expect(
    report(course, jittered(drive(course, [[0, 1800]]), seededDice(1), 8)).progressKm,
  ).toBeLessThan(0.05);
});

test.each([
  [199, false],
  [201, true],
])("%i m from the route, off route is %s", (east, offRoute) => {
  expect(
    progressOver(
      straightRoad(),
      driveThrough([
        [0, 0],
        [0, 500],
        [east, 500],
      ]),
    ).at(-1).offRoute,
  ).toBe(offRoute);
});

describe("a later leg that branches off", () => {
  const course = courseThrough([
    [0, 0],
    [0, 8000],
    [-3000, 8000],
    [-3000, 2000],
    [6000, 2000],
  ]);

  test("500 m along it holds progress, and the detour adds only distance", () => {
    const fixes = driveThrough([
      [0, 0],
      [0, 2000],
      [500, 2000],
      [0, 2000],
      [0, 3000],
    ]);
    const progress = progressOver(course, fixes);
    expect(Math.max(...progress.map(({ km }) => km))).toBeLessThan(3.01);
    expect(progress[124]).toMatchObject({ offRoute: true, km: expect.closeTo(2, 1) });
    expect(report(course, fixes)).toMatchObject({
      distanceKm: expect.closeTo(4, 1),
      progressKm: expect.closeTo(3, 1),
    });
  });

  test("after 2 km along it, progress moves there", () => {
    const endAt = (east) =>
      report(
        course,
        driveThrough([
          [0, 0],
          [0, 2000],
          [east, 2000],
        ]),
      ).progressKm;
    expect(endAt(1900)).toBeCloseTo(2, 1);
    expect(endAt(2100)).toBeCloseTo(22.1, 1);
  });
});

test("after a 30 km diversion progress picks up again", () => {
  const fixes = driveThrough([
    [0, 0],
    [0, 2000],
    [8000, 2000],
    [8000, 16_000],
    [0, 16_000],
    [0, 17_000],
  ]);
  expect(progressOver(straightRoad(), fixes)[800]).toMatchObject({
    offRoute: true,
    km: expect.closeTo(2, 1),
  });
  expect(report(straightRoad(), fixes).progressKm).toBeCloseTo(17, 1);
});

test("crossing another leg during a diversion changes nothing", () => {
  const course = courseThrough([
    [0, 0],
    [0, 4000],
    [2000, 4000],
    [2000, -9000],
  ]);
  expect(
    report(
      course,
      driveThrough([
        [0, 0],
        [0, 1000],
        [-4000, 1000],
        [-4000, -2000],
        [4000, -2000],
      ]),
    ).progressKm,
  ).toBeCloseTo(1, 1);
});

describe("on laps", () => {
  test("a gap that hides most of a lap does not lose it", () => {
    const corners = [...lap, ...lap, ...lap, [0, 0]];
    const fixes = driveThrough(corners).filter((_, n) => n < 110 || n > 195);
    expect(report(courseThrough(corners), fixes).progressKm).toBeCloseTo(6, 1);
  });

  test("rejoining further back does not win a lap", () => {
    const fixes = driveThrough([
      [0, 0],
      [0, 4500],
      [-600, 4500],
      [-600, 1000],
      [0, 1000],
      [0, 4000],
    ]);
    expect(report(courseThrough([...LOOP, ...LOOP.slice(1)]), fixes).progressKm).toBeCloseTo(4, 1);
  });
});

describe("on an out-and-back road", () => {
  const course = courseThrough(OUT_AND_BACK);

  test("turning back at km 5 is not the way home", () => {
    const progress = progressOver(
      course,
      driveThrough([
        [0, 0],
        [0, 5000],
        [0, 500],
      ]),
    );
    expect(Math.max(...progress.map(({ km }) => km))).toBeLessThan(5.01);
  });

  test("turning back after a long stop with no fixes is not the way home either", () => {
    const fixes = drive(course, [
      [72, 250],
      [0, 2700],
      [-72, 100],
    ]).filter((_, n) => n < 252 || n > 2950);
    expect(report(course, fixes).progressKm).toBeCloseTo(3, 1);
  });

  test("turning 600 m early still comes home", () => {
    expect(
      report(
        course,
        driveThrough([
          [0, 0],
          [0, 19_400],
          [0, 15_000],
        ]),
      ).progressKm,
    ).toBeCloseTo(25, 1);
  });

  test("a gap that hides the turn still comes home", () => {
    const fixes = driveThrough([
      [0, 0],
      [0, 20_000],
      [0, 13_000],
    ]).filter((_, n) => n < 750 || n > 1260);
    expect(report(course, fixes).progressKm).toBeCloseTo(27, 1);
  });
});

describe("checkpoints", () => {
  const arrivals = (checkpoints, spoil = (fixes) => fixes, speed = 36) => {
    const course = straightRoad({ checkpoints });
    return report(course, spoil(drive(course, [[speed, 200]]))).arrivals.map(
      ({ checkpointId, at }) => [checkpointId, seconds(at)],
    );
  };
  const withAccuracy = (accuracyM) => (fixes) => fixes.map((fix) => ({ ...fix, accuracyM }));
  const every = (apart) => (fixes) => fixes.filter((_, n) => n % apart === 0);

  test("count once, on entering the radius", () => {
    expect(arrivals([checkpoint("a", 1005)])).toEqual([["a", 91]]);
    expect(arrivals([checkpoint("a", 1005, { eastM: 101 })])).toEqual([]);
  });

  test("need an accuracy under 30 m", () => {
    expect(arrivals([checkpoint("a", 1005)], withAccuracy(29.96))).toHaveLength(1);
    expect(arrivals([checkpoint("a", 1005)], withAccuracy(30))).toEqual([]);
  });

  test("count out of order", () => {
    expect(arrivals([checkpoint("a", 1505), checkpoint("b", 505, { order: 2 })])).toEqual([
      ["b", 41],
      ["a", 141],
    ]);
  });

  test("count at 130 km/h between fixes 5 s either side", () => {
    const small = [checkpoint("a", 540)];
    expect(arrivals(small, every(10), 130)).toEqual([["a", 20]]);
    expect(arrivals(small, every(11), 130)).toEqual([]);
  });
});
