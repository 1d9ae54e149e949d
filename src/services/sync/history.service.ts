import { z } from "zod";

import type { Handover } from "../../domain/drive/state";
import { totalsBetween, type TotalsAt } from "../../domain/log/breaks";
import { keyOf, revisionOf, type Outgoing } from "../../domain/records/outgoing";
import { pointSchema, type Point, type Trip } from "../../domain/records/trip";
import { pointCounts, serverPrevails } from "../../domain/trip/stints";
import { openCell } from "../../storage/cell";
import { openTrack, tailSchema, type Track } from "../../storage/track";
import type { RallyContext } from "../context";
import type { Records } from "../log/records.service";

/** The whole trip, including whatever another phone or an earlier install recorded. */
export interface History {
  /** Brings in the server's trip and entries. */
  restore: () => Promise<void>;
  hear: (trip: Trip) => void;
  /** Fetches all that other phones have uploaded. It can take minutes, so only an export waits for it. */
  complete: () => Promise<void>;
  handover: () => Handover;
  totalsAt: TotalsAt;
  points: () => Iterable<Point>;
}

const lastSeenSchema = z.object({ point: pointSchema.nullable(), km: z.number() });
const inheritedSchema = z.object({ tail: tailSchema, through: z.number() });

export function openHistory(context: RallyContext, records: Records, own: Track): History {
  const { vault, api, log, tripId, recorderId } = context;
  const lastSeen = openCell(vault, "lastSeen", lastSeenSchema, { point: null, km: 0 });
  const head = openCell(vault, "inherited", inheritedSchema, {
    tail: { count: 0, rows: "" },
    through: 0,
  });
  const inherited = openTrack(vault.within("inherited"), () => head.get().tail);
  let downloading: Promise<void> | null = null;

  function stints(): { from: number; until: number | undefined; track: Track }[] {
    return (log.getState().trip?.stints ?? []).map((stint, index, all) => ({
      from: stint.from,
      until: all[index + 1]?.from,
      track: stint.recorderId === recorderId ? own : inherited,
    }));
  }

  function hear(trip: Trip): void {
    if (serverPrevails(trip, log.getState().trip, recorderId))
      records.adopt({ kind: "trip", record: trip });
  }

  function merge(theirs: Outgoing): void {
    const known = records.find(keyOf(theirs));
    if (!known || (known.synced && revisionOf(theirs) > revisionOf(known.item)))
      return records.adopt(theirs);
    // Two phones in one car both record the same arrival. The one with a battery reading stands.
    const { item, synced } = known;
    if (synced || item.kind !== "stage" || revisionOf(theirs) < revisionOf(item)) return;
    if (item.record.batteryPct === null) records.adopt(theirs);
    else
      records.save({ kind: "stage", record: { ...item.record, revision: revisionOf(theirs) + 1 } });
  }

  async function restore(): Promise<void> {
    const history = await api.history.readTrip(tripId);
    if (!history) return;
    lastSeen.set({
      point: history.lastPoint && pointSchema.parse(history.lastPoint),
      km: history.kmDone,
    });
    history.entries.forEach(merge);
    hear(history.trip);
  }

  async function download(): Promise<void> {
    if (stints().every(({ track }) => track === own)) return;
    await restore();
    const { trip } = log.getState();
    for (const { from, until, track } of stints()) {
      while (trip && track === inherited) {
        const page = await api.history.readPoints(
          tripId,
          Math.max(from - 1, head.get().through),
          until,
        );
        const last = page.at(-1);
        if (!last) break;
        head.set({
          tail: inherited.extended(page.filter((point) => pointCounts(trip, point))),
          through: last.ts,
        });
      }
    }
  }

  return {
    hear,

    restore,

    complete: () =>
      (downloading ??= download().finally(() => {
        downloading = null;
        context.sync.setState({ inheritedPoints: inherited.length() });
      })),

    handover() {
      const [ownLast] = own.slice(own.length() - 1, own.length());
      const { trip, stages } = log.getState();
      const seen = lastSeen.get();
      const point = ownLast && ownLast.ts > (seen.point?.ts ?? 0) ? ownLast : seen.point;
      const reached = stages.map(({ checkpointId }) => checkpointId);
      const totals = {
        distanceM: Math.round((trip?.distanceKm ?? 0) * 1000),
        movingS: trip?.movingSeconds ?? 0,
      };
      if (totals.distanceM <= (point?.distanceM ?? 0)) return { point, km: seen.km, reached };
      // The trip has gone on past the last point that this phone knows.
      return {
        point: null,
        totals,
        km: context.standings.getState().ownRow?.kmDone ?? seen.km,
        reached,
      };
    },

    totalsAt(ts) {
      const track = stints().findLast(({ from }) => from <= ts)?.track ?? stints()[0]?.track ?? own;
      const index = track.indexAfter(ts);
      const [before] = track.slice(index - 1, index);
      const [after] = track.slice(index, index + 1);
      return totalsBetween(before, after, ts);
    },

    *points() {
      for (const { from, until = Infinity, track } of stints()) {
        yield* track.slice(track.indexAfter(from - 1), track.indexAfter(until - 1));
      }
    },
  };
}
