import type { LocationAccess } from "../../device/device";
import { gapCauseSchema, type GapCause } from "../../domain/records/entries";
import { SECOND } from "../../domain/units";
import { openCell } from "../../storage/cell";
import { isRecording } from "../../stores/log.store";
import type { RallyContext } from "../context";
import type { Logbook } from "../log/logbook.service";

/** Finds the holes in the track, from times alone: whatever makes one may also kill the app. */
interface GapWatch {
  review: () => void;
  /** The track goes on, or ends, at `ts`. */
  closeAt: (ts: number) => void;
}

const GAP_AFTER_MS = { unexplained: 60 * SECOND, explained: 3 * SECOND };
/** How long a receiver gets to find its first fix before the driver is warned. */
const WARM_UP_MS = 20 * SECOND;

function causeOf(access: LocationAccess | null): GapCause | null {
  if (access === null || access === "granted") return null;
  return access === "servicesOff" ? "locationOff" : "permission";
}

export function watchGaps({ vault, phone, log, drive }: RallyContext, logbook: Logbook): GapWatch {
  const outage = openCell(vault, "outage", gapCauseSchema.nullable(), null);
  let listeningSince: number | null = null;

  function gapUntil(ts: number): { startAt: number; cause: GapCause } | null {
    const startAt = drive.getState().reading?.ts ?? log.getState().trip?.stints.at(-1)?.from ?? ts;
    const known = outage.get();
    if (ts - startAt <= (known ? GAP_AFTER_MS.explained : GAP_AFTER_MS.unexplained)) return null;
    const mostlyListening =
      listeningSince !== null && listeningSince - startAt < (ts - startAt) / 2;
    return { startAt, cause: known ?? (mostlyListening ? "noFix" : "appStopped") };
  }

  return {
    review() {
      const { now, openGap } = drive.getState();
      const recording = isRecording(log.getState());
      listeningSince = recording ? (listeningSince ?? now) : null;
      const cause = recording ? causeOf(phone.getState().access) : null;
      if (cause && cause !== outage.get()) outage.set(cause);

      const warm = listeningSince !== null && now - listeningSince >= WARM_UP_MS;
      const gap = cause || warm ? gapUntil(now) : null;
      if (gap?.cause !== openGap?.cause) drive.setState({ openGap: gap });
    },

    closeAt(ts) {
      const gap = gapUntil(ts);
      if (gap) logbook.noteGap({ startAt: gap.startAt, endAt: ts }, gap.cause);
      if (outage.get() && !causeOf(phone.getState().access)) outage.set(null);
    },
  };
}
