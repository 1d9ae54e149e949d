import { firstIndexWhere } from "../bisect";
import { boxAround } from "../geometry";
import { lengthOf, positionAtKm, stretchBetween, type Route } from "./route";
import type { ZoneIndex } from "./zone-index";

/** Where a limit begins along the route, as a road sign would mark it. */
export interface LimitSign {
  km: number;
  limitKmh: number;
  /** Lower than the limit before it, or the first after open road. */
  lower: boolean;
}

const LOOK_AHEAD_KM = 3;
const SAMPLE_M = 25;

/** Finds the signs in the next few kilometres. Each kilometre is surveyed once, when first needed. */
export function surveySigns(route: Route, zones: ZoneIndex): (fromKm: number) => LimitSign[] {
  const surveyed = new Map<number, LimitSign[]>();
  const limitAt = (metre: number): number =>
    zones.zoneAt(positionAtKm(route, metre / 1000))?.limitKmh ?? Infinity;

  function survey(km: number): LimitSign[] {
    const signs: LimitSign[] = [];
    surveyed.set(km, signs);
    if (km >= lengthOf(route) || !zones.anyNear(boxAround(stretchBetween(route, km, km + 1))))
      return signs;

    let before = limitAt(km * 1000);
    for (let metre = km * 1000; metre < (km + 1) * 1000; metre += SAMPLE_M) {
      const limitKmh = limitAt(metre + SAMPLE_M);
      if (limitKmh !== before && limitKmh !== Infinity) {
        const edge =
          metre + firstIndexWhere(SAMPLE_M, (step) => limitAt(metre + step) === limitKmh);
        signs.push({ km: edge / 1000, limitKmh, lower: limitKmh < before });
      }
      before = limitKmh;
    }
    return signs;
  }

  return (fromKm) => {
    const toKm = fromKm + LOOK_AHEAD_KM;
    const ahead: LimitSign[] = [];
    for (let km = Math.floor(fromKm); km < toKm; km++) {
      for (const sign of surveyed.get(km) ?? survey(km)) {
        if (sign.km > fromKm && sign.km <= toKm) ahead.push(sign);
      }
    }
    return ahead;
  };
}
