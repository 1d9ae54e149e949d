import { MAX_ENERGY_KWH } from "../records/entries";
import { percentage } from "../records/fields";
import { HOUR, MINUTE } from "../units";

/** "41,5", " 72 " and "72%" as people mean them. Anything else is NaN. */
function typedNumber(text: string, unit: RegExp): number {
  const bare = text.normalize("NFKC").replace(unit, "").trim();
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(bare) ? Number(bare.replace(",", ".")) : NaN;
}

export function typedPercent(text: string): number | undefined {
  return percentage.safeParse(typedNumber(text, /%\s*$/)).data;
}

/** Null when left empty, undefined when it cannot be read. */
export function typedKwh(text: string): number | null | undefined {
  if (text.trim() === "") return null;
  const kwh = typedNumber(text, /kwh\s*$/i);
  return kwh <= MAX_ENERGY_KWH ? kwh : undefined;
}

/** A time field: the instant it was given, and what the driver has typed over it, if anything. */
export interface TypedTime {
  at: number;
  text: string | null;
}

export function untyped(at: number): TypedTime {
  return { at, text: null };
}

const QUARTER_HOUR = 15 * MINUTE;

/**
 * The moment nearest to the field's at which the phone's clock showed what was typed, within the
 * trip if possible. Trying every quarter hour covers midnight and a clock change alike.
 */
export function typedInstant(
  { at, text }: TypedTime,
  startedAt: number,
  now: number,
): number | undefined {
  if (text === null) return at;
  const [, hours, minutes] = /^\s*(\d{1,2})\s*[:.,h]?\s*(\d\d)\s*$/.exec(text)?.map(Number) ?? [];
  if (minutes === undefined) return undefined;
  const first = Math.floor((at - 25 * HOUR) / HOUR) * HOUR + minutes * MINUTE;
  const matches = Array.from(
    { length: (50 * HOUR) / QUARTER_HOUR },
    (_, step) => new Date(first + step * QUARTER_HOUR),
  )
    .filter((date) => date.getHours() === hours && date.getMinutes() === minutes)
    .map((date) => date.getTime())
    .sort((a, b) => Math.abs(a - at) - Math.abs(b - at));
  return matches.find((match) => match > startedAt - MINUTE && match <= now) ?? matches[0];
}
