import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";

import type { DeletionRequest } from "../../src/domain/records/participant";
import { readIfPresent } from "./documents";

const progressSchema = z.object({ tripIds: z.array(z.string()) });

/** Every step may be repeated, so a retry finishes whatever the last attempt left. */
export async function eraseDriver(
  db: Firestore,
  auth: Auth,
  { id, userId }: DeletionRequest,
): Promise<void> {
  const driver = db.doc(`drivers/${userId}`);
  const [noted, participants, trips] = await Promise.all([
    driver.get(),
    db.collection("participants").where("userId", "==", userId).select().get(),
    db.collection("trips").where("userId", "==", userId).select().get(),
  ]);
  const tripIds = new Set([
    ...(readIfPresent(progressSchema, noted)?.tripIds ?? []),
    ...[...participants.docs, ...trips.docs].map((document) => document.id),
  ]);

  // The ids are noted in the commit that removes the only other way to find them. Once these
  // documents are gone, neither scoring nor standings can write anything more for the trips.
  const batch = db.batch().set(driver, { tripIds: [...tripIds] });
  for (const tripId of tripIds) {
    for (const collection of ["participants", "trips", "leaderboard"])
      batch.delete(db.doc(`${collection}/${tripId}`));
  }
  await batch.commit();

  // At the default 500 a second, a day's track would take three minutes.
  const writer = db.bulkWriter({ throttling: { initialOpsPerSecond: 5000 } });
  for (const tripId of tripIds) await db.recursiveDelete(db.doc(`trips/${tripId}`), writer);
  await writer.close();
  // Unlike deleteUser, this counts a user who is already gone as deleted.
  const [failure] = (await auth.deleteUsers([userId])).errors;
  if (failure) throw new Error(`The login could not be deleted: ${failure.error.message}`);
  await db.recursiveDelete(driver);
  await db.doc(`deletionRequests/${id}`).update({ state: "done" });
}
