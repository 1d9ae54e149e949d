import CheapRuler from "cheap-ruler";

import type { Position } from "./records/fields";

/** West, south, east, north. */
export type Box = [number, number, number, number];

const BANDS_PER_DEGREE = 50;
const rulers = new Map<number, CheapRuler>();

/** A flat ruler in metres, true to 0.1% over the few hundred kilometres around `lat`. */
export function rulerAt(lat: number): CheapRuler {
  const band = Math.round(lat * BANDS_PER_DEGREE);
  let ruler = rulers.get(band);
  if (!ruler) {
    ruler = new CheapRuler(band / BANDS_PER_DEGREE, "meters");
    rulers.set(band, ruler);
  }
  return ruler;
}

export function metresBetween(a: Position, b: Position): number {
  return rulerAt((a.lat + b.lat) / 2).distance([a.lng, a.lat], [b.lng, b.lat]);
}

export function shifted({ lat, lng }: Position, eastM: number, northM: number): Position {
  const [toLng, toLat] = rulerAt(lat).offset([lng, lat], eastM, northM);
  return { lat: toLat, lng: toLng };
}

export function boxAround(positions: readonly Position[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    if (lng < box[0]) box[0] = lng;
    if (lat < box[1]) box[1] = lat;
    if (lng > box[2]) box[2] = lng;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}
