import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import type { z } from "zod";

import { participantSchema } from "../../../src/domain/records/participant";

export const entrySchema = participantSchema.pick({ userId: true, eventId: true });
type Entry = z.output<typeof entrySchema>;

/** Rules cannot query, so this document is how they know that a user may read an event. */
export function entryRef(db: Firestore, { userId, eventId }: Entry): DocumentReference {
  return db.doc(`drivers/${userId}/entries/${eventId}`);
}

export async function withdrawUnlessEntered(db: Firestore, entry: Entry): Promise<void> {
  const cars = db
    .collection("participants")
    .where("userId", "==", entry.userId)
    .where("eventId", "==", entry.eventId);
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(cars)).empty) transaction.delete(entryRef(db, entry));
  });
}
