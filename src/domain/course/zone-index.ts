import pointInPolygon from "point-in-polygon-hao";

import { boxAround, type Box } from "../geometry";
import type { SpeedZone } from "../records/event";
import type { Position } from "../records/fields";
import { indexBoxes } from "./box-index";

export interface ZoneIndex {
  /** Where zones overlap, the one with the lowest limit. */
  zoneAt: (position: Position) => SpeedZone | null;
  anyNear: (box: Box) => boolean;
}

/** The polygon as GeoJSON has it: longitude first, and ending where it began. */
export function closedRing(polygon: readonly Position[]): [number, number][] {
  return [...polygon, ...polygon.slice(0, 1)].map(({ lat, lng }) => [lng, lat]);
}

export function indexZones(zones: readonly SpeedZone[]): ZoneIndex {
  const near = indexBoxes<{ zone: SpeedZone; box: Box; rings?: number[][][] }>(
    zones.map((zone) => ({ zone, box: boxAround(zone.polygon) })),
  );
  return {
    zoneAt({ lat, lng }) {
      let lowest: SpeedZone | null = null;
      for (const item of near([lng, lat, lng, lat])) {
        if (lowest && lowest.limitKmh <= item.zone.limitKmh) continue;
        item.rings ??= [closedRing(item.zone.polygon)];
        // On the very edge the answer is 0, which counts as inside so that adjoining zones meet.
        if (pointInPolygon([lng, lat], item.rings) !== false) lowest = item.zone;
      }
      return lowest;
    },
    anyNear: (box) => near(box).length > 0,
  };
}
