import type { Firestore, QueryDocumentSnapshot } from "firebase-admin/firestore";

import type { Roadbook } from "../../../src/domain/course/roadbook";
import { batchMarkerSchema, MAX_BATCH_POINTS } from "../../../src/domain/records/batch";
import { tripSchema, type Point } from "../../../src/domain/records/trip";
import { offenceOf, type Offence } from "../../../src/domain/scoring/penalties";
import { scorePoints, type Score, type Scored } from "../../../src/domain/scoring/score";
import { creditedKm } from "../../../src/domain/trip/phase";
import { round, SECOND } from "../../../src/domain/units";
import { readEvent, roadbookOf } from "../course";
import { commitIfUnchanged, readIfPresent, readWellFormed } from "../documents";
import { refreshStanding } from "../standings/standing";
import {
  BLANK_LEDGER,
  bookmarkIfDue,
  ledgerRef,
  ledgerSchema,
  rewindTo,
  scoredThrough,
  termsChangedAt,
  type Ledger,
} from "./ledger";
import { settlePenalties } from "./penalties";
import { announcedPoints, pointsAfter } from "./track";

// Markers are the work queue: each is deleted in the commit that scores its points. Whoever
// commits carries on until the queue is empty, so a run that is overtaken can simply stop.

/** Shorter than the wait before a retry, so that a retry takes over whatever its failed run left. */
const PATIENCE_MS = 8 * SECOND;

async function waitingMarkers(db: Firestore, tripId: string): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await db.collection(`trips/${tripId}/batches`).get();
  return docs.sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis());
}

async function scorePages(
  roadbook: Roadbook,
  from: Score,
  pages: AsyncIterable<Point[]> | Iterable<Point[]>,
  onStep: (before: Score, after: Score) => void,
): Promise<Scored> {
  let score = from;
  const offences = new Map<number, Offence>();
  for await (const page of pages) {
    for (let first = 0; first < page.length; first += MAX_BATCH_POINTS) {
      const step = scorePoints(roadbook, score, page.slice(first, first + MAX_BATCH_POINTS));
      for (const offence of step.offences) offences.set(offence.at, offence);
      onStep(score, step.score);
      score = step.score;
    }
  }
  return { score, offences: [...offences.values()] };
}

type Outcome = "scored" | "overtaken" | "gone";

async function scoreWaiting(
  db: Firestore,
  tripId: string,
  waiting: QueryDocumentSnapshot[],
): Promise<Outcome> {
  const tripRef = db.doc(`trips/${tripId}`);
  const rowRef = db.doc(`leaderboard/${tripId}`);
  // The markers are read again with the ledger, so that one scored meanwhile is not taken for a late one.
  const [tripDoc, ledgerDoc, rowDoc, ...markerDocs] = await db.getAll(
    tripRef,
    ledgerRef(db, tripId),
    rowRef,
    ...waiting.map(({ ref }) => ref),
  );
  const trip = readIfPresent(tripSchema, tripDoc);
  if (!trip || !ledgerDoc) return "gone";
  const ledger = readIfPresent(ledgerSchema, ledgerDoc) ?? BLANK_LEDGER;
  const markers = readWellFormed(batchMarkerSchema, markerDocs);
  const changedAt = markers.reduce(
    (ts, { times }) => Math.min(ts, ...times),
    termsChangedAt(ledger, trip),
  );
  if (changedAt === Infinity && !markerDocs.some(({ exists }) => exists)) return "scored";
  if (!rowDoc?.exists && !(await refreshStanding(db, tripId))) return "gone";

  const batch = db.batch();
  const inOrder = changedAt > scoredThrough(ledger.score);
  const [event, from, fresh] = await Promise.all([
    readEvent(db, trip.eventId),
    inOrder ? ledger.score : rewindTo(batch, tripRef, changedAt),
    inOrder ? announcedPoints(db, trip, markers) : null,
  ]);
  const { score, offences } = await scorePages(
    await roadbookOf(db, event),
    from,
    fresh ? [fresh] : pointsAfter(db, trip, scoredThrough(from)),
    (before, after) => bookmarkIfDue(batch, tripRef, before, after),
  );
  if (!inOrder || offences.length > 0 || offenceOf(from.speeding.run)) {
    await settlePenalties(
      batch,
      tripRef,
      offences,
      from.speeding.run?.at ?? scoredThrough(from) + 1,
    );
  }

  for (const { ref } of markerDocs) batch.delete(ref);
  // An update fails once deletion has removed the row, so a run in flight brings nothing back.
  batch.update(rowRef, {
    kmDone: creditedKm(event, trip, round(score.progress.km, 3)),
    lastPointAt: score.last && new Date(score.last.ts),
    updatedAt: new Date(),
  });
  const next: Ledger = {
    score,
    stints: trip.stints.length,
    finishedAt: trip.finishedAt,
    rescore: false,
  };
  if (!(await commitIfUnchanged(batch, ledgerDoc, next))) return "overtaken";
  if (trip.state === "finished") await refreshStanding(db, tripId);
  return "scored";
}

async function drain(
  db: Firestore,
  tripId: string,
  first: QueryDocumentSnapshot[],
): Promise<Outcome> {
  let waiting = first;
  do {
    const outcome = await scoreWaiting(db, tripId, waiting);
    if (outcome !== "scored") return outcome;
    waiting = await waitingMarkers(db, tripId);
  } while (waiting.length > 0);
  return "scored";
}

/** Scores a new batch, unless the run for an earlier one is under way and will come to it. */
export async function scoreBatch(db: Firestore, tripId: string, markerId: string): Promise<void> {
  const waiting = await waitingMarkers(db, tripId);
  const [oldest] = waiting;
  if (!oldest) return;
  if (oldest.id === markerId || Date.now() - oldest.createTime.toMillis() > PATIENCE_MS) {
    if ((await drain(db, tripId, waiting)) === "overtaken") await scoreBatch(db, tripId, markerId);
  }
}

/** Brings the score up to date with the trip and everything uploaded so far. */
export async function scoreTrip(db: Firestore, tripId: string): Promise<void> {
  if ((await drain(db, tripId, await waitingMarkers(db, tripId))) === "overtaken")
    await scoreTrip(db, tripId);
}

/** Scores every point again, against the course as it is now. */
export async function rescoreTrip(db: Firestore, tripId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(db.doc(`trips/${tripId}`));
    if (exists) transaction.set(ledgerRef(db, tripId), { rescore: true }, { merge: true });
  });
  await scoreTrip(db, tripId);
}
