import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { readDriveFile } from "../../organiser/replay/drive-file";
import { NO_COURSE } from "../../src/domain/course/course";
import { verticesOf } from "../../src/domain/course/route";
import { npmRun, scratchFiles } from "../support/files";
import { checkpoint, courseThrough, drive, report, zone } from "../support/roads";

const course = courseThrough(
  [
    [0, 0],
    [0, 3000],
  ],
  { zones: [zone("village", 50, 505, 860)], checkpoints: [checkpoint("mill", 1205)] },
);
const HEADER = "ts,lat,lng,speedKmh,accuracyM";
const rows = drive(course, [[60, 91]]).map(
  (fix) => `${new Date(fix.ts).toISOString()},${fix.lat},${fix.lng},60,`,
);
const courseFile = {
  ...course,
  route: undefined,
  event: {},
  routePoints: verticesOf(course.route).map((point, seq) => ({ ...point, seq })),
};
const read = (text) => readDriveFile(scratchFiles({ "drive.csv": text })("drive.csv"));

test("the command prints the result as JSON, or as a summary", async () => {
  const path = scratchFiles({
    "drive.csv": [HEADER, ...rows].join("\n"),
    "course.json": JSON.stringify(courseFile),
  });
  const { stdout } = await npmRun(
    "replay",
    path("drive.csv"),
    "--course",
    path("course.json"),
    "--json",
  );
  expect(JSON.parse(stdout)).toEqual({
    distanceKm: 1.5,
    movingSeconds: 90,
    averageKmh: 60,
    progressKm: 1.5,
    storedPoints: 48,
    alerts: [
      { at: "2027-06-12T08:00:16.000Z", kind: "ahead", limitKmh: 50 },
      { at: "2027-06-12T08:00:31.000Z", kind: "approaching", limitKmh: 50 },
    ],
    arrivals: [{ checkpointId: "mill", at: "2027-06-12T08:01:07.000Z" }],
    penalties: [
      { zoneId: "village", at: "2027-06-12T08:00:31.000Z", overKmh: 10, durationS: 20, points: 2 },
    ],
  });
  expect((await npmRun("replay", path("drive.csv"))).stdout).toContain("Distance       1.50 km");
});

test("a bad file gets one sentence and a non-zero exit", async () => {
  const path = scratchFiles({
    "drive.csv": [HEADER, rows[0], "2027-06-12T08:00:01Z,north,8,,"].join("\n"),
  });
  expect(await npmRun("replay", path("drive.csv"), "--json")).toMatchObject({
    exitCode: 1,
    stdout: "",
    stderr: 'drive.csv, line 3: lat is "north", not a number',
  });
});

test("columns are found by name, however a spreadsheet saved them", () => {
  expect(
    read(
      "\uFEFFMy drive\r\n\r\nLNG; Lat ;note;accuracyM;TS;speedKmh\r\n8,5;47,25;x;;2027-06-12T10:00:00+02:00;\r\n;;;;;\r\n",
    ),
  ).toEqual([
    { ts: Date.parse("2027-06-12T08:00:00Z"), lat: 47.25, lng: 8.5, speedKmh: null, accuracyM: 10 },
  ]);
});

test.each([
  ["ts,lat,speedKmh,accuracyM", 'line 1: the header is missing the column "lng"'],
  [HEADER, "there are no lines below the header"],
  [`${HEADER}\n12/06/2027 08:00,47,8,,`, 'line 2: ts is "12/06/2027 08:00", not an ISO 8601 time'],
  [`${HEADER}\n2027-06-12T08:00:00,47,8,,`, "with its offset"],
  [`${HEADER}\n\n2027-06-12T08:00:00Z,91,8,,`, 'line 3: lat is "91", not a number from -90 to 90'],
  [`${HEADER}\n2027-06-12T08:00:00Z,47,1,8,2,50,5`, "line 2: 7 values under 5 headings"],
])("%j is refused", (text, message) => {
  expect(() => read(text)).toThrow(message);
});

describe.runIf(process.env.LONGWATT_RECORDINGS)("real recordings", () => {
  test.each([
    ["motorway-omaha-ames", 283, 289, 92, 97],
    ["ev-twizy-loop-outlier-rabat", 43, 47.5, 30, 36],
    ["phone-ios-poor-accuracy-san-jose", 21.2, 22.6, 54, 63],
    ["phone-android-zero-speed-san-jose", 21.2, 22.6, 50, 68],
    ["parked-ames", 4.4, 4.6, 27, 34],
    ["circuit-portland", 62.2, 63.4, 112, 118],
    ["roadtrip-montana-minnesota", 1620, 1650, 98, 108],
  ])("%s", (name, leastKm, mostKm, leastKmh, mostKmh) => {
    const { distanceKm, averageKmh } = report(
      NO_COURSE,
      readDriveFile(join(process.env.LONGWATT_RECORDINGS, "drives", `${name}.csv`)),
    );
    expect(distanceKm).toSatisfy((km) => km >= leastKm && km <= mostKm);
    expect(averageKmh).toSatisfy((kmh) => kmh >= leastKmh && kmh <= mostKmh);
  });
});
