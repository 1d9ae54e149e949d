import { basename } from "node:path";

import { z } from "zod";

import { assembleCourse, type Course } from "../../src/domain/course/course";
import {
  checkpointSchema,
  routePointSchema,
  speedZoneSchema,
} from "../../src/domain/records/event";
import { readRecord } from "../../src/domain/records/read-record";
import { readText } from "../input/files";
import { causeOf, InputError } from "../input/problems";

// The file holds one event, so its records need not say which.
const ofThisEvent = { eventId: z.string().default("replay") };

const courseFileSchema = z.object({
  routePoints: z.array(routePointSchema.extend(ofThisEvent)),
  checkpoints: z.array(checkpointSchema.extend(ofThisEvent)),
  speedZones: z.array(speedZoneSchema.extend(ofThisEvent)),
});

export function readCourseFile(path: string): Course {
  const text = readText(path);
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new InputError(`${basename(path)}: this is not JSON: ${causeOf(error)}`);
  }
  return assembleCourse(readRecord(courseFileSchema, basename(path), json));
}
