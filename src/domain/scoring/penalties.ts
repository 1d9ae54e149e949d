import { z } from "zod";

import { LONGEST_STEP_MS, samePlace } from "../drive/fix";
import type { SpeedZone } from "../records/event";
import { positionSchema } from "../records/fields";
import {
  evidenceSampleSchema,
  evidenceSchema,
  type Evidence,
  type EvidenceSample,
} from "../records/penalty";
import type { Point } from "../records/trip";
import { round, SECOND } from "../units";
import { paceOf } from "./pace";

export const SECONDS_PER_POINT = 10;

const LEAD_IN_MS = 10 * SECOND;
const MOST_SAMPLES = 80;
/** A limit is called at most this long before the car reaches it. */
const WARNING_COUNTS_MS = 20 * SECOND;

/** Consecutive stored points above their zone's limit + 3. */
const runSchema = z.object({
  at: z.number(),
  zoneId: z.string(),
  overKmh: z.number(),
  latest: evidenceSampleSchema,
  /** The latest point whose position was not a repeat of the one before. */
  located: evidenceSampleSchema.extend(positionSchema.shape),
  /** The least time between the samples kept. It grows as a long run is thinned. */
  spacingMs: z.number(),
  evidence: evidenceSchema,
});
type Run = z.output<typeof runSchema>;

export const speedingSchema = z.object({
  leadIn: z.array(evidenceSampleSchema),
  warnings: z.array(z.number()),
  run: runSchema.nullable(),
});
type Speeding = z.output<typeof speedingSchema>;

export const NO_SPEEDING: Speeding = { leadIn: [], warnings: [], run: null };

export interface Offence {
  zoneId: string;
  at: number;
  overKmh: number;
  durationS: number;
  points: number;
  evidence: Evidence;
}

/** What the run has earned so far, if anything. `closing` is the point that ended it. */
export function offenceOf(run: Run | null, closing?: EvidenceSample): Offence | null {
  if (!run) return null;
  const { at, zoneId, overKmh, latest, evidence } = run;
  // While a receiver repeats a position, the car may already have left the zone.
  const leftZone = closing !== undefined && closing.limitKmh !== latest.limitKmh;
  const durationS = Math.floor(((leftZone ? run.located : latest).ts - at) / SECOND);
  if (durationS < SECONDS_PER_POINT) return null;
  const samples = [
    ...evidence.samples.filter(({ ts }) => ts < latest.ts),
    latest,
    ...(closing ? [closing] : []),
  ];
  const points = Math.ceil(durationS / SECONDS_PER_POINT);
  return { zoneId, at, overKmh, durationS, points, evidence: { ...evidence, samples } };
}

function extendRun(
  run: Run,
  sample: EvidenceSample,
  zone: SpeedZone,
  warnedAt: number | null,
): Run {
  let { spacingMs } = run;
  let { samples } = run.evidence;
  const overKmh = round(sample.speedKmh - zone.limitKmh, 1);
  const peak = overKmh > run.overKmh;
  if (peak || sample.ts - (samples.at(-1)?.ts ?? -Infinity) >= spacingMs)
    samples = [...samples, sample];
  if (samples.length > MOST_SAMPLES) {
    const fastest = samples.reduce((a, b) => (b.speedKmh > a.speedKmh ? b : a));
    samples = samples.filter((kept, index) => index % 2 === 0 || kept === fastest);
    spacingMs = (sample.ts - run.at) / samples.length;
  }
  return {
    at: run.at,
    zoneId: peak ? zone.id : run.zoneId,
    overKmh: peak ? overKmh : run.overKmh,
    latest: sample,
    located: run.located,
    spacingMs,
    evidence: {
      ...run.evidence,
      limitKmh: peak ? zone.limitKmh : run.evidence.limitKmh,
      warnedAt: run.evidence.warnedAt ?? warnedAt,
      samples,
    },
  };
}

/** Takes the next stored point, and reports the offence that it brings to an end. */
export function watchSpeeding(
  before: Speeding,
  point: Point,
  zone: SpeedZone | null,
  kmMark: number,
): { speeding: Speeding; ended: Offence | null } {
  const { ts, lat, lng, speedKmh, accuracyM } = point;
  const sample = { ts, speedKmh, limitKmh: zone?.limitKmh ?? null, accuracyM };
  const warnings = before.warnings
    .concat(point.warnedAt ?? [])
    .filter((at) => ts - at <= WARNING_COUNTS_MS);
  const recent = before.leadIn.filter((earlier) => ts - earlier.ts <= LEAD_IN_MS);
  const leadIn = [...recent, sample].slice(-MOST_SAMPLES / 2);
  const unbroken = before.run && ts - before.run.latest.ts <= LONGEST_STEP_MS ? before.run : null;

  if (!zone || paceOf(speedKmh, zone.limitKmh) !== "over") {
    return {
      speeding: { leadIn, warnings, run: null },
      ended: offenceOf(before.run, unbroken ? sample : undefined),
    };
  }

  const located =
    unbroken && samePlace(unbroken.located, point) ? unbroken.located : { ...sample, lat, lng };
  const run = unbroken ?? {
    at: ts,
    zoneId: zone.id,
    overKmh: 0,
    latest: sample,
    spacingMs: 0,
    evidence: {
      lat,
      lng,
      kmMark: round(kmMark, 3),
      limitKmh: zone.limitKmh,
      warnedAt: null,
      samples: recent,
    },
  };
  return {
    speeding: {
      leadIn,
      warnings,
      run: extendRun({ ...run, located }, sample, zone, warnings[0] ?? null),
    },
    ended: unbroken ? null : offenceOf(before.run),
  };
}
