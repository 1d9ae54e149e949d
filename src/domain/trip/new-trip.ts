import type { Participant } from "../records/participant";
import type { Trip } from "../records/trip";

export function newTrip(
  { id, userId, eventId }: Participant,
  recorderId: string,
  startedAt: number,
): Trip {
  return {
    id,
    participantId: id,
    userId,
    eventId,
    state: "active",
    startedAt,
    finishedAt: null,
    retiredAt: null,
    distanceKm: 0,
    movingSeconds: 0,
    stints: [{ recorderId, from: startedAt }],
    revision: 1,
  };
}
