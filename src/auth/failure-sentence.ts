import { codeOf } from "../api/failures";
import { MalformedRecordError } from "../domain/records/read-record";
import { words } from "../i18n";

const { failures } = words;

const SENTENCES: Record<string, string> = {
  // Which of these three comes depends on the project's email enumeration protection.
  "auth/invalid-credential": failures.wrongLogin,
  "auth/wrong-password": failures.wrongLogin,
  "auth/user-not-found": failures.wrongLogin,
  "auth/invalid-email": failures.wrongLogin,
  "auth/too-many-requests": failures.tooManyTries,
  "auth/user-disabled": failures.disabled,
  "auth/network-request-failed": failures.noConnection,
  // Lite has no code for being offline.
  unknown: failures.noConnection,
  unavailable: failures.noConnection,
  "deadline-exceeded": failures.noConnection,
  "permission-denied": failures.notReady,
};

export function failureSentence(error: unknown): string {
  if (error instanceof MalformedRecordError) return failures.malformed(error.message);
  const code = codeOf(error);
  return SENTENCES[code ?? ""] ?? failures.unexpected(code ?? String(error));
}
