import type { Position } from "../../src/domain/records/fields";
import type { GeoLine } from "../input/geo-file";
import { kmBetween } from "./measure";

export interface Leg {
  line: GeoLine;
  /** Its place among the file's lines, from 1. */
  number: number;
  start: Position;
  end: Position;
  reversed: boolean;
}

/** Ends closer than this are taken to meet. */
export const MEET_KM = 0.25;
const ROUND_TRIP_KM = 3;

export function legsOf(lines: readonly GeoLine[]): Leg[] {
  return lines.flatMap((line, index) => {
    const [start] = line.positions;
    const end = line.positions.at(-1);
    return start && end ? { line, number: index + 1, start, end, reversed: false } : [];
  });
}

function turned(leg: Leg): Leg {
  return { ...leg, start: leg.end, end: leg.start, reversed: !leg.reversed };
}

export function gapsOf(chain: readonly Leg[]): number[] {
  return chain.map((leg, index) => kmBetween(chain[index - 1]?.end ?? leg.start, leg.start));
}

/** Two legs with the same ends are either both driven or alternatives, and only the organiser knows. */
export function hasAlternatives(legs: readonly Leg[]): boolean {
  return legs.some((leg, index) =>
    legs
      .slice(0, index)
      .some(
        (other) =>
          other.line.where !== leg.line.where &&
          kmBetween(leg.start, other.start) <= MEET_KM &&
          kmBetween(leg.end, other.end) <= MEET_KM,
      ),
  );
}

/** Keeps the given order, turning a leg round only where it was plainly drawn backwards. */
export function inGivenOrder(legs: readonly Leg[]): Leg[] {
  const chain: Leg[] = [];
  for (const [index, leg] of legs.entries()) {
    const before = chain.at(-1);
    const after = legs[index + 1];
    const gapKm = (way: Leg): number =>
      before
        ? kmBetween(before.end, way.start)
        : after
          ? Math.min(kmBetween(way.end, after.start), kmBetween(way.end, after.end))
          : 0;
    chain.push(gapKm(turned(leg)) + MEET_KM < gapKm(leg) ? turned(leg) : leg);
  }
  return chain;
}

/** A chain runs the way that most of its legs were drawn, and a round trip begins with the file's first. */
function fromItsStart(chain: Leg[]): Leg[] {
  const backwards = chain.filter(({ reversed }) => reversed).length > chain.length / 2;
  const legs = backwards ? chain.map(turned).reverse() : chain;
  const [head, tail] = [legs[0], legs.at(-1)];
  const numbers = legs.map(({ number }) => number);
  const first =
    head && tail && kmBetween(tail.end, head.start) <= ROUND_TRIP_KM
      ? numbers.indexOf(Math.min(...numbers))
      : 0;
  return [...legs.slice(first), ...legs.slice(0, first)];
}

/** Grows a chain from the first leg, always by the nearest end. Ties go to file order and drawn direction. */
export function joinByEnds(legs: readonly Leg[]): Leg[] {
  const chain = legs.slice(0, 1);
  let loose = legs.slice(1);
  for (
    let head = chain[0], tail = head;
    head && tail && loose.length > 0;
    head = chain[0], tail = chain.at(-1)
  ) {
    const { start } = head;
    const { end } = tail;
    const best = [loose, loose.map(turned)]
      .flatMap((ways) => [
        ...ways.map((leg) => ({ leg, atEnd: true, km: kmBetween(end, leg.start) })),
        ...ways.map((leg) => ({ leg, atEnd: false, km: kmBetween(leg.end, start) })),
      ])
      .reduce((nearest, option) => (Math.max(option.km, MEET_KM) < nearest.km ? option : nearest));
    if (best.atEnd) chain.push(best.leg);
    else chain.unshift(best.leg);
    loose = loose.filter(({ number }) => number !== best.leg.number);
  }
  return fromItsStart(chain);
}
