import type { Milestone } from "../../domain/log/timeline";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import type { Tone } from "../../theme/colors";
import type { ChipProps } from "../../ui/Chip";
import type { IconName } from "../../ui/Icon";

interface Description {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Whichever of these are text are shown. */
  values: (string | false | null)[];
  chip?: ChipProps | false;
}

const { log } = words;
const QUERIED: ChipProps = { label: log.queried, tone: "caution" };

function lasting(startAt: number, endAt: number | null): string {
  return endAt === null ? log.ongoing : figures.duration(endAt - startAt);
}

export function describe(milestone: Milestone): Description {
  switch (milestone.kind) {
    case "start":
      return {
        icon: "start",
        tone: "accent",
        title: log.start,
        values: [figures.day(milestone.at)],
      };
    case "finish": {
      const { distanceKm, startedAt } = milestone.trip;
      return {
        icon: "finish",
        tone: "accent",
        title: log.finish,
        values: [figures.km(distanceKm), lasting(startedAt, milestone.at)],
      };
    }
    case "retirement":
      return {
        icon: "retire",
        tone: "neutral",
        title: log.retirement,
        values: [figures.day(milestone.at)],
      };
    case "stage": {
      const { batteryPct } = milestone.stage;
      const { usedPct = null, kwhPer100Km = null, estimated = false } = milestone.energy ?? {};
      return {
        icon: "checkpoint",
        tone: "accent",
        title: milestone.checkpoint?.name ?? words.prompt.checkpoint,
        values: [
          batteryPct !== null && log.battery(batteryPct),
          usedPct !== null && log.used(usedPct),
          kwhPer100Km !== null && log.consumption(kwhPer100Km, estimated),
        ],
        chip:
          batteryPct === null
            ? { label: log.batteryNeeded, tone: "accent" }
            : milestone.queried && QUERIED,
      };
    }
    case "charge": {
      const { pctBefore, pctAfter, kwhAdded, startAt, endAt } = milestone.charge;
      return {
        icon: "charge",
        tone: "accent",
        title: log.charge,
        values: [
          log.charged(pctBefore, pctAfter),
          kwhAdded !== null && log.kwh(kwhAdded),
          lasting(startAt, endAt),
        ],
        chip: milestone.queried && QUERIED,
      };
    }
    case "break":
      return {
        icon: "break",
        tone: "neutral",
        title: log.break,
        values: [lasting(milestone.at, milestone.entry.endAt)],
      };
    case "penalty": {
      const { points, overKmh, durationS, reason, voidReason } = milestone.penalty;
      const penalty = { icon: "penalty", title: log.penalty } as const;
      return voidReason === null
        ? {
            ...penalty,
            tone: "danger",
            values: [log.points(points), durationS > 0 && log.speeding(overKmh, durationS), reason],
          }
        : {
            ...penalty,
            tone: "neutral",
            values: [log.points(0), voidReason],
            chip: { label: log.cancelled },
          };
    }
    case "gap":
      return {
        icon: "noPosition",
        tone: "caution",
        title: log.gap,
        values: [log.gapCauses[milestone.cause], lasting(milestone.at, milestone.endAt)],
      };
    case "stop":
      return {
        icon: "stop",
        tone: "neutral",
        title: log.stop,
        values: [log.stopped(milestone.stop.startAt, milestone.stop.endAt)],
      };
  }
}
