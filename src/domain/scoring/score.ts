import { z } from "zod";

import type { Roadbook } from "../course/roadbook";
import { pointSchema, type Point } from "../records/trip";
import { arrivalsAt } from "./arrivals";
import { NO_SPEEDING, offenceOf, speedingSchema, watchSpeeding, type Offence } from "./penalties";
import { locate, progressAt, progressSchema } from "./progress";

/** All that scoring remembers of the points so far. Its size does not grow with the trip. */
export const scoreSchema = z.object({
  last: pointSchema.nullable(),
  progress: progressSchema,
  speeding: speedingSchema,
  reached: z.array(z.string()),
});
export type Score = z.output<typeof scoreSchema>;

export const BLANK_SCORE: Score = {
  last: null,
  progress: progressAt(0),
  speeding: NO_SPEEDING,
  reached: [],
};

export interface Scored {
  score: Score;
  /** Including a run that is still going on, which comes again with the same `at` as it grows. */
  offences: Offence[];
}

/** Scores the points that follow those already scored, oldest first. Batching changes nothing. */
export function scorePoints(roadbook: Roadbook, from: Score, points: Iterable<Point>): Scored {
  let { last, progress, speeding } = from;
  const reached = [...from.reached];
  const offences: Offence[] = [];

  for (const point of points) {
    progress = locate(roadbook, progress, last, point);
    for (const { checkpointId } of arrivalsAt(roadbook, reached, last, point))
      reached.push(checkpointId);
    const watched = watchSpeeding(speeding, point, roadbook.zoneAt(point), progress.km);
    if (watched.ended) offences.push(watched.ended);
    speeding = watched.speeding;
    last = point;
  }

  const ongoing = offenceOf(speeding.run);
  return {
    score: { last, progress, speeding, reached },
    offences: ongoing ? [...offences, ongoing] : offences,
  };
}
