import type { Firestore, Query } from "firebase-admin/firestore";

import { downloadCourse, type CourseSource } from "../../src/domain/course/download";
import { openRoadbook, type Roadbook } from "../../src/domain/course/roadbook";
import { eventSchema, type RallyEvent } from "../../src/domain/records/event";
import { readDocument } from "../../src/domain/records/read-record";
import { readWellFormed } from "./documents";

export async function readEvent(db: Firestore, eventId: string): Promise<RallyEvent> {
  return readDocument(eventSchema, await db.doc(`events/${eventId}`).get());
}

function courseSource(db: Firestore): CourseSource {
  return {
    readEvent: (eventId) => readEvent(db, eventId),
    async readAll(collection, equalTo, schema) {
      const query = Object.entries(equalTo).reduce<Query>(
        (narrowed, [field, value]) => narrowed.where(field, "==", value),
        db.collection(collection),
      );
      return readWellFormed(schema, (await query.get()).docs);
    },
  };
}

const opened = new Map<
  string,
  { version: RallyEvent["courseVersion"]; roadbook: Promise<Roadbook> }
>();

/** An instance reads a course once, and again when its version changes. */
export function roadbookOf(db: Firestore, event: RallyEvent): Promise<Roadbook> {
  const known = opened.get(event.id);
  if (known?.version === event.courseVersion) return known.roadbook;
  const roadbook = downloadCourse(courseSource(db), event).then(({ course }) =>
    openRoadbook(course),
  );
  opened.set(event.id, { version: event.courseVersion, roadbook });
  roadbook.catch(() => opened.delete(event.id));
  return roadbook;
}
