import { z } from "zod";

import type { Handover } from "../../domain/drive/state";
import { totalsBetween, type TotalsAt } from "../../domain/log/breaks";
import { keyOf, type Outgoing } from "../../domain/records/outgoing";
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
  /** Downloads the other phones' points. It can take minutes, so nothing but an export waits for it. */
  completeTrack: () => Promise<void>;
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

  function isNews(entry: Outgoing): boolean {
    const known = records.find(keyOf(entry));
    if (!known) return true;
    const { record } = known.item;
    return (
      known.synced &&
      "revision" in record &&
      "revision" in entry.record &&
      entry.record.revision > record.revision
    );
  }

  async function download(): Promise<void> {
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

    async restore() {
      const history = await api.history.readTrip(tripId);
      if (!history) return;
      lastSeen.set({
        point: history.lastPoint && pointSchema.parse(history.lastPoint),
        km: history.kmDone,
      });
      history.entries.filter(isNews).forEach(records.adopt);
      hear(history.trip);
    },

    completeTrack: () =>
      (downloading ??= download().finally(() => {
        downloading = null;
        context.sync.setState({ inheritedPoints: inherited.length() });
      })),

    handover() {
      const [ownLast] = own.slice(own.length() - 1, own.length());
      const { point, km } = lastSeen.get();
      const reached = log.getState().stages.map(({ checkpointId }) => checkpointId);
      return { point: ownLast && ownLast.ts > (point?.ts ?? 0) ? ownLast : point, km, reached };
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
