import { z } from "zod";

import type { DocumentWrite } from "./batch";
import { breakSchema, chargeSchema, gapSchema, stageSchema } from "./entries";
import { instant, recordId } from "./fields";
import { deletionRequestSchema } from "./participant";
import { tripSchema } from "./trip";

/** Every record that a phone writes, apart from its track. */
export const outgoingSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("checklist"), record: z.object({ id: recordId, doneAt: instant }) }),
  z.object({ kind: z.literal("trip"), record: tripSchema }),
  z.object({ kind: z.literal("stage"), record: stageSchema }),
  z.object({ kind: z.literal("charge"), record: chargeSchema }),
  z.object({ kind: z.literal("break"), record: breakSchema }),
  z.object({ kind: z.literal("gap"), record: gapSchema }),
  z.object({ kind: z.literal("deletion"), record: deletionRequestSchema }),
]);
export type Outgoing = z.output<typeof outgoingSchema>;

export function keyOf({
  kind,
  record,
}: {
  kind: Outgoing["kind"];
  record: { id: string };
}): string {
  return `${kind}/${record.id}`;
}

export function revisionOf(item: Outgoing | undefined): number {
  return item && "revision" in item.record ? item.record.revision : 0;
}

export function documentOf(item: Outgoing): DocumentWrite {
  const { id } = item.record;
  const data = outgoingSchema.encode(item).record;
  switch (item.kind) {
    case "checklist":
      return {
        path: `participants/${id}`,
        data: { checklistDoneAt: new Date(item.record.doneAt) },
        merge: true,
      };
    case "trip":
      return { path: `trips/${id}`, data };
    case "deletion":
      return { path: `deletionRequests/${id}`, data };
    default:
      return { path: `trips/${item.record.tripId}/${item.kind}s/${id}`, data };
  }
}
