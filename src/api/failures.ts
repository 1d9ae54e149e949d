import { FirebaseError } from "firebase/app";
import pTimeout from "p-timeout";

import { SECOND } from "../domain/units";

export function codeOf(error: unknown): string | undefined {
  return error instanceof FirebaseError ? error.code : undefined;
}

/** Android's HTTP client has no timeout of its own. */
export function withinDeadline<T>(request: Promise<T>, seconds = 20): Promise<T> {
  return pTimeout(request, {
    milliseconds: seconds * SECOND,
    message: new FirebaseError("deadline-exceeded", "No answer in time"),
  });
}
