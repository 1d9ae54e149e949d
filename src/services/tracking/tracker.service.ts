import type { Advance } from "../../domain/drive/advance";
import type { Fix } from "../../domain/drive/fix";
import { isRecording } from "../../stores/log.store";
import type { RallyContext } from "../context";
import { detach } from "../detach";
import type { Logbook } from "../log/logbook.service";
import { watchGaps } from "./gaps.service";
import type { Recorder } from "./recorder.service";
import { openWarnings } from "./warnings.service";

/** Keeps location updates on exactly while this phone records the trip, and handles what they bring. */
export interface Tracker {
  take: (fixes: readonly Fix[]) => void;
  review: () => void;
  /** Completes the track and any open gap or break, and says when it ended. */
  end: () => number;
  close: () => void;
}

export function openTracker(context: RallyContext, recorder: Recorder, logbook: Logbook): Tracker {
  const { device, phone, event, log, drive } = context;
  const gaps = watchGaps(context, logbook);
  const warnings = openWarnings(context);

  const start = (): void => detach("start location updates", device.locator.start());

  function follow(recording: boolean): void {
    if (recording) {
      start();
      warnings.postponeWatchdog();
    } else {
      detach("stop location updates", device.locator.stop());
      warnings.clear();
    }
  }

  function end(): number {
    const endedAt = recorder.end();
    gaps.closeAt(endedAt);
    logbook.endBreak();
    return endedAt;
  }

  function note({ drive: next, points, arrivals, stops }: Advance): void {
    const seenUntil = drive.getState().reading?.ts ?? 0;
    const resumedAt = (points.find(({ ts }) => ts > seenUntil) ?? next.latest)?.ts ?? 0;
    if (resumedAt > seenUntil) gaps.closeAt(resumedAt);
    arrivals.forEach(logbook.noteArrival);
    stops.forEach(logbook.noteStop);
  }

  follow(isRecording(log.getState()));
  const stops = [
    log.subscribe((state, before) => {
      if (isRecording(state) === isRecording(before)) return;
      follow(isRecording(state));
      if (event.getState().participant.status !== "dnf") return;
      end();
      warnings.announceWithdrawal();
    }),
    // After a reboot, or with location off, Android has the task registered but not running.
    // Starting again cures that, and is allowed only from the foreground.
    phone.subscribe(({ foreground, access }, before) => {
      const chance = foreground !== before.foreground || access !== before.access;
      if (chance && foreground && isRecording(log.getState())) start();
    }),
  ];

  return {
    take(fixes) {
      if (!isRecording(log.getState())) return follow(false);
      for (const fix of [...fixes].sort((a, b) => a.ts - b.ts)) {
        const { alerts, points } = recorder.take(fix, note);
        alerts.forEach(warnings.sound);
        if (points.length > 0) warnings.postponeWatchdog();
        const { reading } = drive.getState();
        if (reading) logbook.noteReading(reading);
      }
    },

    review() {
      gaps.review();
      warnings.review();
    },

    end,

    close() {
      stops.forEach((stop) => stop());
      follow(false);
    },
  };
}
