import { createHash } from "node:crypto";

import type { Firestore, WriteBatch } from "firebase-admin/firestore";
import pMap from "p-map";

import { routeThrough, vertexAt, verticesOf } from "../../src/domain/course/route";
import { routePartSchema, routePointSchema } from "../../src/domain/records/event";
import { derivedId } from "../../src/domain/records/ids";
import type { EventPlan } from "../course/plan";
import type { Step } from "./step";

const BATCH_WRITES = 500;
const PART_POINTS = 5000;

export function fingerprint(content: unknown): string {
  return createHash("sha256").update(JSON.stringify(content)).digest("hex").slice(0, 16);
}

async function inBatches<T>(
  db: Firestore,
  items: readonly T[],
  write: (batch: WriteBatch, item: T) => void,
  onProgress: (share: number) => void,
): Promise<void> {
  const starts = Array.from(
    { length: Math.ceil(items.length / BATCH_WRITES) },
    (_, index) => index * BATCH_WRITES,
  );
  let done = 0;
  await pMap(
    starts,
    async (start) => {
      const batch = db.batch();
      for (const item of items.slice(start, start + BATCH_WRITES)) write(batch, item);
      await batch.commit();
      onProgress(++done / starts.length);
    },
    { concurrency: 4 },
  );
}

/** A new route is laid beside the old one, which is cleared only once the event points at the new. */
export async function routeSteps(
  db: Firestore,
  { id: eventId, route }: EventPlan,
  routeVersion: string,
): Promise<{ lay: Step[]; clear: Step[] }> {
  const ofEvent = db.collection("routePoints").where("eventId", "==", eventId);
  const ofVersion = ofEvent.where("routeVersion", "==", routeVersion);
  const [all = 0, current = 0] = await Promise.all(
    [ofEvent, ofVersion].map(async (query) => (await query.count().get()).data().count),
  );

  const lay: Step = {
    sentence: `Write ${route.kmMark.length - current} route points`,
    async run(onProgress) {
      // The parts go first, so that having every point means having them too.
      const vertices = verticesOf(route);
      for (let seq = 0; seq < vertices.length; seq += PART_POINTS) {
        const part = {
          ...routeThrough(vertices.slice(seq, seq + PART_POINTS)),
          eventId,
          routeVersion,
          seq,
        };
        await db
          .doc(`routeParts/${derivedId(eventId, routeVersion, seq)}`)
          .set(routePartSchema.encode(part));
      }
      const written = new Set(
        (await ofVersion.select("seq").get()).docs.map((document): unknown => document.get("seq")),
      );
      const missing = [...route.kmMark.keys()].filter((seq) => !written.has(seq));
      await inBatches(
        db,
        missing,
        (batch, seq) => {
          const point = routePointSchema.encode({
            ...vertexAt(route, seq),
            eventId,
            seq,
            routeVersion,
          });
          batch.set(db.doc(`routePoints/${derivedId(eventId, routeVersion, seq)}`), point);
        },
        onProgress,
      );
    },
  };
  const clear: Step = {
    sentence: `Remove ${all - current} points of the earlier route`,
    async run(onProgress) {
      for (const collection of ["routeParts", "routePoints"]) {
        const { docs } = await db
          .collection(collection)
          .where("eventId", "==", eventId)
          .select("routeVersion")
          .get();
        const stale = docs.filter((document) => document.get("routeVersion") !== routeVersion);
        await inBatches(db, stale, (batch, { ref }) => batch.delete(ref), onProgress);
      }
    },
  };
  return { lay: current < route.kmMark.length ? [lay] : [], clear: all > current ? [clear] : [] };
}
