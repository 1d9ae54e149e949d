import { setTimeout as sleep } from "node:timers/promises";

import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { leaderboardRowSchema } from "../../../src/domain/records/participant";
import { inRankOrder } from "../../../src/domain/trip/ranking";
import { clamp, SECOND } from "../../../src/domain/units";
import { commitIfUnchanged, readIfPresent, readWellFormed } from "../documents";

export const RANK_EVERY_MS = 4 * SECOND;
export const WAIT_SLICE_MS = 400;

/** When the event is next to be ranked. */
const turnSchema = z.object({ dueAt: z.number() });
const storedRowSchema = leaderboardRowSchema.extend({ id: z.string() });

async function rankNow(db: Firestore, eventId: string): Promise<void> {
  // Two passes that each write only their changed rows could leave a rank twice. One must lose.
  const lastPass = await db.doc(`events/${eventId}/ranking/pass`).get();
  const { docs } = await db.collection("leaderboard").where("eventId", "==", eventId).get();
  const batch = db.batch();
  inRankOrder(readWellFormed(storedRowSchema, docs)).forEach(({ id, rank }, index) => {
    if (rank !== index + 1) batch.update(db.doc(`leaderboard/${id}`), { rank: index + 1 });
  });
  if (!(await commitIfUnchanged(batch, lastPass, { at: new Date() }))) await rankNow(db, eventId);
}

/** Turns only move forward, so what an instance last saw of one stays true. */
const bookedUntil = new Map<string, number>();

/**
 * Sees that the board is ranked after a row changed at `changedAt`. However many cars upload,
 * one change books the next turn and the others mostly cost nothing.
 */
export async function bookTurn(db: Firestore, eventId: string, changedAt: number): Promise<void> {
  if ((bookedUntil.get(eventId) ?? 0) > changedAt) return;
  const turn = await db.doc(`events/${eventId}/ranking/turn`).get();
  const lastDueAt = readIfPresent(turnSchema, turn)?.dueAt ?? 0;
  bookedUntil.set(eventId, lastDueAt);
  if (lastDueAt > changedAt) return;
  const dueAt = Math.max(Date.now(), changedAt + 1, lastDueAt + RANK_EVERY_MS);
  if (!(await commitIfUnchanged(db.batch(), turn, { dueAt })))
    await bookTurn(db, eventId, changedAt);
}

/**
 * Ranks when the turn is due. Until then it waits in slices, each of which triggers the next:
 * the emulator runs one trigger at a time, and one long wait would hold up all scoring.
 */
export async function takeTurn(
  db: Firestore,
  eventId: string,
  turn: DocumentSnapshot | undefined,
): Promise<void> {
  const dueAt = readIfPresent(turnSchema, turn)?.dueAt;
  if (!turn || !dueAt) return;
  const waitMs = dueAt - Date.now();
  await sleep(clamp(waitMs, 0, WAIT_SLICE_MS));
  await (waitMs > WAIT_SLICE_MS
    ? turn.ref.update({ waitedUntil: Date.now() })
    : rankNow(db, eventId));
}
