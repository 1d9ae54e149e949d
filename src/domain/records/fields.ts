import { z } from "zod";

interface TimestampLike {
  toMillis: () => number;
}

// The full, Lite and Admin SDKs each have a Timestamp class of their own.
const timestamp = z.custom<TimestampLike>(
  (value) => typeof value === "object" && value !== null && "toMillis" in value,
);

/**
 * A moment, held as epoch milliseconds. It is read from a Firestore timestamp, ISO 8601 text or
 * the phone's stored number, and encoded as a Date, which every SDK writes as a timestamp.
 */
export const instant = z.codec(
  z.union([z.number(), z.date(), timestamp, z.iso.datetime({ offset: true })], {
    error: "expected a date and time",
  }),
  z.number(),
  {
    decode: (value) =>
      typeof value === "object" && "toMillis" in value
        ? Math.floor(value.toMillis())
        : new Date(value).getTime(),
    encode: (ms) => new Date(ms),
  },
);

/** A field that may be left out. It reads as null, because Firestore refuses undefined. */
export function absentAsNull<T extends z.ZodType>(field: T): z.ZodDefault<z.ZodNullable<T>> {
  return field.nullable().default(null);
}

export const recordId = z.string().min(1);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const percentage = z.int().min(0).max(100);

/** Counts a record's saves from 1, so that a request landing late cannot undo a newer edit. */
export const revision = z.int().positive();

export const positionSchema = z.object({ lat: latitude, lng: longitude });
export type Position = z.output<typeof positionSchema>;

export const spanSchema = z.object({ startAt: instant, endAt: instant });
export type Span = z.output<typeof spanSchema>;
