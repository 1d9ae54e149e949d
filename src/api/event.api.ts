import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  startAfter,
  where,
} from "firebase/firestore/lite";

import { downloadCourse, type CourseSource, type PublishedCourse } from "../domain/course/download";
import { eventSchema, type RallyEvent } from "../domain/records/event";
import { participantSchema } from "../domain/records/participant";
import { readDocument } from "../domain/records/read-record";
import type { Enrolment } from "../domain/trip/enrolment";
import type { Backend } from "./backend";
import { withinDeadline } from "./failures";

export interface EventApi {
  readEnrolments: (userId: string) => Promise<Enrolment[]>;
  readCourse: (event: RallyEvent) => Promise<PublishedCourse>;
}

const PAGE_DOCUMENTS = 3000;

export function createEventApi({ lite }: Backend): EventApi {
  const source: CourseSource = {
    readEvent: async (eventId) =>
      readDocument(eventSchema, await withinDeadline(getDoc(doc(lite, "events", eventId)))),

    async readAll(name, equalTo, schema) {
      const filters = Object.entries(equalTo).map(([field, value]) => where(field, "==", value));
      const first = query(collection(lite, name), ...filters, limit(PAGE_DOCUMENTS));
      const records = [];
      for (let page = first; ;) {
        const { docs } = await withinDeadline(getDocs(page), 60);
        records.push(...docs.map((document) => readDocument(schema, document)));
        if (docs.length < PAGE_DOCUMENTS) return records;
        page = query(first, startAfter(docs.at(-1)));
      }
    },
  };

  return {
    async readEnrolments(userId) {
      const participants = await source.readAll("participants", { userId }, participantSchema);
      const events = await withinDeadline(
        Promise.all(participants.map(({ eventId }) => getDoc(doc(lite, "events", eventId)))),
      );
      // An old event that its organiser has deleted must not keep the driver out of today's.
      return participants.flatMap((participant, index) => {
        const event = events[index];
        return event?.exists() ? { participant, event: readDocument(eventSchema, event) } : [];
      });
    },
    readCourse: (event) => downloadCourse(source, event),
  };
}
