import { isoTime } from "../../domain/exports/csv";
import type { Penalty } from "../../domain/records/penalty";
import { TOLERANCE_KMH } from "../../domain/scoring/pace";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";

const say = words.evidence;

interface CaseFile {
  verdict: string;
  facts: [name: string, value: string][];
}

/** A penalty in words, for the sheet and for sharing. */
export function caseFileOf({
  at,
  points,
  durationS,
  overKmh,
  evidence,
  reason,
  voidReason,
}: Penalty): CaseFile {
  const facts: CaseFile["facts"] = [[say.when, `${figures.day(at)}, ${figures.exactClock(at)}`]];
  if (reason) facts.push([say.reason, reason]);
  if (voidReason) facts.push([words.log.cancelled, voidReason]);
  if (!evidence) {
    if (durationS > 0) facts.push([say.peak, words.log.speeding(overKmh, durationS)]);
    return { verdict: say.byOrganiser(points), facts };
  }

  const { samples, limitKmh } = evidence;
  const accuracies = samples.map(({ accuracyM }) => Math.round(accuracyM));
  const oneLimit = samples
    .slice(0, -1)
    .every((sample) => sample.ts < at || sample.limitKmh === limitKmh);
  facts.push(
    [say.where, say.place(evidence.kmMark, evidence.lat, evidence.lng)],
    [say.peak, say.peakValue(limitKmh + overKmh, limitKmh)],
    [say.accuracy, say.accuracyValue(Math.min(...accuracies), Math.max(...accuracies))],
    [say.warning, say.warned(evidence.warnedAt, at)],
  );
  return {
    verdict: say.arithmetic(durationS, oneLimit ? limitKmh + TOLERANCE_KMH : null, points),
    facts,
  };
}

export function protestText(heading: string, penalty: Penalty): string {
  const { verdict, facts } = caseFileOf(penalty);
  const samples = (penalty.evidence?.samples ?? []).map(
    (sample) => `${isoTime(sample.ts)}  ${say.sample(sample)}`,
  );
  return [heading, verdict, "", ...facts.map((fact) => fact.join(": ")), "", ...samples, ""].join(
    "\n",
  );
}
