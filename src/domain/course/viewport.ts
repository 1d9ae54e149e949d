import { boxAround, metresBetween } from "../geometry";
import type { Position } from "../records/fields";
import {
  firstBeyond,
  lengthOf,
  positionAtKm,
  vertexAt,
  type Route,
  type RouteVertex,
} from "./route";

/** What a map shows: its middle, and the ground from its left edge to its right. */
export interface Viewport {
  centre: Position;
  widthM: number;
}

const DETAILS_ACROSS = 200;
const OVERVIEW_SAMPLES = 300;

export function wholeRoute(route: Route): Viewport {
  const samples = Array.from({ length: OVERVIEW_SAMPLES + 1 }, (_, step) =>
    positionAtKm(route, (lengthOf(route) * step) / OVERVIEW_SAMPLES),
  );
  const [west, south, east, north] = boxAround(samples);
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const halfM = Math.max(
    metresBetween(centre, { ...centre, lng: east }),
    metresBetween(centre, { ...centre, lat: north }),
  );
  return { centre, widthM: Math.max(500, 2.5 * halfM) };
}

/**
 * The whole route as one line of a few hundred points: true to a pixel or two in and around the
 * viewport, and ever coarser away from it. The cost does not depend on how many points it has.
 */
export function outlineFor(route: Route, { centre, widthM }: Viewport): RouteVertex[] {
  const lastIndex = route.kmMark.length - 1;
  const outline: RouteVertex[] = [];
  for (let index = 0; index <= lastIndex;) {
    const vertex = vertexAt(route, index);
    outline.push(vertex);
    const stepM = Math.max(
      widthM / DETAILS_ACROSS,
      (metresBetween(centre, vertex) - 2 * widthM) / 10,
    );
    index = Math.max(index + 1, firstBeyond(route, vertex.kmMark + stepM / 1000) - 1);
  }
  return outline;
}
