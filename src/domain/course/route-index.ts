import { rulerAt, type Box } from "../geometry";
import type { Position } from "../records/fields";
import { indexBoxes } from "./box-index";
import { vertexAt, type Route } from "./route";

/** A place where the route comes closest. A road that is driven twice passes twice. */
export interface Pass {
  km: number;
  offM: number;
}

export type PassSearch = (position: Position, withinM: number) => Pass[];

// Indexing runs of segments rather than each one makes the index quick to build at a restart.
const SEGMENTS_PER_RUN = 16;

interface Run {
  first: number;
  last: number;
  box: Box;
}

function runsOf({ lat, lng }: Route): Run[] {
  const runs: Run[] = [];
  for (let first = 0; first < lat.length - 1; first += SEGMENTS_PER_RUN) {
    const last = Math.min(first + SEGMENTS_PER_RUN, lat.length - 1);
    const lats = lat.slice(first, last + 1);
    const lngs = lng.slice(first, last + 1);
    runs.push({
      first,
      last,
      box: [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)],
    });
  }
  return runs;
}

export function indexRoute(route: Route): PassSearch {
  const runsNear = indexBoxes(runsOf(route));

  return ({ lat, lng }, withinM) => {
    const box = rulerAt(lat).bufferPoint([lng, lat], withinM);
    const metresPerLng = withinM / (box[2] - lng);
    const metresPerLat = withinM / (box[3] - lat);
    const passes: Pass[] = [];
    let previousEnd = -1;
    // The route was still closing in where the previous segment ended.
    let closingIn = true;

    for (const { first, last } of runsNear(box)) {
      if (first !== previousEnd) closingIn = true;
      previousEnd = last;
      let from = vertexAt(route, first);
      for (let index = first + 1; index <= last; index++) {
        const to = vertexAt(route, index);
        const x = (from.lng - lng) * metresPerLng;
        const y = (from.lat - lat) * metresPerLat;
        const dx = (to.lng - from.lng) * metresPerLng;
        const dy = (to.lat - from.lat) * metresPerLat;
        const squaredLength = dx * dx + dy * dy;
        // A repeated point changes nothing.
        const foot: number =
          squaredLength > 0 ? -(x * dx + y * dy) / squaredLength : Number(closingIn);
        if ((foot < 1 || index === route.lat.length - 1) && (foot > 0 || closingIn)) {
          const share = Math.min(1, Math.max(0, foot));
          const offM = Math.hypot(x + dx * share, y + dy * share);
          if (offM <= withinM)
            passes.push({ km: from.kmMark + (to.kmMark - from.kmMark) * share, offM });
        }
        closingIn = foot >= 1;
        from = to;
      }
    }
    return passes;
  };
}
