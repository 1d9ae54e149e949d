import { describe, expect, test } from "vitest";

import { replayDeliveries } from "../../../organiser/replay/replay";
import { reportOf } from "../../../organiser/replay/report";
import { tripTime } from "../../../src/domain/drive/clock";
import { HOUR, MINUTE } from "../../../src/domain/units";
import { drive, report, seconds, straightRoad, T0, zone } from "../../support/roads";

const course = straightRoad({ zones: [zone("a", 50, 4005, 4500)] });
const fixes = drive(course, [[48, 401]]);
const ROLLOVER = 1024 * 7 * 24 * HOUR;
const none = () => 0;
const from = (row, ms) => (n) => (n >= row ? ms : 0);
const only = (row, ms) => (n) => (n === row ? ms : 0);

function expectUnharmed(result) {
  expect(result.distanceKm).toBeGreaterThan(5.28);
  expect(result.distanceKm).toBeLessThan(5.34);
  expect(result.averageKmh).toBeCloseTo(48, 0);
  expect(result.alerts.map(({ at }) => seconds(at))).toEqual([301]);
}

describe("recording and alerts go on, on one timeline", () => {
  test.each([
    ["the phone is 7 minutes ahead", from(0, -7 * MINUTE), none],
    ["the phone is 7 minutes behind", from(0, 7 * MINUTE), none],
    ["the phone is set forward", none, from(100, HOUR)],
    ["the phone is set back", none, from(100, -HOUR)],
    ["both clocks are set back", from(100, -HOUR), from(100, -HOUR)],
    ["the fixes' clock jumps forward", from(100, 5 * MINUTE), none],
    ["the fixes' clock jumps back", from(100, -20_000), none],
    ["one fix is dated years ahead", only(100, ROLLOVER), none],
    ["one fix is dated a minute ahead", only(100, MINUTE), none],
    ["every fix is 1,024 weeks early", from(0, -ROLLOVER), none],
    ["fixes become 1,024 weeks early", from(100, -ROLLOVER), none],
  ])("when %s", (_, fixShift, phoneShift) => {
    const deliveries = fixes.map((fix, n) => ({
      fix: { ...fix, ts: fix.ts + fixShift(n) },
      at: fix.ts + phoneShift(n),
    }));
    const result = replayDeliveries(course, deliveries);
    expectUnharmed(reportOf(result));
    expect(seconds(result.points.at(-1).ts)).toBe(400);
    expect(seconds(tripTime(result.drive.clock, deliveries.at(-1).at))).toBe(400);
  });
});

describe("a recording, which has no delivery times, replays alike", () => {
  test.each([
    ["one row years ahead", only(100, ROLLOVER)],
    ["one row an hour ahead", only(100, HOUR)],
    ["one row an hour early", only(100, -HOUR)],
    ["rows that become an hour early", from(100, -HOUR)],
    ["rows that become 20 s early", from(100, -20_000)],
    ["rows that become 1,024 weeks early", from(100, -ROLLOVER)],
    ["rows that are 1,024 weeks early for a while", (n) => (n >= 100 && n < 200 ? -ROLLOVER : 0)],
  ])("with %s", (_, shift) => {
    expectUnharmed(
      report(
        course,
        fixes.map((fix, n) => ({ ...fix, ts: fix.ts + shift(n) })),
      ),
    );
  });
});

test.each([
  [8, 5, 1],
  [-8, 12, 0],
])("with the phone %i s ahead, a fix %i s late sounds %i alerts", (aheadS, lateS, count) => {
  const deliveries = fixes.slice(0, 302).map((fix, n) => ({
    fix: { ...fix, ts: fix.ts - aheadS * 1000 },
    at: fix.ts + only(301, lateS * 1000)(n),
  }));
  expect(replayDeliveries(course, deliveries).alerts).toHaveLength(count);
});

test("a cached fix from before the start is dropped", () => {
  const cached = { fix: { ...fixes[200], ts: T0 - 4000 }, at: T0 };
  const { points } = replayDeliveries(course, [
    cached,
    ...fixes.map((fix) => ({ fix, at: fix.ts })),
  ]);
  expect(points[0]).toMatchObject({ ts: T0, lat: 47 });
});
