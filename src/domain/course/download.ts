import type { z } from "zod";

import {
  checkpointSchema,
  routePartSchema,
  routePointSchema,
  speedZoneSchema,
  type RallyEvent,
} from "../records/event";
import { assembleCourse, type Course } from "./course";
import { verticesOf, type RouteVertex } from "./route";

/** How the phone, the functions or the organiser's tool reads Firestore. */
export interface CourseSource {
  readEvent: (eventId: string) => Promise<RallyEvent>;
  readAll: <T>(
    collection: string,
    equalTo: Record<string, string>,
    schema: z.ZodType<T>,
  ) => Promise<T[]>;
}

export interface PublishedCourse {
  event: RallyEvent;
  course: Course;
}

async function readParts(
  source: CourseSource,
  eventId: string,
  routeVersion: string,
): Promise<(RouteVertex & { seq: number })[]> {
  const parts = await source.readAll("routeParts", { eventId, routeVersion }, routePartSchema);
  return parts.flatMap((part) =>
    verticesOf(part).map((vertex, index) => ({ ...vertex, seq: part.seq + index })),
  );
}

/** One whole edition of the course: a download that a new edition overtook is done again. */
export async function downloadCourse(
  source: CourseSource,
  known: RallyEvent,
): Promise<PublishedCourse> {
  const { id: eventId, routeVersion } = known;
  const [routePoints, checkpoints, speedZones] = await Promise.all([
    routeVersion
      ? readParts(source, eventId, routeVersion)
      : source.readAll("routePoints", { eventId }, routePointSchema),
    source.readAll("checkpoints", { eventId }, checkpointSchema),
    source.readAll("speedZones", { eventId }, speedZoneSchema),
  ]);
  const event = await source.readEvent(eventId);
  if (event.courseVersion !== known.courseVersion) return downloadCourse(source, event);
  return { event, course: assembleCourse({ routePoints, checkpoints, speedZones }) };
}
