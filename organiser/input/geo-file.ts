import { basename, extname } from "node:path";

import { gpx, kml } from "@tmcw/togeojson";
import { DOMParser, type Document } from "@xmldom/xmldom";
import { z } from "zod";

import { positionSchema, type Position } from "../../src/domain/records/fields";
import { decodeText, readText, unpack } from "./files";
import { causeOf, InputError } from "./problems";

interface Labelled {
  name: string;
  /** The file and feature, for messages. */
  where: string;
  properties: Record<string, unknown>;
}

export type GeoLine = Labelled & { positions: Position[] };

export interface GeoFile {
  name: string;
  points: (Labelled & Position)[];
  lines: GeoLine[];
  /** The outline first, then any holes. */
  areas: (Labelled & { rings: Position[][] })[];
}

const nodeSchema = z.object({
  type: z.string(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  coordinates: z.unknown().optional(),
  geometry: z.unknown().optional(),
  geometries: z.array(z.unknown()).optional(),
  features: z.array(z.unknown()).optional(),
});

const point = z
  .array(z.unknown())
  .transform(([lng, lat]): unknown => ({ lat, lng }))
  .pipe(positionSchema);
const line = z.array(point);
const area = z.array(line.min(3, "a polygon needs three corners")).min(1);

function parseXml(text: string): Document {
  const onError = (level: string, message: string): void => {
    if (level === "fatalError") throw new Error(message);
  };
  return new DOMParser({ onError }).parseFromString(text.trimStart(), "text/xml");
}

/** Garmin keeps the road between two route points in an extension. This makes route points of it. */
function withGarminRoads(document: Document): Document {
  for (const stop of Array.from(document.getElementsByTagName("rtept"))) {
    const road = Array.from(stop.getElementsByTagNameNS("*", "rpt"));
    for (const bend of road) {
      const added = document.createElement("rtept");
      for (const axis of ["lat", "lon"]) added.setAttribute(axis, bend.getAttribute(axis) ?? "");
      bend.appendChild(added);
    }
  }
  return document;
}

function asGeoJson(path: string): unknown {
  switch (extname(path).toLowerCase()) {
    case ".gpx":
      return gpx(withGarminRoads(parseXml(readText(path))));
    case ".kml":
      return kml(parseXml(readText(path)));
    case ".kmz": {
      const [main] = Object.values(
        unpack(path, (name) => /\.kml$/i.test(name) && !name.startsWith("__MACOSX")),
      );
      if (!main) throw new Error("there is no KML file inside it");
      return kml(parseXml(decodeText(main, path)));
    }
    case ".geojson":
    case ".json":
      return JSON.parse(readText(path));
    default:
      throw new Error("it is not a .gpx, .kml, .kmz or .geojson file");
  }
}

function collect(file: GeoFile, label: Labelled, geometry: unknown): void {
  const { type, coordinates, geometries = [] } = nodeSchema.parse(geometry);
  const parts = <T>(part: z.ZodType<T>): T[] =>
    z.array(part).parse(type.startsWith("Multi") ? coordinates : [coordinates]);
  if (type.endsWith("Point"))
    file.points.push(...parts(point).map((position) => ({ ...label, ...position })));
  if (type.endsWith("LineString"))
    file.lines.push(
      ...parts(line)
        .filter(({ length }) => length > 1)
        .map((positions) => ({ ...label, positions })),
    );
  if (type.endsWith("Polygon"))
    file.areas.push(...parts(area).map((rings) => ({ ...label, rings })));
  for (const inner of geometries) collect(file, label, inner);
}

/** Reads GPX, KML, KMZ or GeoJSON into points, lines and areas, each in file order. */
export function readGeoFile(path: string): GeoFile {
  const file: GeoFile = { name: basename(path), points: [], lines: [], areas: [] };
  let where = file.name;
  try {
    const root = nodeSchema.parse(asGeoJson(path));
    for (const [index, node] of (root.features ?? [root]).entries()) {
      const feature = nodeSchema.parse(node);
      const properties = feature.properties ?? {};
      const name = z.coerce
        .string()
        .parse(properties.name ?? properties.Name ?? properties.title ?? "")
        .replace(/\s+/g, " ")
        .trim();
      where = `${file.name}, feature ${index + 1}${name && ` "${name}"`}`;
      const geometry = feature.type === "Feature" ? feature.geometry : feature;
      if (geometry) collect(file, { name, where, properties }, geometry);
    }
    return file;
  } catch (error) {
    if (error instanceof InputError) throw error;
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const cause = issue
      ? [...issue.path.filter((step) => typeof step === "string"), issue.message].join(": ")
      : causeOf(error);
    throw new InputError(`${where}: this cannot be read: ${cause}`);
  }
}
