import type { Firestore } from "firebase-admin/firestore";
import type { z } from "zod";

import {
  leaderboardRowSchema,
  participantSchema,
  type LeaderboardRow,
  type Participant,
} from "../../src/domain/records/participant";
import { readDocument } from "../../src/domain/records/read-record";
import { tripSchema, type Trip } from "../../src/domain/records/trip";

export interface Car extends Participant {
  trip: Trip | undefined;
  row: LeaderboardRow | undefined;
}

export async function readOfEvent<T>(
  db: Firestore,
  collection: string,
  eventId: string,
  schema: z.ZodType<T>,
): Promise<T[]> {
  const { docs } = await db.collection(collection).where("eventId", "==", eventId).get();
  return docs.map((document) => readDocument(schema, document));
}

export async function readOfCar<T>(
  db: Firestore,
  collection: string,
  car: Car,
  schema: z.ZodType<T>,
): Promise<T[]> {
  const { docs } = await db.collection(`trips/${car.id}/${collection}`).get();
  return docs.map((document) => readDocument(schema, document));
}

/** An event's cars, by number. */
export async function readCars(db: Firestore, eventId: string): Promise<Car[]> {
  const [participants, trips, rows] = await Promise.all([
    readOfEvent(db, "participants", eventId, participantSchema),
    readOfEvent(db, "trips", eventId, tripSchema),
    readOfEvent(db, "leaderboard", eventId, leaderboardRowSchema),
  ]);
  const tripOf = new Map(trips.map((trip) => [trip.id, trip]));
  const rowOf = new Map(rows.map((row) => [row.participantId, row]));
  return participants
    .map((car) => ({ ...car, trip: tripOf.get(car.id), row: rowOf.get(car.id) }))
    .sort((a, b) => a.carNumber - b.carNumber);
}
