import { z } from "zod";

import { firstIndexWhere } from "../domain/bisect";
import type { Point } from "../domain/records/trip";
import type { Vault } from "./vault";

/**
 * A track is full chunks, each written once, and a tail. Its owner saves the tail together with
 * whatever must agree with it, so that one write commits both.
 */
export const tailSchema = z.object({ count: z.int(), rows: z.string() });
export type Tail = z.output<typeof tailSchema>;

export interface Track {
  length: () => number;
  /** Writes any chunk that the points complete, and returns the tail to commit. */
  extended: (points: readonly Point[]) => Tail;
  /** An unreadable chunk is left out. */
  slice: (from: number, to: number) => Generator<Point>;
  /** The index of the first point later than `ts`. */
  indexAfter: (ts: number) => number;
}

const CHUNK_POINTS = 25;

type Row = [
  ts: number,
  lat: number,
  lng: number,
  speedKmh: number,
  accuracyM: number,
  distanceM: number,
  movingS: number,
  warnedAt: number,
  mocked: number,
];

// Checking each of a day's 700,000 numbers would triple the time of an export.
const chunkSchema = z.custom<Row[]>(
  (rows) => Array.isArray(rows) && rows.every((row) => Array.isArray(row) && row.length === 9),
);

function toRow({
  ts,
  lat,
  lng,
  speedKmh,
  accuracyM,
  distanceM,
  movingS,
  warnedAt,
  mocked,
}: Point): Row {
  return [ts, lat, lng, speedKmh, accuracyM, distanceM, movingS, warnedAt ?? 0, Number(mocked)];
}

function fromRow(row: Row): Point {
  return {
    ts: row[0],
    lat: row[1],
    lng: row[2],
    speedKmh: row[3],
    accuracyM: row[4],
    distanceM: row[5],
    movingS: row[6],
    warnedAt: row[7] || null,
    mocked: row[8] === 1,
  };
}

/** The tail of a track that has none saved: it goes on after whatever chunks there are. */
export function tailAfterChunks(vault: Vault): Tail {
  const chunks = vault.keys("track").reduce((count, key) => Math.max(count, Number(key) + 1), 0);
  return { count: chunks * CHUNK_POINTS, rows: "" };
}

export function openTrack(vault: Vault, tail: () => Tail): Track {
  function chunk(index: number): Row[] {
    const { count, rows } = tail();
    if (index < Math.floor(count / CHUNK_POINTS))
      return vault.read("track", String(index), chunkSchema) ?? [];
    return chunkSchema.parse(JSON.parse(`[${rows}]`));
  }

  return {
    length: () => tail().count,

    extended(points) {
      let { count, rows } = tail();
      for (const point of points) {
        rows += (rows && ",") + JSON.stringify(toRow(point));
        if (++count % CHUNK_POINTS > 0) continue;
        vault.write("track", String(count / CHUNK_POINTS - 1), `[${rows}]`);
        rows = "";
      }
      return { count, rows };
    },

    *slice(from, to) {
      const end = Math.min(to, tail().count);
      for (
        let first = Math.max(0, from - (from % CHUNK_POINTS));
        first < end;
        first += CHUNK_POINTS
      ) {
        yield* chunk(first / CHUNK_POINTS)
          .slice(Math.max(0, from - first), end - first)
          .map(fromRow);
      }
    },

    indexAfter(ts) {
      const { count } = tail();
      const chunks = Math.ceil(count / CHUNK_POINTS);
      const index = firstIndexWhere(
        chunks,
        (candidate) => (chunk(candidate).at(-1)?.[0] ?? Infinity) > ts,
      );
      return index === chunks
        ? count
        : index * CHUNK_POINTS +
            Math.max(
              0,
              chunk(index).findIndex(([at]) => at > ts),
            );
    },
  };
}
