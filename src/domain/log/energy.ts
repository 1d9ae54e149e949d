import { sumOf } from "../units";
import type { TotalsAt } from "./breaks";
import type { TripLog } from "./log";

export interface BatteryReading {
  /** The stage or charge that it was entered with. */
  entryId: string;
  source: "stage" | "beforeCharge" | "afterCharge";
  /** Kilometres driven, detours included. */
  km: number;
  pct: number;
  /** The battery rose with no charge logged, so nothing is worked out from this reading. */
  queried: boolean;
  /** The driving since the reading before, when both can be trusted. */
  leg: { usedPct: number; km: number } | null;
}

export interface StageEnergy {
  usedPct: number | null;
  kwhPer100Km: number | null;
  /** The kWh come from the battery's size as other entries imply it, not from the driver. */
  estimated: boolean;
}

export interface Energy {
  readings: BatteryReading[];
  stages: Map<string, StageEnergy>;
  /** Null while there is too little to go on. */
  pctPerKm: number | null;
  kwhPer100Km: number | null;
}

type Entries = Pick<TripLog, "stages" | "charges">;

/** Readings are whole percents, so less than this is mostly rounding. */
const ENOUGH_PCT = 5;
const ENOUGH_KM = 1;
const RESERVE_PCT = 10;

function readingsOf({ stages, charges }: Entries, totalsAt: TotalsAt): BatteryReading[] {
  type Entered = Pick<BatteryReading, "entryId" | "source" | "pct"> & { at: number };
  const entered = [
    ...stages.flatMap(({ id, arrivedAt, batteryPct }): Entered | [] => {
      // A charge at a checkpoint is often timed from a little before the arrival.
      const during = charges.find(
        ({ startAt, endAt }) => startAt <= arrivedAt && arrivedAt < endAt,
      );
      return batteryPct === null
        ? []
        : { entryId: id, source: "stage", pct: batteryPct, at: during?.startAt ?? arrivedAt };
    }),
    ...charges.flatMap(({ id, startAt, endAt, pctBefore, pctAfter }): Entered[] => [
      { entryId: id, source: "beforeCharge", pct: pctBefore, at: startAt + 1 },
      { entryId: id, source: "afterCharge", pct: pctAfter, at: endAt },
    ]),
  ].sort((a, b) => a.at - b.at);

  // The middle of a charge is where the car stood, even if its times are a few minutes out.
  const placedAt = new Map([
    ...stages.map(({ id, arrivedAt }) => [id, arrivedAt] as const),
    ...charges.map(({ id, startAt, endAt }) => [id, (startAt + endAt) / 2] as const),
  ]);
  const readings: BatteryReading[] = [];
  for (const { entryId, source, pct, at } of entered) {
    const before = readings.at(-1);
    const km = Math.max(before?.km ?? 0, totalsAt(placedAt.get(entryId) ?? at).distanceM / 1000);
    const driven = source === "afterCharge" ? undefined : before;
    // A car's display can move by a percent while it stands.
    const queried = driven !== undefined && pct > driven.pct + (km - driven.km < ENOUGH_KM ? 1 : 0);
    const leg =
      driven && !driven.queried && !queried
        ? { usedPct: driven.pct - pct, km: km - driven.km }
        : null;
    readings.push({ entryId, source, km, pct, queried, leg });
  }
  return readings;
}

/** The percent used on each stage that has a trusted reading at both ends, charges accounted for. */
function usedByStage(readings: readonly BatteryReading[]): Map<string, number | null> {
  const used = new Map<string, number | null>();
  let sinceStage: number | null = null;
  for (const { entryId, source, leg } of readings) {
    if (source !== "afterCharge")
      sinceStage = sinceStage !== null && leg ? sinceStage + leg.usedPct : null;
    if (source !== "stage") continue;
    used.set(entryId, sinceStage);
    sinceStage = 0;
  }
  return used;
}

function ratio<T>(
  items: readonly T[],
  above: (item: T) => number | null,
  below: (item: T) => number | null,
  least: number,
): number | null {
  const known = items.filter((item) => above(item) !== null && below(item) !== null);
  const divisor = sumOf(known, (item) => below(item) ?? 0);
  return divisor >= least ? sumOf(known, (item) => above(item) ?? 0) / divisor : null;
}

export function energyOf(entries: Entries, totalsAt: TotalsAt): Energy {
  const readings = readingsOf(entries, totalsAt);
  const used = usedByStage(readings);
  const kmAt = entries.stages.map(({ arrivedAt }) => totalsAt(arrivedAt).distanceM / 1000);
  const entered = entries.stages.map(({ id, energyKwh }, index) => ({
    id,
    kwh: energyKwh,
    km: (kmAt[index] ?? 0) - (kmAt[index - 1] ?? 0),
    pct: entries.stages[index - 1]?.batteryPct === null ? null : (used.get(id) ?? null),
  }));
  const charged = entries.charges.map(({ kwhAdded, pctBefore, pctAfter }) => ({
    kwh: kwhAdded,
    pct: pctAfter - pctBefore,
  }));
  const kwhPerPct = ratio(
    [...entered, ...charged],
    ({ kwh }) => kwh,
    ({ pct }) => pct,
    ENOUGH_PCT,
  );
  const per100Km = (stages: typeof entered): number | null =>
    ratio(
      stages,
      ({ kwh, pct }) => kwh ?? (pct !== null && kwhPerPct !== null ? pct * kwhPerPct : null),
      ({ km }) => km / 100,
      ENOUGH_KM / 100,
    );

  const legs = readings.flatMap(({ leg }) => leg ?? []);
  const enough = sumOf(legs, ({ usedPct }) => usedPct) >= ENOUGH_PCT;
  return {
    readings,
    stages: new Map(
      entered.map((stage) => [
        stage.id,
        { usedPct: stage.pct, kwhPer100Km: per100Km([stage]), estimated: stage.kwh === null },
      ]),
    ),
    pctPerKm: enough
      ? ratio(
          legs,
          ({ usedPct }) => usedPct,
          ({ km }) => km,
          ENOUGH_KM,
        )
      : null,
    kwhPer100Km: per100Km(entered),
  };
}

export interface Forecast {
  pct: number;
  outlook: "fine" | "tight" | "short";
}

/** The battery to expect once the trip's distance has reached `km`. */
export function forecastAt({ readings, pctPerKm }: Energy, km: number): Forecast | null {
  const last = readings.findLast(({ queried }) => !queried);
  if (!last || pctPerKm === null) return null;
  const pct = Math.max(0, Math.round(last.pct - pctPerKm * (km - last.km)));
  if (pct === 0) return { pct, outlook: "short" };
  return { pct, outlook: pct < RESERVE_PCT ? "tight" : "fine" };
}
