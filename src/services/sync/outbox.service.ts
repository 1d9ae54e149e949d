import { z } from "zod";

import type { Verdict } from "../../api/uploads.api";
import { stoppedSince } from "../../domain/drive/reading";
import { batchWrites, MAX_BATCH_POINTS } from "../../domain/records/batch";
import { documentOf, type Outgoing } from "../../domain/records/outgoing";
import { SECOND } from "../../domain/units";
import { openCell } from "../../storage/cell";
import { openPointQueue } from "../../storage/point-queue";
import type { Track } from "../../storage/track";
import { isRecording } from "../../stores/log.store";
import type { RallyContext } from "../context";
import type { Records } from "../log/records.service";
import { hasElapsed } from "../timing";

/** Uploads whatever is unsynced, one request at a time. It sets no timer: it is pumped. */
export interface Outbox {
  /** Sends what is due. Settles when nothing more is. */
  pump: () => Promise<void>;
  /** The signal or the login is back, so there is no reason to wait any longer. */
  hurry: () => void;
  retry: (key: string) => void;
  discard: (key: string) => void;
  close: () => void;
}

/** Stands for all the refused track points where a record's key would. */
export const POINTS_KEY = "points";

const UPLOAD_EVERY_MS = { moving: 10 * SECOND, stopped: 60 * SECOND };
const DEADLINE_MS = 20 * SECOND;
/** Short enough to catch up promptly even if the phone never says that the signal is back. */
const LONGEST_BACKOFF_MS = 16 * SECOND;
const SMALLEST_SLOW_BATCH = 25;

interface Parcel {
  send: () => Promise<Verdict>;
  answer: (accepted: boolean) => void;
}

interface Sources {
  records: Records;
  track: Track;
  /** A refused trip or stage usually means that another phone has taken over. This finds out. */
  checkTrip: () => Promise<void>;
}

export function openOutbox(context: RallyContext, { records, track, checkTrip }: Sources): Outbox {
  const { vault, device, api, log, drive, sync, userId, tripId, recorderId } = context;
  const points = openPointQueue(vault, track.length);
  const backoff = openCell(
    vault,
    "backoff",
    z.object({ failures: z.int(), at: z.number() }),
    { failures: 0, at: 0 },
    ["recorder"],
  );
  let flight: { since: number; landed?: Promise<void> } | null = null;
  let batchSize = MAX_BATCH_POINTS;
  let pointsSentAt = -Infinity;
  let closed = false;

  function recordParcel(item: Outgoing): Parcel {
    return {
      async send() {
        if (item.kind === "deletion") return api.uploads.sendOnce(userId, documentOf(item));
        const verdict = await api.uploads.send(userId, [documentOf(item)]);
        if (verdict === "refused" && (item.kind === "trip" || item.kind === "stage"))
          await checkTrip();
        return verdict;
      },
      answer(accepted) {
        // The track follows an entry at once.
        if (item.kind !== "trip") pointsSentAt = -Infinity;
        records.answer(item, accepted);
      },
    };
  }

  function pointsParcel(): Parcel {
    const range = points.peek(batchSize);
    const size = range.to - range.from;
    const lastOfQueue = size === points.pending();
    const batch = [...track.slice(range.from, range.to)];
    const sentAt = device.now();
    return {
      send: async () =>
        batch.length > 0
          ? api.uploads.send(userId, batchWrites(tripId, recorderId, batch))
          : "accepted",
      answer(accepted) {
        // One refused point fails its whole batch, so a refused batch is halved until it is found.
        batchSize = accepted ? Math.min(MAX_BATCH_POINTS, batchSize * 2) : Math.ceil(size / 2);
        if (!accepted && size > 1) return;
        points.answer(range, accepted);
        pointsSentAt = lastOfQueue ? sentAt : -Infinity;
      },
    };
  }

  function pointsDue(): boolean {
    const { now, reading } = drive.getState();
    const everyMs =
      stoppedSince(reading, now) === null ? UPLOAD_EVERY_MS.moving : UPLOAD_EVERY_MS.stopped;
    return (
      points.pending() > 0 &&
      (!isRecording(log.getState()) || hasElapsed(pointsSentAt, everyMs, device.now()))
    );
  }

  function nextParcel(): Parcel | null {
    const { trip, unsynced, deletion } = log.getState();
    const tripAccepted =
      trip !== null && !unsynced.some(({ item, onServer }) => item.kind === "trip" && !onServer);
    const mayGo = ({ kind, record }: Outgoing): boolean =>
      deletion === "none" ? tripAccepted || !("tripId" in record) : kind === "deletion";
    const saved = unsynced.find(({ item, failed }) => !failed && mayGo(item));
    if (saved) return recordParcel(saved.item);
    return deletion === "none" && tripAccepted && pointsDue() ? pointsParcel() : null;
  }

  function setFailures(failures: number): void {
    if (failures !== backoff.get().failures) backoff.set({ failures, at: device.now() });
  }

  function launch(parcel: Parcel): void {
    const mine: NonNullable<typeof flight> = { since: device.now() };
    flight = mine;
    mine.landed = parcel
      .send()
      .catch((): Verdict => "unanswered")
      .then((verdict) => {
        // A request that was given up may still land. Sending it again does no harm.
        if (flight !== mine) return;
        setFailures(verdict === "unanswered" ? backoff.get().failures + 1 : 0);
        if (verdict !== "unanswered") parcel.answer(verdict === "accepted");
        flight = null;
        return pump();
      });
  }

  async function pump(): Promise<void> {
    if (closed) return;
    if (flight && hasElapsed(flight.since, DEADLINE_MS, device.now())) {
      flight = null;
      // On a very slow link a full batch might never make the deadline.
      batchSize = Math.max(Math.min(batchSize, SMALLEST_SLOW_BATCH), batchSize >> 1);
      setFailures(backoff.get().failures + 1);
    }
    const { failures, at } = backoff.get();
    const rested =
      failures === 0 ||
      hasElapsed(at, Math.min(LONGEST_BACKOFF_MS, SECOND * 2 ** (failures - 1)), device.now());
    const parcel = !flight && rested && nextParcel();
    if (parcel) launch(parcel);
    sync.setState({
      pendingPoints: points.pending(),
      refusedPoints: points.refused(),
      stalled: failures > 0,
    });
    await flight?.landed;
  }

  log.subscribe(({ unsynced }, before) => {
    if (unsynced !== before.unsynced) void pump();
  });

  return {
    pump,

    hurry() {
      flight = null;
      pointsSentAt = -Infinity;
      setFailures(0);
      void pump();
    },

    retry(key) {
      if (key === POINTS_KEY) points.retryRefused();
      else records.retry(key);
      pointsSentAt = -Infinity;
      void pump();
    },

    discard(key) {
      if (key === POINTS_KEY) points.discardRefused();
      else records.discard(key);
      if (!log.getState().trip) points.discardAll();
      void pump();
    },

    close() {
      closed = true;
      flight = null;
    },
  };
}
