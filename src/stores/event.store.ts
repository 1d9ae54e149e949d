import { createStore, type StoreApi } from "zustand/vanilla";

import type { Course } from "../domain/course/course";
import { openRoadbook, type Roadbook } from "../domain/course/roadbook";
import type { Enrolment } from "../domain/trip/enrolment";

export interface EventState extends Enrolment {
  roadbook: Roadbook;
  /** Names the field of an update that could not be read. The last good version stays in use. */
  malformed: string | null;
}

export function createEventStore(enrolment: Enrolment, course: Course): StoreApi<EventState> {
  return createStore<EventState>(() => ({
    ...enrolment,
    roadbook: openRoadbook(course),
    malformed: null,
  }));
}
