import type { Firestore } from "firebase-admin/firestore";

import { pointId, type BatchMarker } from "../../../src/domain/records/batch";
import { trackPointSchema, type TrackPoint, type Trip } from "../../../src/domain/records/trip";
import { pointCounts } from "../../../src/domain/trip/stints";
import { readWellFormed } from "../documents";

const PAGE_POINTS = 10_000;

/** The points that count among those the markers announce, oldest first. */
export async function announcedPoints(
  db: Firestore,
  trip: Trip,
  markers: readonly BatchMarker[],
): Promise<TrackPoint[]> {
  const ids = new Set(
    markers.flatMap(({ recorderId, times }) => times.map((ts) => pointId(recorderId, ts))),
  );
  const unread = [...ids].map((id) => db.doc(`trips/${trip.id}/trackPoints/${id}`));
  const points: TrackPoint[] = [];
  while (unread.length > 0)
    points.push(
      ...readWellFormed(trackPointSchema, await db.getAll(...unread.splice(0, PAGE_POINTS))),
    );
  return points.filter((point) => pointCounts(trip, point)).sort((a, b) => a.ts - b.ts);
}

/** The points that count after `ts`, oldest first, a page at a time. */
export async function* pointsAfter(
  db: Firestore,
  trip: Trip,
  ts: number,
): AsyncGenerator<TrackPoint[]> {
  const inOrder = db.collection(`trips/${trip.id}/trackPoints`).orderBy("ts").limit(PAGE_POINTS);
  let page = inOrder.startAfter(new Date(ts));
  for (;;) {
    const { docs } = await page.get();
    yield readWellFormed(trackPointSchema, docs).filter((point) => pointCounts(trip, point));
    if (docs.length < PAGE_POINTS) return;
    page = inOrder.startAfter(docs.at(-1));
  }
}
