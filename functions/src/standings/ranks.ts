import { setTimeout as sleep } from "node:timers/promises";

import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import { leaderboardRowSchema } from "../../../src/domain/records/participant";
import { inRankOrder } from "../../../src/domain/trip/ranking";
import { SECOND } from "../../../src/domain/units";
import { commitIfUnchanged, readIfPresent, readWellFormed } from "../documents";

export const RANK_EVERY_MS = 4 * SECOND;

/** Which invocation has undertaken to rank the event next, and when. */
const turnSchema = z.object({ dueAt: z.number(), takenBy: z.string() });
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

/**
 * Sees that the board is ranked after a row changed at `changedAt`. However many cars upload,
 * one invocation waits for the next turn and the others return after a single read.
 */
export async function rankSoon(
  db: Firestore,
  eventId: string,
  changedAt: number,
  invocationId: string,
): Promise<void> {
  const turnDoc = await db.doc(`events/${eventId}/ranking/turn`).get();
  let turn = readIfPresent(turnSchema, turnDoc);
  // A turn that is already this invocation's means that it failed and is being retried.
  if (turn?.takenBy !== invocationId) {
    if (turn && turn.dueAt > changedAt) return;
    turn = {
      dueAt: Math.max(Date.now(), changedAt + 1, (turn?.dueAt ?? 0) + RANK_EVERY_MS),
      takenBy: invocationId,
    };
    // Whoever took the turn instead did so after this change, and so will see it.
    if (!(await commitIfUnchanged(db.batch(), turnDoc, turn))) return;
  }
  await sleep(Math.max(0, turn.dueAt - Date.now()));
  await rankNow(db, eventId);
}
