import { FieldValue } from "firebase-admin/firestore";
import pMap from "p-map";
import { z } from "zod";

import { readIfPresent } from "../../functions/src/documents";
import { derivedId } from "../../src/domain/records/ids";
import type { Entrant } from "../input/entries";
import { InputError } from "../input/problems";
import { readCars, type Car } from "../server/cars";
import type { Server } from "../server/connect";
import { ensureAccount, findAccounts } from "./accounts";
import type { Step } from "./step";

/** The numbers that publishing has entered. One with no car any more was deleted at its driver's request. */
const rosterSchema = z.object({ carNumbers: z.array(z.int()) });

function stepFor<T extends { carNumber: number }>(
  verb: string,
  cars: readonly T[],
  apply: (car: T) => Promise<unknown>,
): Step[] {
  if (cars.length === 0) return [];
  let done = 0;
  const numbers =
    cars.length > 20
      ? `${cars.length} cars`
      : `car ${cars.map(({ carNumber }) => carNumber).join(", ")}`;
  const run: Step["run"] = (onProgress) =>
    pMap(cars, (car) => apply(car).then(() => onProgress(++done / cars.length)), {
      concurrency: 5,
    });
  return [{ sentence: `${verb} ${numbers}`, run }];
}

/** A driver is known by their email address. Status and trips are never touched. */
export async function carSteps(
  { db, auth }: Server,
  eventId: string,
  entrants: readonly Entrant[],
  linksPath: string,
): Promise<{ steps: Step[]; notes: string[] }> {
  const roster = db.doc(`events/${eventId}/publishing/roster`);
  const [cars, accounts, rosterDoc] = await Promise.all([
    readCars(db, eventId),
    findAccounts(auth, entrants),
    roster.get(),
  ]);
  const unlisted = new Map<string | undefined, Car>(cars.map((car) => [car.userId, car]));
  const vanished = new Set(readIfPresent(rosterSchema, rosterDoc)?.carNumbers);
  for (const { carNumber } of cars) vanished.delete(carNumber);

  const added: Entrant[] = [];
  const changed: (Entrant & { id: string })[] = [];
  const notes: string[] = [];
  for (const entrant of entrants) {
    const userId = accounts.get(entrant.email)?.uid;
    const car = unlisted.get(userId);
    unlisted.delete(userId);
    if (car) {
      const differs =
        car.carNumber !== entrant.carNumber ||
        car.displayName !== entrant.displayName ||
        car.vehicleModel !== entrant.vehicleModel;
      if (differs) changed.push({ ...entrant, id: car.id });
    } else if (vanished.has(entrant.carNumber) && !userId) {
      notes.push(
        `Car ${entrant.carNumber} is not entered again: its driver had their data deleted. Publishing once without that row frees the number.`,
      );
    } else {
      added.push(entrant);
    }
  }

  for (const { carNumber } of [...unlisted.values()].filter(({ trip }) => trip)) {
    if (entrants.some((entrant) => entrant.carNumber === carNumber)) {
      throw new InputError(
        `Car ${carNumber} has already started under another email address, and its trip cannot be handed over.`,
      );
    }
    notes.push(`Car ${carNumber} is not in the entry list, but stays because it has a trip.`);
  }

  const carNumbers = entrants.map(({ carNumber }) => carNumber);
  const steps = [
    ...stepFor(
      "Remove",
      [...unlisted.values()].filter(({ trip }) => !trip),
      ({ id, carNumber }) =>
        db.runTransaction(async (transaction) => {
          if ((await transaction.get(db.doc(`trips/${id}`))).exists) return;
          transaction
            .delete(db.doc(`participants/${id}`))
            .set(roster, { carNumbers: FieldValue.arrayRemove(carNumber) }, { merge: true });
        }),
    ),
    ...stepFor("Update", changed, ({ id, carNumber, displayName, vehicleModel }) =>
      db.doc(`participants/${id}`).update({ carNumber, displayName, vehicleModel }),
    ),
    ...stepFor("Enter", added, async (entrant) => {
      const { email, ...details } = entrant;
      const userId = await ensureAccount(auth, entrant, accounts.get(email), linksPath);
      const id = derivedId("participant", eventId, userId);
      await db
        .doc(`participants/${id}`)
        .create({ ...details, id, userId, eventId, status: "registered" });
    }),
  ];
  if (
    steps.length > 0 ||
    !rosterDoc.exists ||
    [...vanished].some((carNumber) => !carNumbers.includes(carNumber))
  ) {
    steps.push({ sentence: "Note the car numbers in use", run: () => roster.set({ carNumbers }) });
  }
  return { steps, notes };
}
