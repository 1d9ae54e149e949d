import { randomUUID } from "node:crypto";

import { DEMO_EVENT_FILE, seedEvent } from "../../dev/demo/seed";
import { DEMO_PROJECT } from "../../dev/emulators/address";
import { planEvent } from "../../organiser/course/plan";
import { connectServer } from "../../organiser/server/connect";
import { pointSchema } from "../../src/domain/records/trip";

export const server = () => connectServer(DEMO_PROJECT);

const portOf = (name) => Number(process.env[name].split(":")[1]);
export const ports = () => ({
  auth: portOf("FIREBASE_AUTH_EMULATOR_HOST"),
  firestore: portOf("FIRESTORE_EMULATOR_HOST"),
});

export const doc = (path) => server().db.doc(path);
export const read = async (path) => (await doc(path).get()).data();
export const list = async (path) =>
  (await server().db.collection(path).get()).docs.map((document) => document.data());
export const serverPoints = async (tripId) =>
  (await list(`trips/${tripId}/trackPoints`))
    .map((point) => pointSchema.parse(point))
    .sort((a, b) => a.ts - b.ts);

let demoPlan;

/** A copy of the demo event that belongs to one test, with its own accounts. */
export async function freshEvent({ cars = 1, ...changes } = {}) {
  const demo = await (demoPlan ??= planEvent(DEMO_EVENT_FILE));
  const id = `test-${randomUUID().slice(0, 8)}`;
  const entrants = Array.from({ length: cars }, (_, n) => ({
    ...(demo.entrants[n] ?? {
      carNumber: 100 + n,
      displayName: `Crew ${n}`,
      vehicleModel: "Test car",
    }),
    email: `${id}-${n}@longwatt.test`,
  }));
  const plan = { ...demo, id, entrants, startAt: Date.now() - 60_000, ...changes };
  const seeded = await seedEvent(server(), plan);
  return {
    ...plan,
    cars: plan.entrants.map((entrant) => ({
      ...entrant,
      ...seeded.find(({ carNumber }) => carNumber === entrant.carNumber),
    })),
  };
}
