import { z } from "zod";

import type { Course } from "../domain/course/course";
import {
  checkpointSchema,
  eventSchema,
  speedZoneSchema,
  type RallyEvent,
} from "../domain/records/event";
import type { Position } from "../domain/records/fields";
import type { Vault } from "./vault";

// Each number was checked when it was downloaded. Doing so again would delay the first fix of every start.
const list = <T>(): z.ZodType<T[]> => z.custom<T[]>(Array.isArray);

const editionSchema = z.object({
  version: eventSchema.shape.courseVersion,
  course: z.object({
    route: z.object({ lat: list<number>(), lng: list<number>(), kmMark: list<number>() }),
    checkpoints: z.array(checkpointSchema),
    speedZones: z.array(speedZoneSchema.extend({ polygon: list<Position>() })),
  }),
});

export interface Edition {
  version: RallyEvent["courseVersion"];
  course: Course;
}

export function loadEdition(vault: Vault): Edition | undefined {
  return vault.read("records", "course", editionSchema);
}

/** One write, so that a phone never holds half a course. */
export function saveEdition(vault: Vault, edition: Edition): void {
  vault.write("records", "course", JSON.stringify(edition));
}
