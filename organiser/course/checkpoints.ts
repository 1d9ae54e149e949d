import { lengthOf, positionAtKm, type Route } from "../../src/domain/course/route";
import { indexRoute, type Pass } from "../../src/domain/course/route-index";
import type { Checkpoint } from "../../src/domain/records/event";
import type { Position } from "../../src/domain/records/fields";
import { round } from "../../src/domain/units";
import type { ListedCheckpoint } from "../input/event-file";
import type { Problems } from "../input/problems";

export type PlannedCheckpoint = Omit<Checkpoint, "id" | "eventId">;
export type WantedCheckpoint = ListedCheckpoint & { where: string };

const SEARCH_M = [300, 3000, 30_000, 300_000, 3_000_000];
/** Passes closer together than this are one visit. */
const VISIT_KM = 1;

/** Gives each checkpoint its place on the route, and orders them along it. */
export function placeCheckpoints(
  route: Route,
  wanted: readonly WantedCheckpoint[],
  problems: Problems,
): PlannedCheckpoint[] {
  const passesNear = indexRoute(route);
  const placed: Omit<PlannedCheckpoint, "order">[] = [];

  /** Each time that the route comes about as close as it ever does, in driving order. */
  function visits(position: Position, radiusM: number): Pass[] {
    const found: Pass[] = [];
    const withinM = SEARCH_M.find((metres) => passesNear(position, metres).length > 0) ?? 1;
    for (const pass of passesNear(position, withinM).sort((a, b) => a.offM - b.offM)) {
      const asClose = pass.offM <= Math.max(radiusM, (found[0] ?? pass).offM + 1);
      if (asClose && found.every(({ km }) => Math.abs(km - pass.km) > VISIT_KM)) found.push(pass);
    }
    return found.sort((a, b) => a.km - b.km);
  }

  for (const { name, where, km, lat, lng, radiusM } of wanted) {
    if (km !== undefined && km > lengthOf(route) + 0.05)
      problems.error(
        where,
        `km ${km} is past the end of the route, at km ${lengthOf(route).toFixed(1)}`,
      );
    const position =
      lat !== undefined && lng !== undefined ? { lat, lng } : positionAtKm(route, km ?? 0);
    const all = visits(position, radiusM);
    // A second waypoint in the same place, such as the finish of a round trip, is the next visit.
    const free = all.find((pass) =>
      placed.every(({ kmMark }) => Math.abs(kmMark - pass.km) * 1000 > radiusM),
    );
    const visit =
      km === undefined
        ? (free ?? all[0])
        : all.toSorted((a, b) => Math.abs(a.km - km) - Math.abs(b.km - km))[0];
    if (!visit) {
      problems.error(where, "it is nowhere near the route. Are lat and lng swapped?");
      continue;
    }
    if (lat !== undefined && Math.abs((km ?? visit.km) - visit.km) > VISIT_KM) {
      problems.error(where, `its position is at km ${visit.km.toFixed(1)}, not km ${km}`);
    }
    if (visit.offM > radiusM)
      problems.warn(
        `Checkpoint "${name}" is ${Math.round(visit.offM)} m off the route, outside its radius of ${radiusM} m.`,
      );
    else if (visit !== all[0])
      problems.warn(
        `Checkpoint "${name}" at km ${visit.km.toFixed(1)} is first passed at km ${all[0]?.km.toFixed(1)}, and is recorded then.`,
      );
    placed.push({
      name,
      lat: round(position.lat, 6),
      lng: round(position.lng, 6),
      radiusM,
      kmMark: round(km ?? visit.km, 3),
    });
  }
  return placed
    .sort((a, b) => a.kmMark - b.kmMark)
    .map((checkpoint, index) => ({ ...checkpoint, order: index + 1 }));
}
