import { expect, test } from "vitest";

import { seededDice } from "../../../dev/synthetic/dice";
import { energyOf, forecastAt } from "../../../src/domain/log/energy";

// Time stands for distance here: one kilometre a minute.
const MS_A_KM = 60_000;
const totalsAt = (ts) => ({ distanceM: (ts / MS_A_KM) * 1000, movingS: ts / 1000 });
const stage = (km, batteryPct, energyKwh = null) => ({
  id: `s${km}`,
  arrivedAt: km * MS_A_KM,
  batteryPct,
  energyKwh,
});
const charge = (km, pctBefore, pctAfter, kwhAdded = null) => ({
  id: `c${km}`,
  startAt: km * MS_A_KM - 5,
  endAt: km * MS_A_KM + 5,
  pctBefore,
  pctAfter,
  kwhAdded,
});
const energy = (stages, charges = []) => energyOf({ stages, charges }, totalsAt);

test("a stage's use counts the charge inside it", () => {
  const { stages } = energy([stage(100, 70), stage(300, 60)], [charge(200, 40, 90, 30)]);
  expect(stages.get("s300")).toEqual({ usedPct: 60, kwhPer100Km: 18, estimated: true });
});

test("the driver's own kWh come before an estimate", () => {
  const { stages } = energy([stage(100, 70, 15), stage(200, 40, 16)]);
  expect([...stages.values()]).toEqual([
    { usedPct: null, kwhPer100Km: 15, estimated: false },
    { usedPct: 30, kwhPer100Km: 16, estimated: false },
  ]);
});

test("a charge at the checkpoint belongs to the stage after it", () => {
  const { stages, readings } = energy(
    [stage(100, 70), stage(200, 40), stage(300, 60)],
    [charge(200, 40, 90)],
  );
  expect([...stages.values()].map(({ usedPct }) => usedPct)).toEqual([null, 30, 30]);
  expect(readings.some(({ queried }) => queried)).toBe(false);
});

test.each([
  [[]],
  [[stage(100, 70)]],
  [[stage(100, 70), stage(110, 67)]],
  [[stage(100, 70), stage(200, null)]],
])("too little data gives no number", (stages) => {
  expect(forecastAt(energy(stages), 300)).toBeNull();
});

test("a battery that rose with no charge is queried and left out", () => {
  const result = energy([stage(100, 80), stage(200, 60), stage(300, 95)]);
  expect(result.readings.map(({ queried }) => queried)).toEqual([false, false, true]);
  expect(forecastAt(result, 400)).toEqual({ pct: 20, outlook: "fine" });
});

test("the outlook warns when the battery is low, or will not last", () => {
  const result = energy([stage(100, 80), stage(200, 60)]);
  expect([450, 460, 520].map((km) => forecastAt(result, km).outlook)).toEqual([
    "fine",
    "tight",
    "short",
  ]);
});

test("after two stages, the forecast is within 3 points at the next checkpoint", () => {
  for (let seed = 0; seed < 1000; seed++) {
    const dice = seededDice(seed);
    const pctPerKm = dice.between(0.15, 0.45);
    const [stages, charges] = [[], []];
    let [km, pct] = [0, 100];
    const driveOn = (more) => ([km, pct] = [km + more, pct - more * pctPerKm]);
    for (let n = 0; n < 3; n++) {
      const lengthKm = dice.between(80, 160);
      const firstKm = dice.between(1, 20);
      driveOn(firstKm);
      if (pct - lengthKm * pctPerKm < 15)
        charges.push(charge(km, Math.round(pct), Math.round((pct = dice.between(90, 100)))));
      driveOn(lengthKm - firstKm);
      stages.push(stage(km, Math.round(pct)));
    }
    expect(
      Math.abs(forecastAt(energy(stages.slice(0, 2), charges), km).pct - pct),
    ).toBeLessThanOrEqual(3);
  }
});
