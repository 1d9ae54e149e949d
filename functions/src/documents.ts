import {
  FieldValue,
  GrpcStatus,
  type DocumentSnapshot,
  type WriteBatch,
} from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import type { z } from "zod";

import { MalformedRecordError, readDocument } from "../../src/domain/records/read-record";

export function readIfPresent<T>(
  schema: z.ZodType<T>,
  document: DocumentSnapshot | undefined,
): T | null {
  return document?.exists ? readDocument(schema, document) : null;
}

/** Logs a malformed document, which no retry would cure. Anything else is thrown again. */
export function reportMalformed(error: unknown): void {
  if (!(error instanceof MalformedRecordError)) throw error;
  logError(error.message, { path: error.path, field: error.field });
}

/** One malformed document is logged and left out, so that it holds up nothing else. */
export function readWellFormed<T>(
  schema: z.ZodType<T>,
  documents: readonly DocumentSnapshot[],
): T[] {
  return documents.flatMap((document) => {
    try {
      return readIfPresent(schema, document) ?? [];
    } catch (error) {
      reportMalformed(error);
      return [];
    }
  });
}

const OVERTAKEN: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
];

/**
 * Commits the batch together with `data` in `guard`'s document, unless that document has changed
 * since it was read. Unlike a transaction, it holds no lock while the work is done.
 */
export async function commitIfUnchanged(
  batch: WriteBatch,
  guard: DocumentSnapshot,
  data: object,
): Promise<boolean> {
  // A write that changes nothing keeps the old update time, and would let a rival run through too.
  const changed = { ...data, commits: FieldValue.increment(1) };
  if (guard.exists) batch.update(guard.ref, changed, { lastUpdateTime: guard.updateTime });
  else batch.create(guard.ref, changed);
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (error instanceof Error && "code" in error && OVERTAKEN.includes(error.code)) return false;
    throw error;
  }
}
