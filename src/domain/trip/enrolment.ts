import { z } from "zod";

import { eventSchema } from "../records/event";
import { participantSchema } from "../records/participant";
import { windowClosesAt } from "./phase";

export const enrolmentSchema = z.object({ participant: participantSchema, event: eventSchema });
export type Enrolment = z.output<typeof enrolmentSchema>;

/** Of a driver's events: the one with an active trip, else the next, else the latest. */
export function chooseEnrolment(
  enrolments: readonly Enrolment[],
  now: number,
): Enrolment | undefined {
  const byDate = [...enrolments].sort((a, b) => a.event.startAt - b.event.startAt);
  return (
    byDate.findLast(({ participant }) => participant.status === "started") ??
    byDate.find(({ event }) => windowClosesAt(event) >= now) ??
    byDate.at(-1)
  );
}
