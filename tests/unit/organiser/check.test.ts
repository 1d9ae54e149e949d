import { readFileSync, truncateSync } from "node:fs";
import { resolve } from "node:path";

import { strToU8, zipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { singleRing } from "../../../organiser/course/zones";
import { indexZones } from "../../../src/domain/course/zone-index";
import {
  area,
  collection,
  errorsOf,
  HEAD,
  line,
  lengthOfRoute,
  planOf,
  ROAD,
  waypoint,
} from "../../support/event-files";
import { npmRun, scratchFiles } from "../../support/files";
import { at } from "../../support/roads";

const attributes = (east, north) => `lat="${at(east, north).lat}" lon="${at(east, north).lng}"`;
const gpx = (body) =>
  `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="urn:garmin">${body}</gpx>`;
const KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><LineString><coordinates>8,47,0 8,${at(0, 10_000).lat},0</coordinates></LineString></Placemark></kml>`;

describe("a route of 10 km", () => {
  test.each([
    [
      "r.gpx",
      "a route and a track of one road",
      gpx(
        `<rte><rtept ${attributes(0, 0)}/><rtept ${attributes(4000, 6000)}/></rte><trk><trkseg><trkpt ${attributes(0, 0)}/><trkpt ${attributes(0, 6000)}/><trkpt ${attributes(4000, 6000)}/></trkseg></trk>`,
      ),
    ],
    [
      "r.gpx",
      "Garmin's hidden points",
      gpx(
        `<rte><rtept ${attributes(0, 0)}><extensions><gpxx:RoutePointExtension><gpxx:rpt ${attributes(0, 6000)}/></gpxx:RoutePointExtension></extensions></rtept><rtept ${attributes(4000, 6000)}/></rte>`,
      ),
    ],
    ["r.KML", "a BOM", `\uFEFF${KML}`],
    ["r.kmz", "an icon", zipSync({ "images/icon.png": strToU8("x"), "doc.kml": strToU8(KML) })],
    [
      "r.geojson",
      "legs out of order, one backwards",
      collection(
        line("b", [0, 3000], [0, 6000]),
        line("c", [0, 10_000], [0, 6000]),
        line("a", [0, 0], [0, 3000]),
      ),
    ],
  ])("in %s with %s", async (name, _, content) => {
    const { route, warnings } = await planOf(`route: ${name}`, { [name]: content });
    expect([route.kmMark.at(-1), route.lat[0], warnings]).toEqual([expect.closeTo(10, 1), 47, []]);
  });
});

test.each([
  ["a longer way between the same ends", line("other", [0, 0], [3000, 5000], [0, 10_000])],
  ["a branch", line("other", [0, 9000], [3000, 9000])],
  ["an unrelated line", line("other", [40_000, 0], [40_000, 3000])],
])("%s makes the organiser choose", async (_, other) => {
  const files = { "r.json": collection(ROAD, other) };
  expect(await errorsOf("route: r.json", files)).toEqual(
    expect.arrayContaining(["  1. road, 10.0 km", expect.stringContaining("lines: [1, 2]")]),
  );
  expect(await lengthOfRoute("route: { file: r.json, lines: [road] }", files)).toBeCloseTo(10, 1);
  expect(await lengthOfRoute("route: { file: r.json, exclude: [2] }", files)).toBeCloseTo(10, 1);
});

test.each([
  [
    "a round trip with a break",
    [
      line("a", [0, 0], [0, 9000]),
      line("b", [400, 9000], [9000, 9000]),
      line("c", [9000, 9000], [0, 0]),
    ],
  ],
  [
    "a first leg drawn backwards",
    [
      line("a", [0, 9000], [0, 0]),
      line("c", [0, 18_000], [0, 27_000]),
      line("b", [0, 9000], [0, 18_000]),
    ],
  ],
])("%s keeps its start", async (_, legs) => {
  expect((await planOf("route: r.json", { "r.json": collection(...legs) })).route.lat[0]).toBe(47);
});

test("a counter, a road's number or a km mark in a zone's name is no limit", async () => {
  const areas = ["Polygon 25", "Zone 19", "Zone 20", "B 30 Ulm", "Works km 120"].map((name) =>
    area({ name }, [0, 0, 100]),
  );
  const { zones } = await planOf("route: road.json\nzones: { file: z.json, limitKmh: 50 }", {
    "z.json": collection(...areas),
  });
  expect(zones.map(({ limitKmh }) => limitKmh)).toEqual([50, 50, 50, 50, 50]);
});

test("checkpoints are ordered along the route, from waypoints, another file or a list", async () => {
  const files = {
    "r.json": collection(ROAD, waypoint("B", 0, 7000), waypoint("A", 20, 2000)),
    "c.json": collection(waypoint("C", 0, 5000)),
  };
  const placed = async (yaml) =>
    (await planOf(`route: r.json\n${yaml}`, files)).checkpoints.map(
      ({ order, name, kmMark }) => `${order} ${name} ${kmMark.toFixed(1)}`,
    );
  expect(await placed("")).toEqual(["1 A 2.0", "2 B 7.0"]);
  expect(await placed("checkpoints: c.json")).toEqual(["1 C 5.0"]);
  expect(
    await placed(`checkpoints: [{ name: E, km: 9 }, { name: D, lat: ${at(0, 1000).lat}, lng: 8 }]`),
  ).toEqual(["1 D 1.0", "2 E 9.0"]);
});

describe("zones", () => {
  const limitsAt = async (yaml, files, places) => {
    const { zones } = await planOf(`route: road.json\nzones: ${yaml}`, files);
    const { zoneAt } = indexZones(zones.map((zone) => ({ ...zone, polygon: singleRing(zone) })));
    return places.map((place) => zoneAt(at(...place))?.limitKmh);
  };

  test.each([
    [{ maxspeed: "30" }, 30],
    [{ "Speed limit": 70, name: "Route 66" }, 70],
    [{ name: "Zone 2 (60 km/h)" }, 60],
    [{ name: "B31 Tempo 50" }, 50],
  ])("%j has the limit %i", async (properties, limit) =>
    expect(
      await limitsAt("z.json", { "z.json": collection(area(properties, [0, 1000, 500])) }, [
        [0, 1000],
      ]),
    ).toEqual([limit]),
  );

  test("a hole is outside its zone", async () => {
    const files = {
      "z.json": collection(area({ limit: 50 }, [0, 3000, 2000], [0, 2000, 200], [500, 4000, 200])),
    };
    expect(
      await limitsAt("z.json", files, [
        [0, 2000],
        [500, 4000],
        [0, 3000],
        [-1500, 1300],
      ]),
    ).toEqual([undefined, undefined, 50, 50]);
  });

  test("stretches begin and end square, at their km marks", async () => {
    const yaml = "[{ fromKm: 1, toKm: 2, limitKmh: 50 }, { fromKm: 2, toKm: 3, limitKmh: 30 }]";
    expect(
      await limitsAt(yaml, {}, [
        [0, 995],
        [30, 1005],
        [30, 1995],
        [30, 2005],
        [0, 3005],
        [60, 1500],
      ]),
    ).toEqual([undefined, 50, 50, 30, undefined, undefined]);
  });
});

test("each doubt is a warning; warnings exit 0, and names stay text in the picture", async () => {
  const path = scratchFiles({
    "event.yaml": `${HEAD}route: r.json\nzones: z.json`,
    "r.json": collection(
      line("out", [0, 0], [0, 10_000]),
      line("back", [1000, 10_000], [1000, 0]),
      waypoint("<script>", -400, 500),
    ),
    "z.json": collection(
      area({ name: "Ash 50" }, [0, 2000, 300]),
      area({ name: "Bay 30" }, [0, 2400, 300]),
      area({ name: "Cove 50" }, [5000, 0, 300]),
      area({ name: "Dale 50" }, [500, 6000, 700]),
    ),
  });
  const { exitCode, stdout } = await npmRun(
    "organiser",
    "check",
    path("event.yaml"),
    "--json",
    "--html",
    path("course.html"),
  );
  expect(exitCode).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    routeLengthKm: expect.closeTo(21, 1),
    checkpoints: [{ name: "<script>", kmMark: 0.5 }],
    speedZones: [50, 30, 50, 50].map((limitKmh) => ({ limitKmh })),
    participants: [],
    warnings: [
      "The route has a break of 1.0 km at km 10.0, bridged by a straight line.",
      'Checkpoint "<script>" is 400 m off the route, outside its radius of 100 m.',
      'Zones "Ash 50" and "Bay 30" overlap. The lower limit applies there.',
      'Zone "Cove 50" misses the route.',
      'Zone "Dale 50" also catches another leg of the route, at km 14.3.',
    ],
  });
  expect(readFileSync(path("course.html"), "utf8")).not.toMatch(/<script|https?:/);
});

test("errors come together, each with its place and cause, and no stack trace", async () => {
  const path = scratchFiles({
    "event.yaml": `${HEAD}route: r.gpx\nzones: z.json\nentries: e.csv`,
    "r.gpx": "<gpx><trk>",
    "z.json": collection(
      area({ name: "Zone 2" }, [0, 0, 100]),
      area({ maxspeed: "30 mph" }, [0, 0, 100]),
    ),
    "e.csv": "car,name,email,vehicle\n1,A,a@x.org,V\n1,B,A@x.org,V",
  });
  const { exitCode, stdout, stderr } = await npmRun(
    "organiser",
    "check",
    path("event.yaml"),
    "--json",
  );
  expect([exitCode, stdout]).toEqual([1, ""]);
  expect(stderr.split("\n")).toEqual([
    expect.stringMatching(/^r\.gpx: this cannot be read/),
    expect.stringMatching(/^z\.json, feature 1 "Zone 2": the zone has no limit/),
    'z.json, feature 2: the limit "30 mph" is not a whole number of km/h',
    "e.csv, row 3: car number 1 is already in row 2",
    "e.csv, row 3: the email a@x.org is already in row 2",
  ]);
});

test("the event file's own mistakes are named", async () => {
  expect(
    await errorsOf("", {
      "event.yaml": "name: X\nstartAt: 2027-06-12 10:00\nroute: road.json\nzone: z.kml",
    }),
  ).toEqual([
    expect.stringMatching(/startAt: .* with its UTC offset/),
    "event.yaml, startWindowMin: this is missing",
    'event.yaml: Unrecognized key: "zone"',
  ]);
});

test("a file over 50 MB is refused, unpacked size included", async () => {
  const big = scratchFiles({ "big.gpx": "" })("big.gpx");
  truncateSync(big, 51 * 2 ** 20);
  expect(await errorsOf(`route: ${big}`)).toEqual(["big.gpx: the file is over the limit of 50 MB"]);
  const bomb = zipSync({ "doc.kml": new Uint8Array(51 * 2 ** 20) }, { level: 1 });
  expect(
    await errorsOf("route: r.kmz\nentries: e.xlsx", { "r.kmz": bomb, "e.xlsx": bomb }),
  ).toEqual(Array(2).fill(expect.stringContaining("over the limit of 50 MB")));
});

describe.runIf(process.env.LONGWATT_RECORDINGS)("real route files", () => {
  const real = (name) => resolve(process.env.LONGWATT_RECORDINGS, "routes", name);

  test.each([
    ["portugal-n2-gpxstudio.gpx", 716.2],
    ["swiss-grand-tour-roundtrip.gpx", 1380.68],
    ["munich-basecamp.gpx", 105.69],
    ["golden-gate-relay-mymaps.kml", 305.92],
  ])("%s", async (name, km) =>
    expect(Math.abs((await lengthOfRoute(`route: ${real(name)}`)) - km)).toBeLessThan(0.1),
  );

  test("polygons load as zones once given a limit", async () => {
    const { zones } = await planOf(
      `route: road.json\nzones: { file: ${real("santa-barbara-polygons-mymaps.kml")}, limitKmh: 50 }`,
    );
    expect(zones).toHaveLength(23);
  });
});
