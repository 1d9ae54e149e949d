import { initializeApp } from "firebase-admin/app";
import { getAuth, type Auth } from "firebase-admin/auth";
import { getFirestore, type Firestore } from "firebase-admin/firestore";

export interface Server {
  db: Firestore;
  auth: Auth;
  /** Which project this is, in words. */
  name: string;
}

/** Uses the organiser's Application Default Credentials, or the emulators that the environment names. */
export function connectServer(projectId: string): Server {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  const authEmulator = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (Boolean(emulator) !== Boolean(authEmulator) || (projectId.startsWith("demo-") && !emulator)) {
    throw new Error(
      "To use the emulators, set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST.",
    );
  }
  // The organiser's computer is not in Google's cloud, so there is no metadata server to look for.
  process.env.METADATA_SERVER_DETECTION ??= "none";
  const name = emulator ? `${projectId} (emulators at ${emulator})` : projectId;
  const app = initializeApp({ projectId }, name);
  return { db: getFirestore(app), auth: getAuth(app), name };
}
