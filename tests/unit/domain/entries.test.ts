import { describe, expect, onTestFinished, test, vi } from "vitest";

import { checkBreak, checkCharge, checkStage, likelySpan } from "../../../src/domain/log/drafts";
import { unexplainedStops } from "../../../src/domain/log/log";
import { typedInstant, typedKwh, typedPercent, untyped } from "../../../src/domain/log/typed";
import { words } from "../../../src/i18n";
import { T0 } from "../../support/roads";

const minute = (n) => T0 + n * 60_000;
const span = (from, to) => ({ startAt: minute(from), endAt: to === null ? null : minute(to) });
const log = {
  trip: { startedAt: T0 },
  charges: [{ id: "c", ...span(10, 20.5) }],
  breaks: [{ id: "b", ...span(30, 40) }],
  stops: [],
};
const context = { id: "new", log, now: minute(60) };
const times = (from, to) => ({
  startAt: untyped(minute(from)),
  endAt: to === null ? null : untyped(minute(to)),
});

function inZone(zone) {
  vi.stubEnv("TZ", zone);
  onTestFinished(() => vi.unstubAllEnvs());
}

test.each([
  ["72", 72],
  [" 72 ", 72],
  ["72%", 72],
  ["72 %", 72],
  ["0", 0],
  ["100", 100],
  ["72,0", 72],
  ["101"],
  ["-1"],
  ["7.5"],
  [""],
  ["1e1"],
  ["7 2"],
])("the battery %j reads as %s", (text, value) => expect(typedPercent(text)).toBe(value));

test.each([
  ["41,5", 41.5],
  ["41.5 kWh", 41.5],
  [",5", 0.5],
  ["0", 0],
  ["200", 200],
  ["  ", null],
  ["200.1"],
  ["-3"],
  ["1,2,3"],
])("the energy %j reads as %s", (text, value) => expect(typedKwh(text)).toBe(value));

test("a stage needs its battery, and each objection names its field", () => {
  expect(checkStage({ batteryPct: "", energyKwh: "300" })).toEqual({
    objections: { batteryPct: { kind: "percent" }, energyKwh: { kind: "kwh" } },
  });
});

describe("times", () => {
  test.each([
    ["touching both neighbours", 20, 30, undefined],
    ["ending now", 50, 60, undefined],
    ["a timer after the last entry", 45, null, undefined],
    ["ending as it starts", 50, 50, { endAt: { kind: "notAfterStart" } }],
    ["ending in the future", 50, 61, { endAt: { kind: "future" } }],
    ["starting in the future", 61, null, { startAt: { kind: "future" } }],
    [
      "starting inside a charge",
      19,
      25,
      { startAt: { kind: "clash", with: { kind: "charge", id: "c", ...span(10, 20.5) } } },
    ],
    [
      "swallowing a break",
      25,
      45,
      { endAt: { kind: "clash", with: { kind: "break", id: "b", ...span(30, 40) } } },
    ],
  ])("%s", (_, from, to, objections) => {
    expect(checkBreak(times(from, to), context).objections).toEqual(objections);
  });

  test("an entry does not clash with itself", () => {
    expect(checkBreak(times(29, 41), { ...context, id: "b" })).toEqual({ value: span(29, 41) });
  });

  test("a clash is named", () => {
    inZone("Europe/Berlin");
    expect(words.objection(checkBreak(times(35, 45), context).objections.startAt)).toBe(
      "Overlaps your break, 10:30 to 10:40",
    );
  });

  test.each([
    [
      "before midnight",
      "Europe/Berlin",
      "2027-06-13T00:10+02:00",
      "23:50",
      "2027-06-12T23:50+02:00",
    ],
    ["with no colon", "Asia/Kathmandu", "2027-06-13T10:00+05:45", "905", "2027-06-13T09:05+05:45"],
    [
      "twenty hours ago",
      "Europe/Berlin",
      "2027-06-13T08:00+02:00",
      "12.00",
      "2027-06-12T12:00+02:00",
    ],
    [
      "before the clocks went back",
      "Europe/Berlin",
      "2027-10-31T02:10+01:00",
      "2:50",
      "2027-10-31T02:50+02:00",
    ],
    [
      "before the clocks went forward",
      "Europe/Berlin",
      "2027-03-28T03:10+02:00",
      "01:50",
      "2027-03-28T01:50+01:00",
    ],
  ])("a time typed %s", (_, zone, shown, text, meant) => {
    inZone(zone);
    const now = Date.parse(shown);
    expect(typedInstant({ at: now, text }, now - 22 * 3_600_000, now)).toBe(Date.parse(meant));
  });

  test.each(["25:00", "12:60", "noon", ""])("%j is no time", (text) => {
    expect(typedInstant({ at: T0, text }, T0, T0)).toBeUndefined();
  });
});

test("a charge may not end lower than it began, and its kWh are optional", () => {
  const draft = { ...times(45, 55), pctBefore: "50", kwhAdded: "" };
  expect(checkCharge({ ...draft, pctAfter: "49" }, context)).toEqual({
    objections: { pctAfter: { kind: "belowBefore" } },
  });
  expect(checkCharge({ ...draft, pctAfter: "50" }, context)).toEqual({
    value: { ...span(45, 55), pctBefore: 50, pctAfter: 50, kwhAdded: null },
  });
});

test("a new entry opens on the present stop, else the one just left, and never overlaps", () => {
  const withStop = { ...log, stops: [span(44, 51)] };
  expect(likelySpan(withStop, minute(55), minute(60))).toEqual(span(55, 60));
  expect(likelySpan(withStop, null, minute(60))).toEqual(span(44, 51));
  expect(likelySpan(log, null, minute(60))).toEqual(span(40, 60));
});

test("a stop is asked about only while no entry covers it", () => {
  expect(unexplainedStops({ ...log, stops: [span(9, 22), span(44, 51)] })).toEqual([span(44, 51)]);
});
