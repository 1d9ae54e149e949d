import type { z } from "zod";

export class MalformedRecordError extends Error {
  override readonly name = "MalformedRecordError";

  constructor(
    readonly path: string,
    readonly field: string,
    cause: string,
  ) {
    super(`${path}: field "${field}": ${cause}`);
  }
}

/** Checks a record that crossed a boundary. The error names `path` and the first bad field. */
export function readRecord<T>(schema: z.ZodType<T>, path: string, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new MalformedRecordError(path, issue?.path.join(".") ?? "", issue?.message ?? "");
}

/** What the snapshots of the full, Lite and Admin SDKs have in common. */
export interface DocumentLike {
  readonly id: string;
  readonly ref: { readonly path: string };
  data: () => object | undefined;
}

/** A document's id is its record's id, whether or not the document repeats it. */
export function readDocument<T>(schema: z.ZodType<T>, document: DocumentLike): T {
  return readRecord(schema, document.ref.path, { ...document.data(), id: document.id });
}
