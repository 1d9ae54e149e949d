import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth, type Persistence } from "firebase/auth";
import {
  getFirestore as getLiveFirestore,
  type Firestore as LiveFirestore,
} from "firebase/firestore";
import { getFirestore, setLogLevel, type Firestore } from "firebase/firestore/lite";

export interface Backend {
  auth: Auth;
  /**
   * For writes and single reads. Offline, the full SDK keeps a write pending for ever and answers a
   * read with an empty success; Lite fails at once, and needs no timer to send.
   */
  lite: Firestore;
  /** For listeners only. */
  live: LiveFirestore;
}

export function connectBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp(options, appName);
  // Firestore waits for the login to be restored only if Auth was there first.
  const auth = initializeAuth(app, { persistence });
  // Lite would log each failed request whole, positions included.
  setLogLevel("silent");
  return { auth, lite: getFirestore(app), live: getLiveFirestore(app) };
}
