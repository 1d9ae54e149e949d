import { distance } from "@turf/distance";

import { routeThrough, type Route, type RouteVertex } from "../../src/domain/course/route";
import { samePlace } from "../../src/domain/drive/fix";
import type { Position } from "../../src/domain/records/fields";
import { round } from "../../src/domain/units";

/** On the sphere, as route planners measure, so that the length matches the organiser's own. */
export function kmBetween(a: Position, b: Position): number {
  return distance([a.lng, a.lat], [b.lng, b.lat]);
}

/** Gives each point its km mark, and drops points that repeat the one before. */
export function measureRoute(line: readonly Position[]): Route {
  const vertices: RouteVertex[] = [];
  let km = 0;
  for (const [index, position] of line.entries()) {
    km += kmBetween(line[index - 1] ?? position, position);
    const vertex = {
      lat: round(position.lat, 6),
      lng: round(position.lng, 6),
      kmMark: round(km, 3),
    };
    const previous = vertices.at(-1);
    if (!previous || !samePlace(previous, vertex)) vertices.push(vertex);
  }
  return routeThrough(vertices);
}
