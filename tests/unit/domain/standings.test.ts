import fc from "fast-check";
import { expect, test } from "vitest";

import { chooseEnrolment } from "../../../src/domain/trip/enrolment";
import { creditedKm } from "../../../src/domain/trip/phase";
import { inRankOrder } from "../../../src/domain/trip/ranking";

const row = (carNumber, status, kmDone, rest = {}) => ({
  carNumber,
  status,
  kmDone,
  missedCheckpoints: 0,
  penaltyPoints: 0,
  elapsedS: null,
  ...rest,
});

test("each rule outranks the ones after it, whatever order the rows come in", () => {
  const ranked = [
    row(20, "finished", 100, { penaltyPoints: 1, elapsedS: 900 }),
    row(18, "finished", 100, { penaltyPoints: 2, elapsedS: 700 }),
    row(16, "finished", 100, { penaltyPoints: 2, elapsedS: 800 }),
    row(17, "finished", 100, { penaltyPoints: 2, elapsedS: 800 }),
    row(15, "finished", 100, { missedCheckpoints: 1, elapsedS: 100 }),
    row(14, "started", 100),
    row(13, "started", 49.96, { penaltyPoints: 1 }),
    row(12, "started", 50.04, { penaltyPoints: 2 }),
    row(11, "finished", 49.9, { elapsedS: 50 }),
    row(10, "started", 0),
    row(9, "dnf", 99),
    row(8, "dnf", 0),
    row(7, "registered", 0),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ranked, { minLength: ranked.length }),
      (rows) => void expect(inRankOrder(rows)).toEqual(ranked),
    ),
    { seed: 1 },
  );
});

test.each([
  ["finished", 99.01, 100],
  ["finished", 98.9, 98.9],
  ["active", 99.5, 99.5],
])("a %s trip at km %f counts as %f", (state, km, credited) => {
  expect(creditedKm({ routeLengthKm: 100 }, { state }, km)).toBe(credited);
});

test("of several events, the app opens the active one, else the next, else the latest", () => {
  const entry = (day, status = "registered") => ({
    event: { startAt: day * 86_400_000, startWindowMin: 30 },
    participant: { status },
  });
  const now = 10 * 86_400_000;
  expect(chooseEnrolment([entry(11), entry(9, "started")], now)).toEqual(entry(9, "started"));
  expect(chooseEnrolment([entry(30), entry(9, "finished"), entry(11)], now)).toEqual(entry(11));
  expect(chooseEnrolment([entry(9, "finished"), entry(2)], now)).toEqual(entry(9, "finished"));
});
