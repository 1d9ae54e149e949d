import type { DocumentReference, DocumentSnapshot, Firestore } from "firebase-admin/firestore";

import { LONGEST_STEP_MS } from "../../../src/domain/drive/fix";
import {
  batchMarkerSchema,
  MAX_BATCH_POINTS,
  type BatchMarker,
} from "../../../src/domain/records/batch";
import { tripSchema, type Trip } from "../../../src/domain/records/trip";
import { offenceOf, type Offence } from "../../../src/domain/scoring/penalties";
import { scorePoints } from "../../../src/domain/scoring/score";
import { creditedKm } from "../../../src/domain/trip/phase";
import { round } from "../../../src/domain/units";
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

// Markers are the work queue: each is deleted in the commit that scores its points. That commit
// fails if another run has moved the ledger meanwhile, and the loser starts again.

interface Job {
  trip: Trip;
  ledger: Ledger;
  ledgerDoc: DocumentSnapshot;
  markers: BatchMarker[];
  markerRefs: DocumentReference[];
  /** The earliest time whose score the job changes. */
  changedAt: number;
}

/** Null when there is nothing to do: the markers are already scored, or the trip is gone. */
function jobOf([tripDoc, ledgerDoc, ...markerDocs]: DocumentSnapshot[]): Job | null {
  const trip = readIfPresent(tripSchema, tripDoc);
  if (!trip || !ledgerDoc) return null;
  const ledger = readIfPresent(ledgerSchema, ledgerDoc) ?? BLANK_LEDGER;
  const markers = readWellFormed(batchMarkerSchema, markerDocs);
  const markerRefs = markerDocs.flatMap(({ exists, ref }) => (exists ? ref : []));
  const changedAt = markers.reduce(
    (ts, { times }) => Math.min(ts, ...times),
    termsChangedAt(ledger, trip),
  );
  if (changedAt === Infinity && markerRefs.length === 0) return null;
  return { trip, ledger, ledgerDoc, markers, markerRefs, changedAt };
}

function readWithTrip(
  db: Firestore,
  tripId: string,
  markers: DocumentReference[],
): Promise<DocumentSnapshot[]> {
  return db.getAll(db.doc(`trips/${tripId}`), ledgerRef(db, tripId), ...markers);
}

/** Says whether it got to commit. */
async function runJob(
  db: Firestore,
  { trip, ledger, ledgerDoc, markers, markerRefs, changedAt }: Job,
): Promise<boolean> {
  const tripRef = db.doc(`trips/${trip.id}`);
  const batch = db.batch();
  const inOrder = changedAt > scoredThrough(ledger.score);
  const [event, from, fresh] = await Promise.all([
    readEvent(db, trip.eventId),
    inOrder ? ledger.score : rewindTo(batch, tripRef, changedAt),
    inOrder ? announcedPoints(db, trip, markers) : null,
  ]);

  const roadbook = await roadbookOf(db, event);
  const offences = new Map<number, Offence>();
  let score = from;
  for await (const page of fresh ? [fresh] : pointsAfter(db, trip, scoredThrough(from))) {
    while (page.length > 0) {
      const step = scorePoints(roadbook, score, page.splice(0, MAX_BATCH_POINTS));
      // A run that was going on is reported afresh, and may turn out to have been too short.
      if (score.speeding.run) offences.delete(score.speeding.run.at);
      for (const offence of step.offences) offences.set(offence.at, offence);
      bookmarkIfDue(batch, tripRef, score, step.score);
      score = step.score;
    }
  }
  if (!inOrder || offences.size > 0 || offenceOf(from.speeding.run)) {
    await settlePenalties(
      batch,
      tripRef,
      [...offences.values()],
      from.speeding.run?.at ?? scoredThrough(from) + 1,
    );
  }

  for (const ref of markerRefs) batch.delete(ref);
  // An update fails once deletion has removed the row, so a run in flight brings nothing back.
  batch.update(db.doc(`leaderboard/${trip.id}`), {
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
  return commitIfUnchanged(batch, ledgerDoc, next);
}

/** Brings the score up to date with the trip and everything uploaded so far. */
export async function scoreTrip(db: Firestore, tripId: string): Promise<void> {
  const { docs } = await db.collection(`trips/${tripId}/batches`).select().get();
  // The markers are read again with the ledger, so that one scored meanwhile is not taken for a late one.
  const job = jobOf(
    await readWithTrip(
      db,
      tripId,
      docs.map(({ ref }) => ref),
    ),
  );
  const settled = !job || (await runJob(db, job));
  // This also makes the row, if its absence is what stopped the commit.
  const entered = await refreshStanding(db, tripId);
  if (entered && !settled) await scoreTrip(db, tripId);
}

/** The usual batch carries straight on from the last, and is scored without a single query. */
export async function scoreBatch(
  db: Firestore,
  tripId: string,
  marker: DocumentSnapshot,
): Promise<void> {
  const job = jobOf([...(await readWithTrip(db, tripId, [])), marker]);
  if (!job) return;
  const stepMs = job.changedAt - (job.ledger.score.last?.ts ?? job.trip.startedAt - 1);
  const usual = job.trip.state === "active" && stepMs > 0 && stepMs <= LONGEST_STEP_MS;
  if (!usual || !(await runJob(db, job))) await scoreTrip(db, tripId);
}

/** Scores every point again, against the course as it is now. */
export async function rescoreTrip(db: Firestore, tripId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(db.doc(`trips/${tripId}`));
    if (exists) transaction.set(ledgerRef(db, tripId), { rescore: true }, { merge: true });
  });
  await scoreTrip(db, tripId);
}
