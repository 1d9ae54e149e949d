import { buffer } from "@turf/buffer";
import { difference } from "@turf/difference";
import { featureCollection, lineString, polygon } from "@turf/helpers";

import { lengthOf, positionAtKm, stretchBetween, type Route } from "../../src/domain/course/route";
import { rulerAt } from "../../src/domain/geometry";
import type { Position } from "../../src/domain/records/fields";
import { round } from "../../src/domain/units";
import type { ListedZone } from "../input/event-file";
import type { GeoFile } from "../input/geo-file";
import type { Problems } from "../input/problems";

export interface PlannedZone {
  name: string;
  limitKmh: number;
  /** The outline first, then any holes. */
  rings: Position[][];
  /** The stretch that it is meant for, if it was made from one. */
  stretch?: Pick<ListedZone, "fromKm" | "toKm">;
}

const HALF_WIDTH_M = 40;
/** A number on its own, unless it is a road's ("B 30"), a km mark or a drawing program's counter. */
const BARE_NUMBER = /(?<![\w.,#]|\b(?:[a-z]|km|no|nr|route|polygon)\.? )\d+(\.0+)?(?![\w.,])/gi;
const LIMIT_PROPERTY = /^(limit|speed|speedlimit|maxspeed)(kmh|kph)?$/;

/** A zone is stored as one ring, so each hole hangs from the outline by a bridge of no width. */
export function singleRing({ rings }: PlannedZone): Position[] {
  const [outline = [], ...holes] = rings;
  const closed = (ring: Position[]): Position[] => [...ring, ...ring.slice(0, 1)];
  const ring =
    holes.length === 0
      ? outline
      : [closed(outline), ...holes.map((hole) => [...closed(hole), ...outline.slice(0, 1)])].flat();
  return ring.map(({ lat, lng }) => ({ lat: round(lat, 6), lng: round(lng, 6) }));
}

/** "50 km/h" anywhere in the text, or its only number if that could be a limit: "Zone 2" has none. */
function limitIn(text: string, certain: boolean): number | undefined {
  const withUnit = /(?<![\d.,])(\d+)\s*(km\/?h|kph)/i.exec(text)?.[1];
  const numbers = (text.match(BARE_NUMBER) ?? [])
    .map(Number)
    .filter((value) => certain || (value % 5 === 0 && value >= 20));
  const limit = withUnit
    ? Number(withUnit)
    : numbers.length === 1 && !/mph/i.test(text)
      ? numbers[0]
      : undefined;
  return limit !== undefined && limit >= 5 && limit <= 300 ? limit : undefined;
}

interface GivenLimits {
  limitKmh?: number;
  limits?: Record<string, number>;
}

export function zonesFromFile(
  file: GeoFile,
  given: GivenLimits,
  problems: Problems,
): PlannedZone[] {
  if (file.areas.length === 0) problems.error(file.name, "there is no polygon in it");
  const names = new Set(file.areas.map(({ name }) => name));
  // "Zone 20" after "Zone 19".
  const isCounter = (name: string): boolean =>
    /\d$/.test(name) && names.has(name.replace(/\d+$/, (number) => String(Number(number) - 1)));
  const byName = new Map(Object.entries(given.limits ?? {}));
  for (const name of byName.keys()) {
    if (!names.has(name))
      problems.error(
        file.name,
        `there is no polygon "${name}", which the event file gives a limit`,
      );
  }
  return file.areas.flatMap(({ name, where, properties, rings }) => {
    const [, property] =
      Object.entries(properties).find(
        ([key, value]) => value && LIMIT_PROPERTY.test(key.toLowerCase().replace(/[^a-z]/g, "")),
      ) ?? [];
    const written = property === undefined ? undefined : JSON.stringify(property);
    const limitKmh =
      byName.get(name) ??
      (written
        ? limitIn(written, true)
        : (limitIn(isCounter(name) ? "" : name, false) ?? given.limitKmh));
    if (limitKmh !== undefined) return { name: name || where, limitKmh, rings };
    problems.error(
      where,
      written
        ? `the limit ${written} is not a whole number of km/h`
        : 'the zone has no limit. Put one in its name ("50 km/h"), or set limits or limitKmh under zones',
    );
    return [];
  });
}

/** A box across the road that cuts a corridor's round end off square, so that adjoining zones meet. */
function endCut(route: Route, km: number, outwards: 1 | -1): ReturnType<typeof polygon> {
  const point = (at: number): [number, number] => {
    const { lat, lng } = positionAtKm(route, at);
    return [lng, lat];
  };
  const ruler = rulerAt(point(km)[1]);
  const heading = ruler.bearing(point(km - 0.01 * outwards), point(km + 0.01 * outwards));
  const reachM = 1.1 * HALF_WIDTH_M;
  const [left, right] = [
    ruler.destination(point(km), reachM, heading - 90),
    ruler.destination(point(km), reachM, heading + 90),
  ];
  return polygon([
    [
      left,
      ruler.destination(left, reachM, heading),
      ruler.destination(right, reachM, heading),
      right,
      left,
    ],
  ]);
}

export function zonesAlong(
  route: Route,
  listed: readonly ListedZone[],
  eventFile: string,
  problems: Problems,
): PlannedZone[] {
  return listed.flatMap(({ fromKm, toKm, limitKmh, name = `km ${fromKm} to ${toKm}` }, index) => {
    if (toKm > lengthOf(route) + 0.05) {
      problems.error(
        `${eventFile}, zones, item ${index + 1}`,
        `km ${toKm} is past the end of the route, at km ${lengthOf(route).toFixed(1)}`,
      );
      return [];
    }
    const road = lineString(stretchBetween(route, fromKm, toKm).map(({ lat, lng }) => [lng, lat]));
    const rounded = buffer(road, HALF_WIDTH_M, { units: "meters", steps: 3 });
    const shape =
      rounded &&
      difference(featureCollection([rounded, endCut(route, fromKm, -1), endCut(route, toKm, 1)]))
        ?.geometry;
    const parts = shape?.type === "Polygon" ? [shape.coordinates] : (shape?.coordinates ?? []);
    return parts.map((part) => ({
      name,
      limitKmh,
      stretch: { fromKm, toKm },
      rings: part.map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
    }));
  });
}
