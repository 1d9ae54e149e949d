import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { seededDice } from "../../../dev/synthetic/dice";
import { replay, replayDeliveries } from "../../../organiser/replay/replay";
import { courseThrough, drive, jittered, seconds, straightRoad, zone } from "../../support/roads";

const fifty = straightRoad({ zones: [zone("a", 50, -100, 20_000)] });
const listed = ({ alerts }) =>
  alerts.map(({ at, kind, limitKmh }) => [seconds(at), kind, limitKmh]);
const alertsOf = (course, legs, options?) => listed(replay(course, drive(course, legs, options)));

describe("in a 50 zone", () => {
  test.each([
    ["44.9 is silent", [[44.9, 30]], []],
    ["44.94 rounds down and is silent", [[44.94, 30]], []],
    ["44.96 rounds up and alerts", [[44.96, 30]], [[0, "approaching", 50]]],
    ["45.0 alerts once", [[45, 60]], [[0, "approaching", 50]]],
    [
      "46 held for 61 s alerts twice, 60 s apart",
      [[46, 62]],
      [
        [0, "approaching", 50],
        [60, "approaching", 50],
      ],
    ],
    [
      "slowing and speeding up within 60 s is silent",
      [
        [46, 5],
        [30, 20],
        [46, 20],
      ],
      [[0, "approaching", 50]],
    ],
    [
      "over 53 for 2 s warns once for the run",
      [
        [46, 20],
        [54, 30],
      ],
      [
        [0, "approaching", 50],
        [22, "over", 50],
      ],
    ],
    [
      "over 53 for 1 s does not warn",
      [
        [46, 20],
        [54, 2],
        [46, 5],
      ],
      [[0, "approaching", 50]],
    ],
    [
      "exactly 53 does not warn",
      [
        [46, 20],
        [53, 20],
      ],
      [[0, "approaching", 50]],
    ],
    [
      "no warning within 10 s of another alert",
      [
        [46, 8],
        [54, 30],
      ],
      [[0, "approaching", 50]],
    ],
    [
      "each run has its own warning",
      [
        [46, 20],
        [54, 5],
        [50, 10],
        [54, 5],
      ],
      [
        [0, "approaching", 50],
        [22, "over", 50],
        [37, "over", 50],
      ],
    ],
  ])("%s", (_, legs, expected) => {
    expect(alertsOf(fifty, legs)).toEqual(expected);
  });

  test("a fix delivered more than 10 s late is stored and silent", () => {
    const fixes = drive(fifty, [
      [30, 10],
      [46, 6],
    ]);
    const result = replayDeliveries(
      fifty,
      fixes.map((fix, n) => ({ fix, at: n < 10 ? fix.ts : fixes.at(-1).ts + 10_001 })),
    );
    expect(result.alerts).toEqual([]);
    expect(result.points.at(-1)).toMatchObject({ ts: fixes.at(-1).ts, speedKmh: 46 });
  });

  test.each([null, 0])(
    "jitter and a stray position never alert when the speed is %s",
    (speedKmh) => {
      for (let seed = 0; seed < 10; seed++) {
        const fixes = jittered(
          drive(fifty, [
            [0, 300],
            [36, 600],
          ]),
          seededDice(seed),
          3,
        ).map((fix) => ({ ...fix, speedKmh }));
        for (const n of [100, 500]) fixes[n].lat += 0.0005;
        expect(replay(fifty, fixes)).toMatchObject({ alerts: [], offences: [] });
      }
    },
  );
});

describe("between zones", () => {
  test("there is no alert outside every zone", () => {
    expect(alertsOf(straightRoad(), [[180, 60]])).toEqual([]);
  });

  test("another 50 zone within 60 s is silent", () => {
    const course = straightRoad({ zones: [zone("a", 50, -100, 200), zone("b", 50, 300, 2000)] });
    expect(alertsOf(course, [[46, 55]])).toEqual([[0, "approaching", 50]]);
  });

  test("a 30 zone inside the 50 alerts at once", () => {
    const course = straightRoad({ zones: [zone("a", 50, -100, 2000), zone("b", 30, 250, 2000)] });
    expect(alertsOf(course, [[46, 22]]).filter(([, kind]) => kind !== "ahead")).toEqual([
      [0, "approaching", 50],
      [20, "approaching", 30],
    ]);
  });
});

