import { boxAround, metresBetween, shifted } from "../geometry";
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

interface Projection {
  place: (position: Position) => { x: number; y: number };
  /** As the `points` of an SVG line. */
  path: (positions: readonly Position[]) => string;
}

/** Lays the viewport on a picture of this size. */
export function projectionOf(
  { centre, widthM }: Viewport,
  width: number,
  height: number,
): Projection {
  const edge = shifted(centre, widthM, widthM);
  const place: Projection["place"] = ({ lat, lng }) => ({
    x: width / 2 + (width * (lng - centre.lng)) / (edge.lng - centre.lng),
    y: height / 2 - (width * (lat - centre.lat)) / (edge.lat - centre.lat),
  });
  return {
    place,
    path: (positions) =>
      positions
        .map(place)
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(" "),
  };
}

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
