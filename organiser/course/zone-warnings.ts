import { area } from "@turf/area";
import { featureCollection, polygon } from "@turf/helpers";
import { intersect } from "@turf/intersect";
import pointInPolygon from "point-in-polygon-hao";

import { indexBoxes } from "../../src/domain/course/box-index";
import { lengthOf, positionAtKm, type Route } from "../../src/domain/course/route";
import { closedRing } from "../../src/domain/course/zone-index";
import { boxAround } from "../../src/domain/geometry";
import type { Problems } from "../input/problems";
import type { PlannedZone } from "./zones";

const SAMPLE_KM = 0.02;
/** A road that leaves a zone and is back within this distance is the same leg. */
const SAME_LEG_KM = 1;
/** Neighbours drawn by hand overlap by slivers. */
const SLIVER_M2 = 200;

export function warnOfZones(route: Route, zones: readonly PlannedZone[], problems: Problems): void {
  const shapes = zones.map((zone, index) => ({
    zone,
    index,
    box: boxAround(zone.rings.flat()),
    rings: zone.rings.map(closedRing),
    drivenKm: new Array<number>(),
  }));
  const near = indexBoxes(shapes);

  for (let km = 0; km <= lengthOf(route); km += SAMPLE_KM) {
    const { lat, lng } = positionAtKm(route, km);
    for (const shape of near([lng, lat, lng, lat]))
      if (pointInPolygon([lng, lat], shape.rings)) shape.drivenKm.push(km);
  }

  for (const { zone, index, box, rings, drivenKm } of shapes) {
    const { name, stretch } = zone;
    const strayKm = drivenKm.find((km, at) =>
      stretch
        ? km < stretch.fromKm - 0.1 || km > stretch.toKm + 0.1
        : km - (drivenKm[at - 1] ?? km) > SAME_LEG_KM,
    );
    if (drivenKm.length === 0) problems.warn(`Zone "${name}" misses the route.`);
    if (strayKm !== undefined)
      problems.warn(
        `Zone "${name}" also catches another leg of the route, at km ${strayKm.toFixed(1)}.`,
      );

    for (const other of near(box).filter((shape) => shape.index > index)) {
      const shared = intersect(featureCollection([polygon(rings), polygon(other.rings)]));
      if (shared && area(shared) > SLIVER_M2)
        problems.warn(
          `Zones "${name}" and "${other.zone.name}" overlap. The lower limit applies there.`,
        );
    }
  }
}
