import { z } from "zod";

import { recordId } from "./fields";
import { derivedId } from "./ids";
import type { Point, trackPointSchema } from "./trip";

export const MAX_BATCH_POINTS = 200;

/** Firestore has no trigger for a whole batch, so each one carries a marker for scoring to hear. */
export const batchMarkerSchema = z.object({
  recorderId: recordId,
  /** Its points' times in epoch milliseconds, from which their ids follow. */
  times: z.array(z.int()).min(1).max(MAX_BATCH_POINTS),
});

export type BatchMarker = z.output<typeof batchMarkerSchema>;

export function pointId(recorderId: string, ts: number): string {
  return derivedId(recorderId, ts);
}

export interface DocumentWrite {
  path: string;
  data: Record<string, unknown>;
  /** Leave the document's other fields as they are. */
  merge?: boolean;
}

/** Everything that one upload of `points` (oldest first) writes, in a form that any SDK takes. */
export function batchWrites(
  tripId: string,
  recorderId: string,
  points: readonly Point[],
): DocumentWrite[] {
  const times = points.map(({ ts }) => ts);
  const markerId = derivedId("batch", recorderId, times[0] ?? 0, times.length);
  return [
    ...points.map((point) => {
      const id = pointId(recorderId, point.ts);
      // Encoding through the schema would take a fifth of all the time spent on a fix.
      const dates = {
        ts: new Date(point.ts),
        warnedAt: point.warnedAt && new Date(point.warnedAt),
      };
      const data: z.input<typeof trackPointSchema> = { ...point, ...dates, id, tripId, recorderId };
      return { path: `trips/${tripId}/trackPoints/${id}`, data };
    }),
    {
      path: `trips/${tripId}/batches/${markerId}`,
      data: batchMarkerSchema.encode({ recorderId, times }),
    },
  ];
}
