import { generateDrive } from "../../dev/synthetic/drive";
import { readEvent, roadbookOf } from "../../functions/src/course";
import { replay } from "../../organiser/replay/replay";
import { batchWrites } from "../../src/domain/records/batch";
import { penaltySchema } from "../../src/domain/records/penalty";
import { newTrip } from "../../src/domain/trip/new-trip";
import { tripSchema } from "../../src/domain/records/trip";
import { T0 } from "./roads";
import { doc, list, server } from "./server";

export const courseOf = async ({ id }, { db } = server()) =>
  (await roadbookOf(db, await readEvent(db, id))).course;

/** The first `seconds` of a careless drive, and what replaying it gives. */
export const carelessDrive = (course, seed, seconds = Infinity) =>
  replay(
    course,
    [...generateDrive(course, { seed, startAt: T0, carelessness: 0.7 })].slice(0, seconds),
  );

export const tripOf = (car, change = {}) =>
  tripSchema.encode({ ...newTrip(car, "phone", T0), ...change });
export const writeTrip = (car, change?) => doc(`trips/${car.id}`).set(tripOf(car, change));

export function upload(car, points, { recorderId = "phone", db = server().db } = {}) {
  return batchWrites(car.id, recorderId, points)
    .reduce((batch, { path, data }) => batch.set(db.doc(path), data), db.batch())
    .commit();
}

export function inBatches(points, size = () => 200) {
  const batches = [];
  for (const rest = [...points]; rest.length > 0;) batches.push(rest.splice(0, size()));
  return batches;
}

/** Split at random, with some batches repeated, in any order. */
export function jumbled(points, dice) {
  const split = () => inBatches(points, () => Math.ceil(dice.between(0, 120)));
  return [...split(), ...split().filter(() => dice.chance(0.3))]
    .map((batch) => [dice.between(0, 1), batch])
    .sort(([a], [b]) => a - b)
    .map(([, batch]) => batch);
}

export const parsePenalties = (documents) =>
  documents.map((data) => penaltySchema.parse(data)).sort((a, b) => a.at - b.at);
export const penaltiesOf = async (car) => parsePenalties(await list(`trips/${car.id}/penalties`));
