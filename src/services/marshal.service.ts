import { FROM_THE_START } from "../domain/drive/state";
import type { Trip } from "../domain/records/trip";
import { newTrip } from "../domain/trip/new-trip";
import { finishOffer, startWindow } from "../domain/trip/phase";
import { MINUTE } from "../domain/units";
import { isRecording } from "../stores/log.store";
import type { RallyContext } from "./context";
import type { Records } from "./log/records.service";
import type { History } from "./sync/history.service";
import { onceEvery } from "./timing";
import type { Recorder } from "./tracking/recorder.service";
import type { Tracker } from "./tracking/tracker.service";

/** Moves the trip from state to state. A move that the rules do not allow now does nothing. */
export interface Marshal {
  completeChecklist: () => void;
  start: () => void;
  finish: () => void;
  retire: () => void;
  /** Makes this phone the one that records. */
  takeOver: () => Promise<void>;
  requestDeletion: () => void;
  /** Now and then, brings the trip record's totals up to date. */
  review: () => void;
}

interface Crew {
  records: Records;
  recorder: Recorder;
  tracker: Tracker;
  history: History;
}

export function appointMarshal(
  context: RallyContext,
  { records, recorder, tracker, history }: Crew,
): Marshal {
  const { device, event, log, drive, userId, tripId, recorderId } = context;
  const totalsDue = onceEvery(3 * MINUTE);

  function amend(change: Partial<Trip>): void {
    const { trip } = log.getState();
    const { reading } = drive.getState();
    if (!trip) return;
    const totals = reading && {
      distanceKm: reading.distanceM / 1000,
      movingSeconds: reading.movingS,
    };
    records.save({
      kind: "trip",
      record: { ...trip, ...totals, ...change, revision: trip.revision + 1 },
    });
  }

  return {
    completeChecklist: () =>
      records.save({ kind: "checklist", record: { id: tripId, doneAt: device.now() } }),

    start() {
      const { phase, checklistDone } = log.getState();
      const { event: published, participant } = event.getState();
      if (
        phase !== "notStarted" ||
        !checklistDone ||
        startWindow(published, device.now()) !== "open"
      )
        return;
      const startedAt = recorder.begin(FROM_THE_START);
      records.save({ kind: "trip", record: newTrip(participant, recorderId, startedAt) });
      device.buzz();
    },

    finish() {
      if (
        !isRecording(log.getState()) ||
        finishOffer(event.getState().event, drive.getState().reading) === "none"
      )
        return;
      amend({ state: "finished", finishedAt: tracker.end() });
      device.buzz();
    },

    retire() {
      if (isRecording(log.getState())) amend({ retiredAt: tracker.end() });
    },

    async takeOver() {
      // Without signal the trip goes on from where this phone last saw it.
      await Promise.allSettled([history.restore()]);
      const { phase, trip } = log.getState();
      if (phase !== "elsewhere" || !trip) return;
      const from = Math.max(
        recorder.begin(history.handover()),
        ...trip.stints.map((stint) => stint.from + 1),
      );
      amend({ stints: [...trip.stints, { recorderId, from }] });
    },

    requestDeletion() {
      records.save({
        kind: "deletion",
        record: { id: userId, userId, createdAt: device.now(), state: "pending" },
      });
    },

    review() {
      const { reading, now } = drive.getState();
      const moved =
        reading !== null && reading.distanceM / 1000 !== log.getState().trip?.distanceKm;
      if (moved && isRecording(log.getState()) && totalsDue(now)) amend({});
    },
  };
}
