import { describe, expect, test } from "vitest";

import { replay } from "../../../organiser/replay/replay";
import { openRoadbook } from "../../../src/domain/course/roadbook";
import { BLANK_SCORE, scorePoints } from "../../../src/domain/scoring/score";
import { drive, seconds, straightRoad, T0, zone } from "../../support/roads";

const fifty = straightRoad({ zones: [zone("a", 50, -100, 90_000)] });
/** Holding a speed for n seconds takes n + 1 fixes. */
const held = (speed, duration) => [speed, duration + 1];
const run = (course, legs) => replay(course, drive(course, [[40, 7], ...legs, [40, 7]]));

describe("with a limit of 50", () => {
  test.each([
    ["53.0 for 60 s", [held(53, 60)], []],
    ["53.04 for 60 s", [held(53.04, 60)], []],
    ["53.1 for 9 s", [held(53.1, 9)], []],
    ["53.1 for 10 s", [held(53.1, 10)], [1]],
    ["60 for 11 s", [held(60, 11)], [2]],
    ["60 for 20 s", [held(60, 20)], [2]],
    ["60 for 21 s", [held(60, 21)], [3]],
    ["8 s over, one fix at 53, 8 s over", [held(60, 8), [53, 1], held(60, 8)], []],
    ["two runs", [held(60, 10), [50, 3], held(60, 25)], [1, 3]],
  ])("%s", (_, legs, points) => {
    expect(run(fifty, legs).offences.map((offence) => offence.points)).toEqual(points);
  });

  test("5 s over, a 180 s tunnel and 5 s over earn nothing", () => {
    const fixes = drive(fifty, [[60, 191]]).filter((_, n) => n <= 5 || n >= 185);
    expect(replay(fifty, fixes).offences).toEqual([]);
  });

  test.each([
    [10, 1],
    [11, 0],
  ])("points %i s apart make %i runs", (apart, runs) => {
    expect(
      replay(
        fifty,
        drive(fifty, [[60, 60]]).filter((_, n) => n % apart === 0),
      ).offences,
    ).toHaveLength(runs);
  });

  test("16 s across two batches is one record", () => {
    const { points, offences } = run(fifty, [held(60, 16)]);
    const roadbook = openRoadbook(fifty);
    const first = scorePoints(roadbook, BLANK_SCORE, points.slice(0, 8));
    expect(scorePoints(roadbook, first.score, points.slice(8)).offences).toEqual(offences);
    expect(offences).toMatchObject([{ at: T0 + 7000, durationS: 16, points: 2 }]);
  });
});

test("a run across two zones is one record, named after the zone of its peak", () => {
  const course = straightRoad({ zones: [zone("a", 50, -100, 200), zone("b", 40, 200, 9000)] });
  expect(run(course, [held(60.4, 16)]).offences).toMatchObject([
    { zoneId: "b", overKmh: 20.4, durationS: 16, points: 2, evidence: { limitKmh: 40 } },
  ]);
});

test("the lowest of overlapping limits applies", () => {
  const course = straightRoad({
    zones: [zone("a", 80, -100, 9000), zone("b", 50, -100, 9000), zone("c", 70, -100, 9000)],
  });
  expect(run(course, [held(60, 10)]).offences).toMatchObject([{ zoneId: "b", overKmh: 10 }]);
});

test("speeding up after a zone earns nothing while the receiver repeats a position inside it", () => {
  const course = straightRoad({ zones: [zone("a", 50, -100, 530)] });
  const fixes = drive(course, [
    [48, 40],
    [80, 40],
  ]).map((fix, n, all) => ({ ...all[n - (n % 13)], ts: fix.ts, speedKmh: fix.speedKmh }));
  expect(replay(course, fixes).offences).toEqual([]);
});

test("there is no penalty outside every zone", () => {
  expect(run(straightRoad(), [held(200, 60)]).offences).toEqual([]);
});

test("evidence shows both sides of the run and when the warning sounded", () => {
  const [{ evidence }] = run(fifty, [held(60, 21)]).offences;
  const times = evidence.samples.map(({ ts }) => seconds(ts));
  expect(times).toEqual(expect.arrayContaining([0, 6, 7, 28, 29]));
  expect(evidence).toMatchObject({ warnedAt: T0 + 7000, limitKmh: 50, kmMark: 0.083 });
});

test("an hour's run keeps a small piece of evidence, with its peak", () => {
  const [{ evidence, points }] = run(fifty, [
    [75, 1001],
    [88, 1],
    [75, 2599],
  ]).offences;
  expect(points).toBe(360);
  expect(evidence.samples.length).toBeLessThan(85);
  expect(evidence.samples.map(({ speedKmh }) => speedKmh)).toContain(88);
});
