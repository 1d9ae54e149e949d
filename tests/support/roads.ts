import { measureRoute } from "../../organiser/course/measure";
import { replay } from "../../organiser/replay/replay";
import { reportOf } from "../../organiser/replay/report";
import { positionAtKm } from "../../src/domain/course/route";
import { shifted } from "../../src/domain/geometry";

export const T0 = Date.parse("2027-06-12T08:00:00Z");
export const seconds = (ts) => (new Date(ts).getTime() - T0) / 1000;

/** The place so many metres east and north of the start. */
export const at = (east, north = 0) => shifted({ lat: 47, lng: 8 }, east, north);

/** A course through corners given in metres, with a route point about every 25 m. */
export function courseThrough(corners, { zones = [], checkpoints = [] } = {}) {
  const line = corners.flatMap(([x, y], index) => {
    const [toX, toY] = corners[index + 1] ?? [x, y];
    const steps = Math.max(1, Math.round(Math.hypot(toX - x, toY - y) / 25));
    return Array.from({ length: steps }, (_, step) =>
      at(x + ((toX - x) * step) / steps, y + ((toY - y) * step) / steps),
    );
  });
  return { route: measureRoute(line), speedZones: zones, checkpoints };
}

/** 100 km due north. */
export const straightRoad = (features = {}) =>
  courseThrough(
    [
      [0, 0],
      [0, 100_000],
    ],
    features,
  );

export function zone(id, limitKmh, fromM, toM, eastM = 0) {
  const polygon = [
    at(eastM - 60, fromM),
    at(eastM + 60, fromM),
    at(eastM + 60, toM),
    at(eastM - 60, toM),
  ];
  return { id, eventId: "event", limitKmh, polygon };
}

export function checkpoint(id, northM, { eastM = 0, radiusM = 100, order = 1 } = {}) {
  return {
    id,
    eventId: "event",
    order,
    name: id,
    ...at(eastM, northM),
    radiusM,
    kmMark: northM / 1000,
  };
}

/** One fix a second along the course: each leg is [km/h, how many fixes]. */
export function drive(course, legs, { fromKm = 0, startAt = T0 } = {}) {
  const fixes = [];
  let km = fromKm;
  for (const [speedKmh, count] of legs) {
    for (let n = 0; n < count; n++) {
      if (fixes.length > 0) km += speedKmh / 3600;
      const ts = startAt + fixes.length * 1000;
      fixes.push({
        ts,
        ...positionAtKm(course.route, km),
        speedKmh: Math.abs(speedKmh),
        accuracyM: 5,
      });
    }
  }
  return fixes;
}

/** The whole of a path at 72 km/h. */
export function driveThrough(corners) {
  const path = courseThrough(corners);
  return drive(path, [[72, Math.ceil(path.route.kmMark.at(-1) * 50) + 1]]);
}

export const jittered = (fixes, dice, metres) =>
  fixes.map((fix) => ({
    ...fix,
    ...shifted(fix, dice.noise(metres), dice.noise(metres)),
    accuracyM: 10,
  }));

export const report = (course, fixes) => reportOf(replay(course, fixes));
