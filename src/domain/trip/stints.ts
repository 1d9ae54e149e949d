import type { TrackPoint, Trip } from "../records/trip";

/** A point counts if it was made during the trip, by the phone that held the trip at that time. */
export function pointCounts(trip: Trip, { ts, recorderId }: TrackPoint): boolean {
  const holder = trip.stints.findLast(({ from }) => from <= ts);
  return holder?.recorderId === recorderId && ts <= (trip.finishedAt ?? Infinity);
}

/** Whether this phone should give up its own version of the trip for the server's. */
export function serverPrevails(server: Trip, own: Trip | null, recorderId: string): boolean {
  if (!own) return true;
  const sharesHistory = server.stints.every(
    (stint, index) => own.stints[index]?.recorderId === stint.recorderId,
  );
  if (!sharesHistory) return true;
  const heldElsewhere = server.stints.at(-1)?.recorderId !== recorderId;
  // A takeover still on its way to the server stands, unless the trip has ended there meanwhile.
  if (own.stints.length > server.stints.length) return server.state === "finished";
  return heldElsewhere && server.revision !== own.revision;
}
