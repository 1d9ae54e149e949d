import type { BreakEntry, ChargeEntry, StageRecord } from "../records/entries";
import type { Span } from "../records/fields";
import { MINUTE, SECOND } from "../units";
import { haltsOf, overlap, unexplainedStops, type Halt, type TripLog } from "./log";
import { typedInstant, typedKwh, typedPercent, type TypedTime } from "./typed";

export type Objection =
  | { kind: "percent" | "kwh" | "clock" | "future" | "notAfterStart" | "belowBefore" | "locked" }
  | { kind: "clash"; with: Halt };

export type Objections<Draft> = Partial<Record<keyof Draft, Objection>>;

/** What a form means, or what is wrong with it, field by field. */
export type Checked<Draft, Value> = { value: Value } | { objections: Objections<Draft> };

export interface StageDraft {
  batteryPct: string;
  energyKwh: string;
}

export interface BreakDraft {
  startAt: TypedTime;
  /** Null leaves the timer running. */
  endAt: TypedTime | null;
}

export interface ChargeDraft extends BreakDraft {
  endAt: TypedTime;
  pctBefore: string;
  pctAfter: string;
  kwhAdded: string;
}

interface Context {
  /** The entry being saved, which cannot clash with itself. */
  id: string;
  log: TripLog;
  now: number;
}

export function checkStage(
  draft: StageDraft,
): Checked<StageDraft, Pick<StageRecord, "batteryPct" | "energyKwh">> {
  const batteryPct = typedPercent(draft.batteryPct);
  const energyKwh = typedKwh(draft.energyKwh);
  if (batteryPct !== undefined && energyKwh !== undefined)
    return { value: { batteryPct, energyKwh } };
  const objections: Objections<StageDraft> = {};
  if (batteryPct === undefined) objections.batteryPct = { kind: "percent" };
  if (energyKwh === undefined) objections.energyKwh = { kind: "kwh" };
  return { objections };
}

export function checkBreak(
  draft: BreakDraft,
  { id, log, now }: Context,
): Checked<BreakDraft, Pick<BreakEntry, "startAt" | "endAt">> {
  const startedAt = log.trip?.startedAt ?? now;
  const startAt = typedInstant(draft.startAt, startedAt, now);
  const endAt = draft.endAt && typedInstant(draft.endAt, startedAt, now);
  if (startAt === undefined) return { objections: { startAt: { kind: "clock" } } };
  if (endAt === undefined) return { objections: { endAt: { kind: "clock" } } };
  if (startAt > now) return { objections: { startAt: { kind: "future" } } };
  if (endAt !== null && endAt > now) return { objections: { endAt: { kind: "future" } } };
  if (endAt !== null && endAt <= startAt)
    return { objections: { endAt: { kind: "notAfterStart" } } };

  const clash = haltsOf(log).find((halt) => halt.id !== id && overlap(halt, { startAt, endAt }));
  if (!clash) return { value: { startAt, endAt } };
  const field = endAt !== null && startAt < clash.startAt ? "endAt" : "startAt";
  return { objections: { [field]: { kind: "clash", with: clash } } };
}

export function checkCharge(
  draft: ChargeDraft,
  context: Context,
): Checked<ChargeDraft, Pick<ChargeEntry, keyof ChargeDraft>> {
  const times = checkBreak(draft, context);
  const pctBefore = typedPercent(draft.pctBefore);
  const pctAfter = typedPercent(draft.pctAfter);
  const kwhAdded = typedKwh(draft.kwhAdded);
  const rose = pctBefore !== undefined && pctAfter !== undefined && pctAfter >= pctBefore;
  if ("value" in times && times.value.endAt !== null && rose && kwhAdded !== undefined) {
    return {
      value: {
        startAt: times.value.startAt,
        endAt: times.value.endAt,
        pctBefore,
        pctAfter,
        kwhAdded,
      },
    };
  }

  const objections: Objections<ChargeDraft> = "objections" in times ? times.objections : {};
  if (pctBefore === undefined) objections.pctBefore = { kind: "percent" };
  if (pctAfter === undefined) objections.pctAfter = { kind: "percent" };
  else if (pctAfter < (pctBefore ?? 0)) objections.pctAfter = { kind: "belowBefore" };
  if (kwhAdded === undefined) objections.kwhAdded = { kind: "kwh" };
  return { objections };
}

const USUAL_HALT_MS = 30 * MINUTE;

/** The times a new entry opens with: the stop the car is at, else the one it has just left. */
export function likelySpan(log: TripLog, stoppedSince: number | null, now: number): Span {
  const settled = stoppedSince !== null && now - stoppedSince >= 2 * MINUTE;
  const justLeft = unexplainedStops(log).findLast(({ endAt }) => now - endAt <= USUAL_HALT_MS);
  if (justLeft && !settled) return justLeft;
  const startAt = Math.max(
    settled ? stoppedSince : now - USUAL_HALT_MS,
    log.trip?.startedAt ?? 0,
    ...haltsOf(log).map(({ endAt }) => endAt ?? 0),
  );
  return { startAt: Math.min(startAt, now - SECOND), endAt: now };
}
