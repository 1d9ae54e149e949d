/** A `demo-` project exists only in the emulators: nothing sent to it can reach real Firebase. */
export const DEMO_PROJECT = "demo-longwatt";
export const HOST = "127.0.0.1";

export interface EmulatorPorts {
  auth: number;
  firestore: number;
}

export const DEV_PORTS = { auth: 9099, firestore: 8080, app: 8081, control: 8082 };
