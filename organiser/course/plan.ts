import { basename } from "node:path";

import type { Route } from "../../src/domain/course/route";
import { DEFAULT_CHECKPOINT_RADIUS_M, type RallyEvent } from "../../src/domain/records/event";
import { readEntries, type Entrant } from "../input/entries";
import { readEventFile } from "../input/event-file";
import { readGeoFile, type GeoFile } from "../input/geo-file";
import { Problems } from "../input/problems";
import { placeCheckpoints, type PlannedCheckpoint, type WantedCheckpoint } from "./checkpoints";
import { buildRoute } from "./route";
import { warnOfZones } from "./zone-warnings";
import { zonesAlong, zonesFromFile, type PlannedZone } from "./zones";

/** An event as its files describe it. */
export interface EventPlan extends Pick<RallyEvent, "id" | "name" | "startAt" | "startWindowMin"> {
  route: Route;
  checkpoints: PlannedCheckpoint[];
  zones: PlannedZone[];
  /** Null when the event file names no entry list, which leaves the published one alone. */
  entrants: Entrant[] | null;
  warnings: string[];
}

function waypointsOf(file: GeoFile | undefined): WantedCheckpoint[] {
  return (file?.points ?? []).map(({ name, where, lat, lng }, index) => ({
    name: name || `Waypoint ${index + 1}`,
    where,
    lat,
    lng,
    radiusM: DEFAULT_CHECKPOINT_RADIUS_M,
  }));
}

/** Reads the event file and everything it names. Throws every error at once. */
export async function planEvent(path: string): Promise<EventPlan> {
  const source = readEventFile(path);
  const problems = new Problems();
  const geoFile = (file: string | undefined): Promise<GeoFile | undefined> =>
    problems.attempt(() => (file ? readGeoFile(source.locate(file)) : undefined));

  const routeFile = await geoFile(source.route.file);
  const route =
    routeFile && (await problems.attempt(() => buildRoute(routeFile, source.route, problems)));
  const waypointFile = source.checkpoints ? await geoFile(source.checkpoints.file) : routeFile;
  if (source.checkpoints && waypointFile?.points.length === 0)
    problems.error(waypointFile.name, "there is no waypoint in it");
  const listed = (source.checkpoints?.list ?? []).map((checkpoint, index) => ({
    ...checkpoint,
    where: `${basename(path)}, checkpoints, item ${index + 1}`,
  }));
  const checkpoints = route
    ? placeCheckpoints(route, [...waypointsOf(waypointFile), ...listed], problems)
    : [];

  const zoneFile = await geoFile(source.zones?.file);
  const zones = [
    ...(zoneFile ? zonesFromFile(zoneFile, source.zones ?? {}, problems) : []),
    ...(route ? zonesAlong(route, source.zones?.list ?? [], basename(path), problems) : []),
  ];
  const entrants = await problems.attempt(
    () => source.entries && readEntries(source.locate(source.entries.file), problems),
  );

  if (!route || problems.any) throw problems.toError();
  warnOfZones(route, zones, problems);
  const { id, name, startAt, startWindowMin } = source;
  return {
    id,
    name,
    startAt,
    startWindowMin,
    route,
    checkpoints,
    zones,
    entrants: entrants ?? null,
    warnings: [...new Set(problems.warnings)],
  };
}
