import { basename, dirname, resolve } from "node:path";

import { parseISO } from "date-fns/parseISO";
import { parse } from "yaml";
import { z } from "zod";

import { DEFAULT_CHECKPOINT_RADIUS_M } from "../../src/domain/records/event";
import { latitude, longitude } from "../../src/domain/records/fields";
import { readText } from "./files";
import { causeOf, InputError } from "./problems";

const text = z.union([z.string().trim().min(1), z.number().transform(String)], {
  error: "expected some text",
});
const limit = z.int().min(5).max(300);

/** A line's name, or its number in the list that `check` prints. */
const lineChoices = z.array(z.union([z.string(), z.int()]));

const startAt = z.string({ error: "expected a date and time" }).transform((written, context) => {
  const at = parseISO(written.replace(/\s+(?=[+-]\d|Z$)/, "")).getTime();
  if (!Number.isNaN(at) && /\d:\d\d.*(Z|[+-]\d\d(:?\d\d)?)$/.test(written)) return at;
  context.addIssue(
    `"${written}" is not a date and time with its UTC offset, such as 2027-06-12T10:00:00+02:00`,
  );
  return z.NEVER;
});

const listedCheckpoint = z
  .strictObject({
    name: text,
    km: z.number().nonnegative().optional(),
    lat: latitude.optional(),
    lng: longitude.optional(),
    radiusM: z.int().min(10).max(5000).default(DEFAULT_CHECKPOINT_RADIUS_M),
  })
  .refine(
    ({ km, lat, lng }) => (lat === undefined) === (lng === undefined) && (km ?? lat) !== undefined,
    "give its km, or its lat and lng",
  );
export type ListedCheckpoint = z.output<typeof listedCheckpoint>;

const listedZone = z
  .strictObject({
    name: text.optional(),
    fromKm: z.number().nonnegative(),
    toKm: z.number(),
    limitKmh: limit,
  })
  .refine(({ fromKm, toKm }) => toKm > fromKm, "toKm must be greater than fromKm");
export type ListedZone = z.output<typeof listedZone>;

/** A bare name stands for `{ file: name }`, and a bare list for `{ list }`. */
function source<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const expand = (value: unknown): unknown =>
    typeof value === "string" ? { file: value } : Array.isArray(value) ? { list: value } : value;
  return z.preprocess(expand, z.strictObject(shape));
}

const eventFileSchema = z.strictObject({
  id: z
    .string()
    .regex(/^[\w-]{1,100}$/, "use only letters, digits, - and _")
    .optional(),
  name: text,
  startAt,
  startWindowMin: z.int().nonnegative(),
  route: source({
    file: text,
    lines: lineChoices.optional(),
    exclude: lineChoices.optional(),
    reverse: z.boolean().optional(),
  }),
  checkpoints: source({
    file: text.optional(),
    list: z.array(listedCheckpoint).optional(),
  }).nullish(),
  zones: source({
    file: text.optional(),
    limitKmh: limit.optional(),
    limits: z.record(z.string(), limit).optional(),
    list: z.array(listedZone).optional(),
  }).nullish(),
  entries: source({ file: text }).nullish(),
});

export type EventFile = z.output<typeof eventFileSchema> & {
  id: string;
  /** Where a file that it names is. */
  locate: (file: string) => string;
};

/** The year keeps next year's event of the same name from replacing this one. */
function defaultId(name: string, at: number): string {
  const year = String(new Date(at).getUTCFullYear());
  const words = name
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
  return [...words.filter((word) => word !== year), year].join("-");
}

export function readEventFile(path: string): EventFile {
  const yaml = readText(path);
  let written: unknown;
  try {
    written = parse(yaml);
  } catch (error) {
    throw new InputError(`${basename(path)}: ${causeOf(error).replace(/:$/, "")}`);
  }
  const { data, error } = eventFileSchema.safeParse(written, { reportInput: true });
  if (error) {
    const sentences = error.issues.map((issue) => {
      const place = issue.path
        .map((step) => (typeof step === "number" ? `item ${step + 1}` : String(step)))
        .filter((step) => step !== "list");
      const missing = issue.input === undefined && issue.code !== "custom";
      return `${[basename(path), ...place].join(", ")}: ${missing ? "this is missing" : issue.message}`;
    });
    throw new InputError(sentences.join("\n"));
  }
  return {
    ...data,
    id: data.id ?? defaultId(data.name, data.startAt),
    locate: (file) => resolve(dirname(path), file),
  };
}
