import { isDeepStrictEqual } from "node:util";

import type { Firestore } from "firebase-admin/firestore";

import {
  leaderboardRowSchema,
  participantSchema,
  UNRANKED,
  type LeaderboardRow,
  type Participant,
} from "../../../src/domain/records/participant";
import { penaltySchema, totalPenaltyPoints } from "../../../src/domain/records/penalty";
import { tripSchema, type Trip } from "../../../src/domain/records/trip";
import { creditedKm, statusOf } from "../../../src/domain/trip/phase";
import { round, SECOND } from "../../../src/domain/units";
import { readEvent } from "../course";
import { commitIfUnchanged, readIfPresent, readWellFormed } from "../documents";
import { BLANK_LEDGER, ledgerRef, ledgerSchema } from "../scoring/ledger";
import { entryRef } from "./entry";

type FinishFields = Pick<LeaderboardRow, "kmDone" | "missedCheckpoints" | "elapsedS">;

async function finishFields(
  db: Firestore,
  participant: Participant,
  trip: Trip | null,
  kmDone: number,
  reached: string[],
): Promise<FinishFields> {
  if (!trip?.finishedAt) return { kmDone, missedCheckpoints: 0, elapsedS: null };
  const [event, checkpoints] = await Promise.all([
    readEvent(db, trip.eventId),
    db.collection("checkpoints").where("eventId", "==", trip.eventId).select().get(),
  ]);
  const counted = new Set([...reached, ...participant.creditedCheckpointIds]);
  return {
    kmDone: creditedKm(event, trip, kmDone),
    missedCheckpoints: checkpoints.docs.filter(({ id }) => !counted.has(id)).length,
    elapsedS: Math.round((trip.finishedAt - trip.startedAt) / SECOND),
  };
}

/**
 * Derives a participant's status, event access and row from what is stored now, so it may run
 * for any cause, in any order and any number of times. Says whether the participant exists.
 */
export async function refreshStanding(db: Firestore, participantId: string): Promise<boolean> {
  const participantRef = db.doc(`participants/${participantId}`);
  const tripRef = db.doc(`trips/${participantId}`);
  const rowRef = db.doc(`leaderboard/${participantId}`);

  const [participantDoc, tripDoc, ledgerDoc, rowDoc] = await db.getAll(
    participantRef,
    tripRef,
    ledgerRef(db, participantId),
    rowRef,
  );
  const participant = readIfPresent(participantSchema, participantDoc);
  if (!participant || !rowDoc) {
    await rowRef.delete();
    return false;
  }

  const trip = readIfPresent(tripSchema, tripDoc);
  const { score } = readIfPresent(ledgerSchema, ledgerDoc) ?? BLANK_LEDGER;
  const [before] = readWellFormed(leaderboardRowSchema, [rowDoc]);
  const penalties = await tripRef.collection("penalties").select("points", "voidReason").get();
  const status = statusOf(participant, trip);
  const row: LeaderboardRow = {
    participantId,
    eventId: participant.eventId,
    rank: before?.rank ?? UNRANKED,
    carNumber: participant.carNumber,
    displayName: participant.displayName,
    penaltyPoints: totalPenaltyPoints(
      readWellFormed(penaltySchema.pick({ points: true, voidReason: true }), penalties.docs),
    ),
    status,
    lastPointAt: score.last?.ts ?? null,
    updatedAt: before?.updatedAt ?? 0,
    // Kilometres written to the row by hand stand until the car's next batch.
    ...(await finishFields(
      db,
      participant,
      trip,
      before?.kmDone ?? round(score.progress.km, 3),
      score.reached,
    )),
  };

  const retiredAt = trip?.retiredAt ?? participant.retiredAt;
  const batch = db.batch().set(entryRef(db, participant), {});
  // Touching the participant also keeps a new row from being made for one just deleted.
  if (!rowDoc.exists || status !== participant.status || retiredAt !== participant.retiredAt) {
    const unchanged = { lastUpdateTime: participantDoc?.updateTime };
    batch.update(
      participantRef,
      { status, retiredAt: retiredAt && new Date(retiredAt) },
      unchanged,
    );
  }
  const fresh = isDeepStrictEqual(row, before) ? row : { ...row, updatedAt: Date.now() };
  return (
    (await commitIfUnchanged(batch, rowDoc, leaderboardRowSchema.encode(fresh))) ||
    refreshStanding(db, participantId)
  );
}
