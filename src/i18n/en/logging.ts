import type { Objection } from "../../domain/log/drafts";
import { MAX_ENERGY_KWH } from "../../domain/records/entries";
import type { EvidenceSample } from "../../domain/records/penalty";
import { SECONDS_PER_POINT } from "../../domain/scoring/penalties";
import { SECOND } from "../../domain/units";
import { figures } from "../figures";

const OBJECTIONS = {
  percent: "Enter a whole number, 0–100",
  kwh: `Enter 0–${MAX_ENERGY_KWH}, or leave it empty`,
  clock: "Enter a time such as 14:30",
  future: "This time is in the future",
  notAfterStart: "The end must be after the start",
  belowBefore: "Cannot be less than the battery before",
  locked: "Stages are locked after the finish",
};

function span(startAt: number, endAt: number | null): string {
  return endAt === null
    ? `since ${figures.clock(startAt)}`
    : `${figures.clock(startAt)} to ${figures.clock(endAt)}`;
}

export const logging = {
  objection: (objection: Objection): string =>
    objection.kind === "clash"
      ? `Overlaps your ${objection.with.kind}, ${span(objection.with.startAt, objection.with.endAt)}`
      : OBJECTIONS[objection.kind],

  prompt: {
    checkpoint: "Checkpoint",
    numbered: (order: number) => `Checkpoint ${order}`,
    moving: "Checkpoint recorded. Fill in when stopped",
    stopped: (at: number) => `Reached at ${figures.clock(at)}. What did the battery show?`,
    later: "Later",
  },

  form: {
    battery: "Battery",
    energy: "Energy since last stage (optional)",
    start: "Start",
    end: "End",
    earlier: (label: string) => `${label} 5 minutes earlier`,
    later: (label: string) => `${label} 5 minutes later`,
    before: "Battery before",
    after: "Battery after",
    added: "Energy added (optional)",
    logCharge: "Log charge",
    editCharge: "Edit charge",
    logBreak: "Log break",
    editBreak: "Edit break",
    breakKind: "Kind of break",
    breakKinds: { timer: "Timer", times: "Start and end" },
    timerHint: "The timer stops by itself when you drive off. Tracking goes on.",
    startTimer: "Start timer",
    saved: "Saved",
    delete: "Delete",
    deleted: "Deleted",
    deleteQuestion: "Delete this entry?",
    discardQuestion: "Discard what you typed?",
    discard: "Discard",
    keep: "Keep",
  },

  log: {
    empty: "Your trip log will appear once you start",
    emptyBody: "Checkpoints, charges, breaks and penalties line up here.",
    start: "Start",
    finish: "Finish",
    retirement: "Retired",
    charge: "Charge",
    break: "Break",
    penalty: "Penalty",
    gap: "Gap in the track",
    gapCauses: {
      permission: "Location permission was off",
      locationOff: "Location was switched off",
      appStopped: "Tracking was not running",
      noFix: "No usable position",
    },
    ongoing: "Ongoing",
    stop: "Charge or break?",
    stopped: (startAt: number, endAt: number) =>
      `Stopped for ${figures.duration(endAt - startAt)}, ${span(startAt, endAt)}`,
    dismiss: "Dismiss",
    battery: (pct: number) => `Battery ${pct}%`,
    batteryNeeded: "Battery needed",
    used: (pct: number) => `used ${pct}%`,
    consumption: (kwhPer100Km: number, estimated: boolean) =>
      `${estimated ? "est.\u00A0" : ""}${figures.number(kwhPer100Km, 1)}\u00A0kWh/100\u00A0km`,
    charged: (before: number, after: number) => `${before}% to ${after}%`,
    kwh: (kwh: number) => `${figures.number(kwh, 1)} kWh`,
    queried: "The battery rose with no charge logged. Is this right?",
    points: (points: number) => figures.count(points, "point"),
    speeding: (overKmh: number, durationS: number) =>
      `${figures.number(overKmh, 1)} km/h over for ${durationS}\u00A0s`,
    cancelled: "Cancelled",
    sync: { pending: "Pending", failed: "Failed" },
    chart: "Battery against distance",
    latest: "Jump to latest",
  },

  evidence: {
    chart: "Speed against time",
    speed: "Your speed",
    limit: "Limit",
    tolerance: "Tolerance",
    seconds: (seconds: number) => `${Math.round(seconds)} s`,
    arithmetic: (durationS: number, aboveKmh: number | null, points: number) =>
      `${durationS} s above ${aboveKmh === null ? "the tolerance" : `${aboveKmh} km/h`}: ${figures.count(points, "point")}`,
    rule: `One point for each started ${SECONDS_PER_POINT} seconds.`,
    byOrganiser: (points: number) => `Added by the organiser: ${figures.count(points, "point")}`,
    when: "When",
    where: "Where",
    place: (km: number, lat: number, lng: number) =>
      `km ${figures.number(km, 1)} (${lat.toFixed(5)}, ${lng.toFixed(5)})`,
    peak: "Peak",
    peakValue: (speedKmh: number, limitKmh: number) =>
      `${figures.number(speedKmh, 1)} km/h, limit ${limitKmh}`,
    accuracy: "Accuracy",
    accuracyValue: (best: number, worst: number) =>
      best === worst ? `${best} m` : `${best} to ${worst} m`,
    warning: "Warning",
    warned(warnedAt: number | null, at: number): string {
      if (warnedAt === null) return "None was recorded";
      const seconds = Math.round((at - warnedAt) / SECOND);
      const relative =
        seconds === 0
          ? "as it began"
          : `${Math.abs(seconds)} s ${seconds > 0 ? "before" : "after"} it began`;
      return `${figures.exactClock(warnedAt)}, ${relative}`;
    },
    reason: "Reason",
    cancelled: "The organiser cancelled it. It counts 0.",
    sample: ({ speedKmh, limitKmh, accuracyM }: EvidenceSample) =>
      `${figures.number(speedKmh, 1)} km/h, limit ${limitKmh ?? "none"}, accuracy ${accuracyM} m`,
    share: "Share",
  },
};
