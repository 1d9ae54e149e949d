import { metresBetween } from "../geometry";
import type { RallyEvent } from "../records/event";
import type { Position } from "../records/fields";
import type { Participant, ParticipantStatus } from "../records/participant";
import type { Trip } from "../records/trip";
import { MINUTE } from "../units";

const FINISH_RADIUS_M = 150;
/** With less than this left, a finish counts as the whole route. */
const HOME_STRAIGHT_KM = 1;

/** Only the organiser lifts a `dnf`, so no upload, however late, undoes one. */
export function statusOf(participant: Participant, trip: Trip | null): ParticipantStatus {
  const newlyRetired = (trip?.retiredAt ?? 0) > (participant.retiredAt ?? 0);
  if (participant.status === "dnf" || newlyRetired) return "dnf";
  if (!trip) return "registered";
  return trip.state === "finished" ? "finished" : "started";
}

/** "elsewhere" is an active trip that another phone records. */
export type TripPhase = "notStarted" | "recording" | "elsewhere" | "finished" | "out";

export function phaseOf(
  participant: Participant,
  trip: Trip | null,
  recorderId: string,
): TripPhase {
  switch (statusOf(participant, trip)) {
    case "dnf":
      return "out";
    case "registered":
      return "notStarted";
    case "finished":
      return "finished";
    case "started":
      return trip?.stints.at(-1)?.recorderId === recorderId ? "recording" : "elsewhere";
  }
}

export function windowClosesAt(event: RallyEvent): number {
  return event.startAt + event.startWindowMin * MINUTE;
}

/** Both ends of the window count. */
export function startWindow(event: RallyEvent, at: number): "early" | "open" | "closed" {
  if (at < event.startAt) return "early";
  return at <= windowClosesAt(event) ? "open" : "closed";
}

/** "early" is at the finish with route still left, as at the start of a round trip. */
type FinishOffer = "none" | "early" | "arrived";

export function finishOffer(
  event: RallyEvent,
  car: { position: Position; km: number } | null,
): FinishOffer {
  if (
    !car ||
    metresBetween(car.position, { lat: event.finishLat, lng: event.finishLng }) > FINISH_RADIUS_M
  )
    return "none";
  return event.routeLengthKm - car.km > HOME_STRAIGHT_KM ? "early" : "arrived";
}

export function creditedKm(event: RallyEvent, trip: Trip | null, km: number): number {
  return trip?.state === "finished" && event.routeLengthKm - km <= HOME_STRAIGHT_KM
    ? event.routeLengthKm
    : km;
}
