import escapeHtml from "escape-html";

import type { Point } from "../records/trip";
import { isoTime } from "./csv";

const POINTS_PER_PART = 500;

/** The track as GPX, in pieces. A parked car's drift is left out, so the line has the trip's length. */
export function* gpxParts(name: string, points: Iterable<Point>): Generator<string> {
  yield (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<gpx version="1.1" creator="Longwatt" xmlns="http://www.topografix.com/GPX/1/1">\n' +
    `<trk><name>${escapeHtml(name)}</name><trkseg>\n`
  );
  let part = "";
  let count = 0;
  let lastDistanceM = -1;
  for (const { lat, lng, ts, distanceM } of points) {
    if (distanceM !== lastDistanceM)
      part += `<trkpt lat="${lat}" lon="${lng}"><time>${isoTime(ts)}</time></trkpt>\n`;
    lastDistanceM = distanceM;
    if (++count % POINTS_PER_PART === 0) {
      yield part;
      part = "";
    }
  }
  yield `${part}</trkseg></trk>\n</gpx>\n`;
}
