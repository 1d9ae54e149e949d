import { isDeepStrictEqual } from "node:util";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, type DocumentSnapshot } from "firebase-admin/firestore";
import { onDocumentCreated, onDocumentWritten, type Change } from "firebase-functions/v2/firestore";
import { z } from "zod";

import { deletionRequestSchema } from "../../src/domain/records/participant";
import { eraseDriver } from "./deletion";
import { readWellFormed, reportMalformed } from "./documents";
import { scoreBatch, scoreTrip } from "./scoring/score-trip";
import { entrySchema, withdrawUnlessEntered } from "./standings/entry";
import { bookTurn, takeTurn } from "./standings/ranks";
import { refreshStanding } from "./standings/standing";

// Events come at least once and in any order, so each handler works from what is stored now.

const db = getFirestore(initializeApp());
const quick = { retry: true, memory: "512MiB" } as const;
/** For whatever may go through a whole track. */
const thorough = { retry: true, memory: "1GiB", timeoutSeconds: 540 } as const;

function changed(
  change: Change<DocumentSnapshot> | undefined,
  ...fields: string[]
): change is Change<DocumentSnapshot> {
  return fields.some(
    (field) => !isDeepStrictEqual(change?.before.get(field), change?.after.get(field)),
  );
}

export const onBatch = onDocumentCreated(
  { ...thorough, document: "trips/{tripId}/batches/{markerId}" },
  ({ data, params }) => data && scoreBatch(db, params.tripId, data).catch(reportMalformed),
);

export const onTrip = onDocumentWritten(
  { ...thorough, document: "trips/{tripId}" },
  async ({ data, params }) => {
    if (!changed(data, "state", "startedAt", "finishedAt", "retiredAt", "stints")) return;
    await scoreTrip(db, params.tripId).catch(reportMalformed);
  },
);

export const onPenalty = onDocumentWritten(
  { ...quick, document: "trips/{tripId}/penalties/{id}" },
  async ({ data, params }) => {
    if (changed(data, "points", "voidReason"))
      await refreshStanding(db, params.tripId).catch(reportMalformed);
  },
);

export const onParticipant = onDocumentWritten(
  { ...quick, document: "participants/{id}" },
  async ({ data, params }) => {
    await refreshStanding(db, params.id).catch(reportMalformed);
    if (changed(data, "userId", "eventId")) {
      for (const entry of readWellFormed(entrySchema, [data.before]))
        await withdrawUnlessEntered(db, entry);
    }
  },
);

export const onRow = onDocumentWritten(
  { ...quick, document: "leaderboard/{id}" },
  async ({ data }) => {
    if (
      !changed(
        data,
        "eventId",
        "status",
        "kmDone",
        "missedCheckpoints",
        "penaltyPoints",
        "elapsedS",
        "carNumber",
      )
    )
      return;
    const rows = readWellFormed(z.object({ eventId: z.string() }), [data.before, data.after]);
    const changedAt = data.after.updateTime?.toMillis() ?? Date.now();
    for (const eventId of new Set(rows.map((row) => row.eventId)))
      await bookTurn(db, eventId, changedAt);
  },
);

export const onTurn = onDocumentWritten(
  { ...quick, document: "events/{eventId}/ranking/turn" },
  ({ data, params }) => takeTurn(db, params.eventId, data?.after),
);

export const onDeletionRequest = onDocumentCreated(
  { ...thorough, document: "deletionRequests/{id}" },
  async ({ data }) => {
    const [request] = readWellFormed(deletionRequestSchema, data ? [data] : []);
    if (request) await eraseDriver(db, getAuth(), request);
  },
);
