import { mkdirSync, writeFileSync } from "node:fs";
import { extname, join } from "node:path";

import { pointsAfter } from "../../functions/src/scoring/track";
import { isoTime, toCsv } from "../../src/domain/exports/csv";
import { gpxParts } from "../../src/domain/exports/gpx";
import type { Point } from "../../src/domain/records/trip";
import { InputError } from "../input/problems";
import { resultFiles } from "../reports/results";
import { statusTable } from "../reports/status";
import { openPublished, serverCommand, type ServerOptions } from "./published";

const TRACK_FORMATS: Record<string, (name: string, points: Point[]) => string> = {
  ".gpx": (name, points) => [...gpxParts(name, points)].join(""),
  ".csv": (_, points) =>
    toCsv(
      ["ts", "lat", "lng", "speedKmh", "accuracyM", "mocked"],
      points.map((point) => ({ ...point, ts: isoTime(point.ts), mocked: Number(point.mocked) })),
    ),
};

const status = serverCommand("status", "show how every car is doing").action(
  async (path: string, options: ServerOptions) => {
    const { event, cars } = await openPublished(path, options);
    console.log(statusTable(event, cars, Date.now()));
  },
);

const track = serverCommand("track", "export the points that count for one car")
  .argument("<car>")
  .argument("<file>", "ending in .gpx, or in .csv for `npm run replay`")
  .action(async (path: string, carNumber: string, file: string, options: ServerOptions) => {
    const write = TRACK_FORMATS[extname(file).toLowerCase()];
    if (!write) throw new InputError(`${file}: the name must end in .gpx or .csv`);
    const { db, event, car } = await openPublished(path, options);
    const { trip } = car(carNumber);
    if (!trip) throw new InputError(`Car ${carNumber} has not started.`);
    const points: Point[] = [];
    for await (const page of pointsAfter(db, trip, 0)) points.push(...page);
    writeFileSync(file, write(`${event.name}, car ${carNumber}`, points));
    console.log(`Wrote ${file}`);
  });

const results = serverCommand(
  "results",
  "export standings, stages, charges, penalties and the course",
)
  .argument("<folder>")
  .action(async (path: string, folder: string, options: ServerOptions) => {
    const { db, event, cars } = await openPublished(path, options);
    const files = await resultFiles(db, event, cars);
    mkdirSync(folder, { recursive: true });
    for (const [name, content] of Object.entries(files)) {
      writeFileSync(join(folder, name), content);
      console.log(`Wrote ${join(folder, name)}`);
    }
  });

export const reportCommands = [status, track, results];
