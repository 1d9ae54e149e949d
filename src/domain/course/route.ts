import { firstIndexWhere } from "../bisect";
import type { Position } from "../records/fields";
import { clamp } from "../units";

/** The route's points in order, as columns: a phone loads 30,000 of them at every start. */
export interface Route {
  lat: number[];
  lng: number[];
  kmMark: number[];
}

export interface RouteVertex extends Position {
  kmMark: number;
}

export function routeThrough(vertices: readonly RouteVertex[]): Route {
  return {
    lat: vertices.map(({ lat }) => lat),
    lng: vertices.map(({ lng }) => lng),
    kmMark: vertices.map(({ kmMark }) => kmMark),
  };
}

export function vertexAt(route: Route, index: number): RouteVertex {
  const lat = route.lat[index];
  const lng = route.lng[index];
  const kmMark = route.kmMark[index];
  if (lat === undefined || lng === undefined || kmMark === undefined) {
    throw new RangeError(`The route has no point ${index}`);
  }
  return { lat, lng, kmMark };
}

export function verticesOf(route: Route): RouteVertex[] {
  return route.kmMark.map((_, index) => vertexAt(route, index));
}

export function lengthOf(route: Route): number {
  return route.kmMark.at(-1) ?? 0;
}

export function firstBeyond({ kmMark }: Route, km: number): number {
  return firstIndexWhere(kmMark.length, (index) => (kmMark[index] ?? Infinity) > km);
}

export function positionAtKm(route: Route, km: number): Position {
  const next = clamp(firstBeyond(route, km), 1, route.kmMark.length - 1);
  const from = vertexAt(route, next - 1);
  const to = vertexAt(route, next);
  const share =
    to.kmMark > from.kmMark ? clamp((km - from.kmMark) / (to.kmMark - from.kmMark), 0, 1) : 0;
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

export function stretchBetween(route: Route, fromKm: number, toKm: number): Position[] {
  const first = firstBeyond(route, fromKm);
  const inner = Array.from({ length: firstBeyond(route, toKm) - first }, (_, step) =>
    vertexAt(route, first + step),
  );
  return [positionAtKm(route, fromKm), ...inner, positionAtKm(route, toKm)];
}
