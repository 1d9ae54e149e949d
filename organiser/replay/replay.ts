import type { Course } from "../../src/domain/course/course";
import { openRoadbook } from "../../src/domain/course/roadbook";
import { advanceDrive, closeDrive, type Advance } from "../../src/domain/drive/advance";
import type { Fix } from "../../src/domain/drive/fix";
import { beginDrive, FROM_THE_START } from "../../src/domain/drive/state";
import { BLANK_SCORE, scorePoints, type Scored } from "../../src/domain/scoring/score";
import { deliveriesOf, type Delivery } from "./deliveries";

export type Replay = Advance & Scored;

/** Records the deliveries as the phone would, then scores the stored points as the server would. */
export function replayDeliveries(course: Course, deliveries: readonly Delivery[]): Replay {
  const roadbook = openRoadbook(course);
  let drive = beginDrive(deliveries[0]?.at ?? 0, FROM_THE_START);
  const all: Omit<Advance, "drive"> = { points: [], alerts: [], arrivals: [], stops: [] };
  for (const { fix, at } of deliveries) {
    const advance = advanceDrive(roadbook, drive, fix, at);
    drive = advance.drive;
    all.points.push(...advance.points);
    all.alerts.push(...advance.alerts);
    all.arrivals.push(...advance.arrivals);
    all.stops.push(...advance.stops);
  }
  all.points.push(...closeDrive(drive).points);
  return { ...all, drive, ...scorePoints(roadbook, BLANK_SCORE, all.points) };
}

export function replay(course: Course, fixes: readonly Fix[]): Replay {
  return replayDeliveries(course, deliveriesOf(fixes));
}
