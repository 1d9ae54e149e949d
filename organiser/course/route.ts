import { lengthOf, type Route } from "../../src/domain/course/route";
import { indexRoute } from "../../src/domain/course/route-index";
import type { Position } from "../../src/domain/records/fields";
import { sumOf } from "../../src/domain/units";
import type { EventFile } from "../input/event-file";
import type { GeoFile } from "../input/geo-file";
import { InputError, type Problems } from "../input/problems";
import {
  gapsOf,
  hasAlternatives,
  inGivenOrder,
  joinByEnds,
  legsOf,
  MEET_KM,
  type Leg,
} from "./legs";
import { measureRoute } from "./measure";

const positionsOf = ({ line, reversed }: Leg): Position[] =>
  reversed ? line.positions.toReversed() : line.positions;
const kmOf = (leg: Leg): number => lengthOf(measureRoute(leg.line.positions));

const spansKm = (chain: readonly Leg[]): number => sumOf(gapsOf(chain), (km) => km);

function pick(file: GeoFile, legs: readonly Leg[], choices: readonly (string | number)[]): Leg[] {
  return choices.flatMap((choice) => {
    const matches = legs.filter(({ number, line }) => choice === number || choice === line.name);
    if (matches.length === 0)
      throw new InputError(
        `${file.name}: there is no line "${choice}". Its lines are:\n${listed(legs)}`,
      );
    return matches;
  });
}

function listed(legs: readonly Leg[]): string {
  return legs
    .map((leg) => `  ${leg.number}. ${leg.line.name || "(no name)"}, ${kmOf(leg).toFixed(1)} km`)
    .join("\n");
}

/** Planners often export the same road as a GPX route and as a track. The track has the detail. */
function withoutRepeatedRoads(legs: Leg[]): Leg[] {
  const tracks = legs.filter(({ line }) => line.properties._gpxType !== "rte");
  if (tracks.length === legs.length) return legs;
  const passesNear = indexRoute(measureRoute(tracks.flatMap(positionsOf)));
  function onTrack({ line: { positions } }: Leg): boolean {
    const passes = positions
      .map((position) => passesNear(position, 2000 * MEET_KM))
      .filter(({ length }) => length > 0);
    const sameWay = (passes[0]?.[0]?.km ?? 0) < (passes.at(-1)?.at(-1)?.km ?? 0);
    return sameWay && passes.length >= 0.9 * positions.length;
  }
  return legs.filter((leg) => tracks.includes(leg) || !onTrack(leg));
}

/** A chain is believable if its breaks are short, and none of them leaps from a place where legs meet. */
function believable(chain: readonly Leg[]): boolean {
  const gaps = gapsOf(chain);
  if (gaps.every((km) => km <= 2 * MEET_KM)) return true;
  const lines = chain.map((leg) => ({
    leg,
    passesNear: indexRoute(measureRoute(leg.line.positions)),
  }));
  const touchesAnother = (position: Position, own: Leg): boolean =>
    lines.some(({ leg, passesNear }) => leg !== own && passesNear(position, 100).length > 0);
  const leapsToBranch = chain.some((leg, index) => {
    const before = chain[index - 1];
    return (
      before &&
      (gaps[index] ?? 0) > 2 * MEET_KM &&
      (touchesAnother(leg.start, leg) || touchesAnother(before.end, before))
    );
  });
  return !leapsToBranch && spansKm(chain) <= sumOf(chain, kmOf) / 4;
}

function chainOf(file: GeoFile, { lines, exclude = [] }: EventFile["route"]): Leg[] {
  const all = legsOf(file.lines);
  if (lines) return inGivenOrder(pick(file, all, lines));
  const excluded = pick(file, all, exclude);
  const legs = withoutRepeatedRoads(all.filter((leg) => !excluded.includes(leg)));
  const [given, joined] = [inGivenOrder(legs), joinByEnds(legs)];
  const chain =
    !hasAlternatives(legs) &&
    (spansKm(given) <= spansKm(joined) + MEET_KM ? [given, joined] : [joined, given]).find(
      believable,
    );
  if (chain) return chain;
  // The segments of one recorded track are in the order they were driven, however long the pauses.
  if (new Set(legs.map(({ line }) => line.where)).size === 1) return legs;
  throw new InputError(
    `${file.name}: its lines do not make one clear route:\n${listed(all)}\n` +
      `Choose in the event file, by number or name. Either list the lines to drive, in order:\n` +
      `  route: { file: "${file.name}", lines: [1, 2] }\nor leave some out:\n  route: { file: "${file.name}", exclude: [${all.length}] }`,
  );
}

function warnOfBreaks(route: Route, chain: readonly Leg[], problems: Problems): void {
  const steps = route.kmMark.map((km, index) => ({
    km,
    length: (route.kmMark[index + 1] ?? km) - km,
  }));
  const usualKm = Float64Array.from(steps, ({ length }) => length).sort()[steps.length >> 1] ?? 0;
  const joints = gapsOf(chain).filter((km) => km > MEET_KM);
  for (const { km, length } of steps) {
    if (
      length > Math.max(2, 20 * usualKm) ||
      joints.some((joint) => Math.abs(joint - length) < 0.002)
    ) {
      problems.warn(
        `The route has a break of ${length.toFixed(1)} km at km ${km.toFixed(1)}, bridged by a straight line.`,
      );
    }
  }
}

export function buildRoute(file: GeoFile, choice: EventFile["route"], problems: Problems): Route {
  const chain = chainOf(file, choice);
  const positions = chain.flatMap(positionsOf);
  const route = measureRoute(choice.reverse ? positions.reverse() : positions);
  if (lengthOf(route) === 0)
    throw new InputError(`${file.name}: there is no line, track or route in it`);
  warnOfBreaks(route, chain, problems);
  return route;
}
