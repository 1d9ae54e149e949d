import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll } from "vitest";

import { connectServer } from "../../organiser/server/connect";
import { batchWrites } from "../../src/domain/records/batch";
import { documentOf } from "../../src/domain/records/outgoing";
import { T0 } from "./roads";

export const time = (seconds) => new Date(T0 + seconds * 1000);
export const POINT = {
  ts: T0,
  lat: 47,
  lng: 8,
  speedKmh: 50,
  accuracyM: 5,
  distanceM: 0,
  movingS: 0,
  warnedAt: null,
  mocked: false,
};

/** What the app itself would write for the trip "own". */
const entry = (kind, fields) =>
  documentOf({ kind, record: { id: "x", tripId: "own", revision: 2, ...fields } }).data;
const [point, marker] = batchWrites("own", "phone", [POINT]);
const span = { startAt: T0, endAt: T0 + 1000 };
export const VALID = {
  trackPoints: { ...point.data, id: "x" },
  batches: marker.data,
  stages: entry("stage", { checkpointId: "c", arrivedAt: T0, batteryPct: 50, energyKwh: 10 }),
  charges: entry("charge", { ...span, pctBefore: 20, pctAfter: 80, kwhAdded: 30, deleted: false }),
  breaks: entry("break", { ...span, deleted: false }),
  gaps: entry("gap", { ...span, cause: "noFix" }),
};
export const TRIP = entry("trip", {
  id: "own",
  participantId: "own",
  userId: "owner",
  eventId: "rally",
  state: "active",
  startedAt: T0,
  finishedAt: null,
  retiredAt: null,
  distanceKm: 1,
  movingSeconds: 60,
  stints: [{ recorderId: "phone", from: T0 }],
});
export const REQUEST = entry("deletion", {
  id: "owner",
  userId: "owner",
  createdAt: T0,
  state: "pending",
});

/** The owner and a rival are in one event; the stranger is in another. */
const WORLD = {
  "participants/own": { userId: "owner", eventId: "rally", status: "registered" },
  "participants/theirs": { userId: "rival", eventId: "rally" },
  "drivers/owner/entries/rally": {},
  "drivers/rival/entries/rally": {},
  "drivers/stranger/entries/other": {},
  "trips/own": TRIP,
};

export const WHO = ["owner", "rival", "stranger", "visitor"];

/** The rules in a project of their own, where no function runs. */
export function rulesUnderTest() {
  const projectId = `demo-rules-${process.pid}`;
  let environment;
  let clients;
  let present = [];

  beforeAll(async () => {
    setLogLevel("silent");
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync(process.env.LONGWATT_RULES ?? "firestore.rules", "utf8") },
    });
    clients = Object.fromEntries(
      WHO.map((who) => [
        who,
        (who === "visitor"
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(who)
        ).firestore(),
      ]),
    );
  });
  afterAll(() => environment.cleanup());

  /** Whether `who` may do `act`, in the usual world with these documents changed or, if null, absent. */
  return async function allowed(who, act, documents = {}) {
    const { db } = connectServer(projectId);
    const batch = db.batch();
    const wanted = {
      ...Object.fromEntries(present.map((path) => [path, null])),
      ...WORLD,
      ...documents,
    };
    for (const [path, data] of Object.entries(wanted))
      void (data ? batch.set(db.doc(path), data) : batch.delete(db.doc(path)));
    present = Object.keys(documents);
    await batch.commit();
    return act(clients[who]).then(
      () => true,
      (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
    );
  };
}
