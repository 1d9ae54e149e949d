import { isDeepStrictEqual } from "node:util";

import type { Firestore, QueryDocumentSnapshot, WriteBatch } from "firebase-admin/firestore";

import { readWellFormed } from "../../functions/src/documents";
import { lengthOf, positionAtKm } from "../../src/domain/course/route";
import {
  checkpointSchema,
  eventSchema,
  type Checkpoint,
  type RallyEvent,
  type SpeedZone,
} from "../../src/domain/records/event";
import { derivedId } from "../../src/domain/records/ids";
import { kmBetween } from "../course/measure";
import type { EventPlan } from "../course/plan";
import { singleRing } from "../course/zones";
import { fingerprint, routeSteps } from "./route";
import type { Step } from "./step";

const SAME_PLACE_KM = 0.5;

/** Drivers' stages point at checkpoints by id, so one that is only renamed or only moved keeps its own. */
function withLastingIds(
  { id: eventId, checkpoints }: EventPlan,
  published: Checkpoint[],
): Checkpoint[] {
  const ids = new Map<number, string>();
  const unclaimed = new Set(published.sort((a, b) => a.order - b.order));
  for (const least of [2, 1]) {
    for (const planned of checkpoints.filter(({ order }) => !ids.has(order))) {
      const heir = [...unclaimed].find(
        (old) =>
          Number(old.name === planned.name) + Number(kmBetween(old, planned) <= SAME_PLACE_KM) >=
          least,
      );
      if (heir && unclaimed.delete(heir)) ids.set(planned.order, heir.id);
    }
  }
  return checkpoints.map((planned) => ({
    ...planned,
    eventId,
    id: ids.get(planned.order) ?? derivedId(eventId, fingerprint(planned)),
  }));
}

/** Puts the difference into `batch`, and describes it. */
function reconcile(
  db: Firestore,
  batch: WriteBatch,
  collection: string,
  published: QueryDocumentSnapshot[],
  wanted: { id: string }[],
): string {
  const stale = new Map(published.map((document) => [document.id, document]));
  const counts = { new: 0, changed: 0, removed: 0 };
  for (const record of wanted) {
    const old = stale.get(record.id)?.data();
    stale.delete(record.id);
    if (isDeepStrictEqual(old, record)) continue;
    batch.set(db.doc(`${collection}/${record.id}`), record);
    counts[old ? "changed" : "new"]++;
  }
  for (const { ref } of stale.values()) batch.delete(ref);
  counts.removed = stale.size;
  return Object.entries(counts)
    .flatMap(([kind, count]) => (count > 0 ? `${count} ${kind}` : []))
    .join(", ");
}

/** The event, its checkpoints and its zones change in one commit, so no phone sees half a course. */
export async function courseSteps(db: Firestore, plan: EventPlan): Promise<Step[]> {
  const { id, name, startAt, startWindowMin, route } = plan;
  const routeVersion = fingerprint(route);
  const [eventDoc, oldCheckpoints, oldZones, { lay, clear }] = await Promise.all([
    db.doc(`events/${id}`).get(),
    db.collection("checkpoints").where("eventId", "==", id).get(),
    db.collection("speedZones").where("eventId", "==", id).get(),
    routeSteps(db, plan, routeVersion),
  ]);

  const checkpoints = withLastingIds(plan, readWellFormed(checkpointSchema, oldCheckpoints.docs));
  const namesakes = new Map<string, number>();
  const zones = plan.zones.map((zone): SpeedZone => {
    namesakes.set(zone.name, (namesakes.get(zone.name) ?? 0) + 1);
    return {
      id: derivedId(id, "zone", zone.name, namesakes.get(zone.name) ?? 0),
      eventId: id,
      limitKmh: zone.limitKmh,
      polygon: singleRing(zone),
    };
  });
  const finish = positionAtKm(route, lengthOf(route));
  const event: RallyEvent = {
    id,
    name,
    startAt,
    startWindowMin,
    finishLat: finish.lat,
    finishLng: finish.lng,
    routeLengthKm: lengthOf(route),
    routeVersion,
    courseVersion: fingerprint([routeVersion, checkpoints, zones]),
  };

  const batch = db.batch().set(eventDoc.ref, eventSchema.encode(event));
  const before = new Map(Object.entries(eventSchema.safeParse(eventDoc.data()).data ?? {}));
  const changes = Object.entries({
    details:
      eventDoc.exists &&
      Object.entries(event)
        .flatMap(([field, value]) => (before.get(field) === value ? [] : field))
        .join(", "),
    checkpoints: reconcile(db, batch, "checkpoints", oldCheckpoints.docs, checkpoints),
    zones: reconcile(db, batch, "speedZones", oldZones.docs, zones),
  }).flatMap(([part, change]) => (change ? `${part}: ${change}` : []));

  const swap: Step = {
    sentence: [eventDoc.exists ? "Update the event" : "Create the event", ...changes].join("; "),
    run: () => batch.commit(),
  };
  return [...lay, ...(changes.length > 0 || !eventDoc.exists ? [swap] : []), ...clear];
}
