import { rulerAt, type Box } from "../geometry";
import type { Checkpoint } from "../records/event";
import { indexBoxes } from "./box-index";
import type { Course } from "./course";
import { surveySigns, type LimitSign } from "./limit-signs";
import { lengthOf } from "./route";
import { indexRoute, type PassSearch } from "./route-index";
import { indexZones, type ZoneIndex } from "./zone-index";

/** A course with its indexes: each question costs the same however long the course is. */
export interface Roadbook {
  course: Course;
  lengthKm: number;
  passesNear: PassSearch;
  zoneAt: ZoneIndex["zoneAt"];
  signsAhead: (fromKm: number) => LimitSign[];
  checkpointsNear: (box: Box) => Checkpoint[];
}

export function openRoadbook(course: Course): Roadbook {
  const zones = indexZones(course.speedZones);
  const circlesNear = indexBoxes(
    course.checkpoints.map((checkpoint) => ({
      checkpoint,
      box: rulerAt(checkpoint.lat).bufferPoint(
        [checkpoint.lng, checkpoint.lat],
        checkpoint.radiusM,
      ),
    })),
  );
  return {
    course,
    lengthKm: lengthOf(course.route),
    passesNear: indexRoute(course.route),
    zoneAt: zones.zoneAt,
    signsAhead: surveySigns(course.route, zones),
    checkpointsNear: (box) => circlesNear(box).map(({ checkpoint }) => checkpoint),
  };
}
