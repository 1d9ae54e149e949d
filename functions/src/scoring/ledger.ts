import type { DocumentReference, Firestore, WriteBatch } from "firebase-admin/firestore";
import { z } from "zod";

import { absentAsNull } from "../../../src/domain/records/fields";
import type { Trip } from "../../../src/domain/records/trip";
import { BLANK_SCORE, scoreSchema, type Score } from "../../../src/domain/scoring/score";
import { MINUTE } from "../../../src/domain/units";
import { readIfPresent } from "../documents";

/** How far a trip has been scored, and on what terms. */
export const ledgerSchema = z.object({
  score: scoreSchema.default(BLANK_SCORE),
  stints: z.int().default(1),
  finishedAt: absentAsNull(z.number()),
  /** The organiser wants the whole trip scored again. */
  rescore: z.boolean().default(false),
});
export type Ledger = z.output<typeof ledgerSchema>;

export const BLANK_LEDGER: Ledger = ledgerSchema.parse({});

export function ledgerRef(db: Firestore, tripId: string): DocumentReference {
  return db.doc(`trips/${tripId}/scoring/ledger`);
}

export function scoredThrough(score: Score): number {
  return score.last?.ts ?? 0;
}

/** The earliest time from which the terms no longer hold: a takeover or a finish changes which points count. */
export function termsChangedAt(ledger: Ledger, trip: Trip): number {
  return Math.min(
    ledger.rescore ? 0 : Infinity,
    trip.stints[ledger.stints]?.from ?? Infinity,
    trip.finishedAt === ledger.finishedAt ? Infinity : (trip.finishedAt ?? 0) + 1,
  );
}

// A bookmark is the score at an earlier moment. Late points are scored from the one before them.
const BOOKMARK_EVERY_MS = 15 * MINUTE;
const bookmarkSchema = z.object({ score: scoreSchema });

export function bookmarkIfDue(
  batch: WriteBatch,
  trip: DocumentReference,
  before: Score,
  score: Score,
): void {
  const through = scoredThrough(score);
  if (
    Math.floor(through / BOOKMARK_EVERY_MS) ===
    Math.floor(scoredThrough(before) / BOOKMARK_EVERY_MS)
  )
    return;
  batch.set(trip.collection("bookmarks").doc(), { through, score });
}

/** The score as it stood before `ts`. Later bookmarks are dropped in `batch`. */
export async function rewindTo(
  batch: WriteBatch,
  trip: DocumentReference,
  ts: number,
): Promise<Score> {
  const bookmarks = trip.collection("bookmarks");
  const [earlier, later] = await Promise.all([
    bookmarks.where("through", "<", ts).orderBy("through", "desc").limit(1).get(),
    bookmarks.where("through", ">=", ts).select().get(),
  ]);
  for (const { ref } of later.docs) batch.delete(ref);
  return readIfPresent(bookmarkSchema, earlier.docs[0])?.score ?? BLANK_SCORE;
}