describe("limits called ahead", () => {
  const village = straightRoad({ zones: [zone("a", 50, 2010, 3000)] });

  test.each([55, 90, 130, 180])(
    "at %i km/h the call comes once, 10 to 20 s before the zone",
    (speed) => {
      const [call, entry, ...rest] = replay(
        village,
        drive(village, [[speed, 8000 / speed]]),
      ).alerts;
      expect(call).toMatchObject({ kind: "ahead", limitKmh: 50 });
      expect(entry).toMatchObject({ kind: "approaching", limitKmh: 50 });
      expect(entry.at - call.at).toBeGreaterThanOrEqual(10_000);
      expect(entry.at - call.at).toBeLessThanOrEqual(20_000);
      expect(Math.abs(call.distanceM - (2010 - (seconds(call.at) * speed) / 3.6))).toBeLessThan(5);
      expect(rest).toEqual([]);
    },
  );

  test("a car already slow enough is not called", () => {
    expect(alertsOf(village, [[50, 140]])).toEqual([]);
  });

  test("a car driving away from the zone is not called", () => {
    expect(alertsOf(village, [[-90, 30]], { fromKm: 1.9 })).toEqual([]);
  });

  test("a higher limit is not called", () => {
    const course = straightRoad({ zones: [zone("a", 30, -100, 1000), zone("b", 50, 1000, 3000)] });
    expect(alertsOf(course, [[60, 59]]).map(([, kind]) => kind)).toEqual(["approaching"]);
  });

  test("a zone beside the road, on the way back, is not called on the way out", () => {
    const course = courseThrough(
      [
        [0, 0],
        [0, 6000],
        [150, 6000],
        [150, 0],
      ],
      { zones: [zone("a", 50, 2000, 3000, 150)] },
    );
    expect(alertsOf(course, [[90, 230]])).toEqual([]);
  });
});

describe("for any zones and any driving", () => {
  const courses = fc
    .array(
      fc.tuple(fc.constantFrom(30, 50, 70, 100), fc.nat(5000), fc.integer({ min: 30, max: 2500 })),
      { minLength: 1, maxLength: 8 },
    )
    .map((zones) =>
      courseThrough(
        [
          [0, 0],
          [0, 30_000],
        ],
        {
          zones: zones.map(([limit, from, length], n) => zone(`z${n}`, limit, from, from + length)),
        },
      ),
    );
  const legs = (max) =>
    fc.array(
      fc.tuple(
        fc.integer({ min: 10, max: max * 10 }).map((n) => n / 10),
        fc.integer({ min: 1, max: 30 }),
      ),
      { minLength: 10, maxLength: 25 },
    );

  test("something sounds between 10 s before and 5 s after the start of every penalised run", () => {
    let penalised = 0;
    fc.assert(
      fc.property(courses, legs(130), (course, driving) => {
        const { offences, alerts } = replay(course, drive(course, driving));
        for (const { at, evidence } of offences) {
          penalised++;
          expect(alerts.some((alert) => alert.at >= at - 10_000 && alert.at <= at + 5000)).toBe(
            true,
          );
          expect(alerts.map((alert) => alert.at)).toContain(evidence.warnedAt);
        }
      }),
      { seed: 7, numRuns: 300 },
    );
    expect(penalised).toBeGreaterThan(200);
  });

  test("a driver who stays below every limit − 5 hears nothing", () => {
    fc.assert(
      fc.property(courses, legs(100), (course, shares) => {
        const ceiling = Math.min(...course.speedZones.map(({ limitKmh }) => limitKmh)) - 5.06;
        expect(
          alertsOf(
            course,
            shares.map(([share, count]) => [(ceiling * share) / 100, count]),
          ),
        ).toEqual([]);
      }),
      { seed: 8, numRuns: 100 },
    );
  });

  test("a driver who brakes to below limit − 5 well before each zone hears nothing", () => {
    const course = straightRoad({ zones: [zone("a", 70, 2000, 3000), zone("b", 30, 3000, 3500)] });
    expect(
      alertsOf(course, [
        [120, 36],
        [64.9, 80],
        [24.9, 130],
        [120, 20],
      ]),
    ).toEqual([]);
  });
});
