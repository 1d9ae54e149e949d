import { doc, getDoc, writeBatch } from "firebase/firestore/lite";

import type { DocumentWrite } from "../domain/records/batch";
import type { Backend } from "./backend";
import { codeOf } from "./failures";

/** "refused" is the rules' answer to the owner. Any other failure may pass, and is "unanswered". */
export type Verdict = "accepted" | "refused" | "unanswered";

export interface UploadsApi {
  send: (ownerId: string, writes: readonly DocumentWrite[]) => Promise<Verdict>;
  /** For a document that may be written only once: finding it there already counts as accepted. */
  sendOnce: (ownerId: string, write: DocumentWrite) => Promise<Verdict>;
}

export function createUploadsApi({ auth, lite }: Backend): UploadsApi {
  async function asOwner(ownerId: string, request: () => Promise<void>): Promise<Verdict> {
    const signedIn = (): boolean => auth.currentUser?.uid === ownerId;
    try {
      await auth.authStateReady();
      if (!signedIn()) return "unanswered";
      await request();
      return "accepted";
    } catch (error) {
      return codeOf(error) === "permission-denied" && signedIn() ? "refused" : "unanswered";
    }
  }

  function commit(writes: readonly DocumentWrite[]): Promise<void> {
    const batch = writeBatch(lite);
    for (const { path, data, merge = false } of writes) batch.set(doc(lite, path), data, { merge });
    return batch.commit();
  }

  return {
    send: (ownerId, writes) => asOwner(ownerId, () => commit(writes)),
    sendOnce: (ownerId, write) =>
      asOwner(ownerId, async () => {
        if (!(await getDoc(doc(lite, write.path))).exists()) await commit([write]);
      }),
  };
}
