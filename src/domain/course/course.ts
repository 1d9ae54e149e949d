import type { Checkpoint, RoutePoint, SpeedZone } from "../records/event";
import { routeThrough, type Route } from "./route";

export interface Course {
  route: Route;
  /** In the order they are driven. */
  checkpoints: Checkpoint[];
  speedZones: SpeedZone[];
}

export const NO_COURSE: Course = { route: routeThrough([]), checkpoints: [], speedZones: [] };

interface CourseRecords {
  routePoints: readonly Pick<RoutePoint, "seq" | "lat" | "lng" | "kmMark">[];
  checkpoints: readonly Checkpoint[];
  speedZones: readonly SpeedZone[];
}

export function assembleCourse({ routePoints, checkpoints, speedZones }: CourseRecords): Course {
  return {
    route: routeThrough([...routePoints].sort((a, b) => a.seq - b.seq)),
    checkpoints: [...checkpoints].sort((a, b) => a.order - b.order),
    // Of two overlapping zones with one limit the first is named, so every reader sorts alike.
    speedZones: [...speedZones].sort((a, b) => (a.id < b.id ? -1 : 1)),
  };
}
