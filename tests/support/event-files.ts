import { planEvent } from "../../organiser/course/plan";
import { InputError } from "../../organiser/input/problems";
import { scratchFiles } from "./files";
import { at } from "./roads";

const coordinate = ([east, north]) => [at(east, north).lng, at(east, north).lat];
const feature = (properties, type, coordinates) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

export const collection = (...features) => JSON.stringify({ type: "FeatureCollection", features });
export const line = (name, ...corners) => feature({ name }, "LineString", corners.map(coordinate));
export const waypoint = (name, east, north) =>
  feature({ name }, "Point", coordinate([east, north]));
/** Each ring is a square: [east, north, half its side]. */
export const area = (properties, ...squares) =>
  feature(
    properties,
    "Polygon",
    squares.map(([x, y, r]) =>
      [
        [x - r, y - r],
        [x + r, y - r],
        [x + r, y + r],
        [x - r, y + r],
        [x - r, y - r],
      ].map(coordinate),
    ),
  );

export const HEAD = "name: Test\nstartAt: 2027-06-12T10:00:00+02:00\nstartWindowMin: 30\n";
export const ROAD = line("road", [0, 0], [0, 10_000]);

export const planOf = (yaml, files = {}) =>
  planEvent(
    scratchFiles({ "event.yaml": HEAD + yaml, "road.json": collection(ROAD), ...files })(
      "event.yaml",
    ),
  );
export const lengthOfRoute = async (...event) => (await planOf(...event)).route.kmMark.at(-1);
export const errorsOf = (...event) =>
  planOf(...event).then(
    () => [],
    (error) => (error instanceof InputError ? error.message.split("\n") : Promise.reject(error)),
  );
