import type { DocumentReference, WriteBatch } from "firebase-admin/firestore";

import { derivedId } from "../../../src/domain/records/ids";
import { penaltySchema, type Penalty } from "../../../src/domain/records/penalty";
import type { Offence } from "../../../src/domain/scoring/penalties";
import { SECOND } from "../../../src/domain/units";
import { readWellFormed } from "../documents";

// Merging only these fields keeps a void that the organiser wrote a moment ago.
const scoredFields = penaltySchema.omit({ reason: true, voidReason: true });

function voidCovers(penalty: Penalty, offence: Offence): boolean {
  return (
    penalty.voidReason !== null &&
    penalty.evidence !== null &&
    penalty.at <= offence.at + offence.durationS * SECOND &&
    offence.at <= penalty.at + penalty.durationS * SECOND
  );
}

/** Makes the scored penalties from `since` on match `offences`. The organiser's decisions stand. */
export async function settlePenalties(
  batch: WriteBatch,
  trip: DocumentReference,
  offences: readonly Offence[],
  since: number,
): Promise<void> {
  const penalties = trip.collection("penalties");
  const [recent, voided] = await Promise.all([
    penalties.where("at", ">=", new Date(since)).get(),
    penalties.where("voidReason", "!=", null).get(),
  ]);
  const voids = readWellFormed(penaltySchema, voided.docs);
  const standing = new Map(
    offences
      .filter((offence) => !voids.some((penalty) => voidCovers(penalty, offence)))
      .map((offence) => [derivedId("penalty", trip.id, offence.at), offence]),
  );

  for (const document of recent.docs) {
    const [penalty] = readWellFormed(penaltySchema, [document]);
    if (penalty?.evidence && penalty.voidReason === null && !standing.has(penalty.id)) {
      batch.delete(document.ref, { lastUpdateTime: document.updateTime });
    }
  }
  for (const [id, offence] of standing) {
    batch.set(penalties.doc(id), scoredFields.encode({ ...offence, id, tripId: trip.id }), {
      merge: true,
    });
  }
}
