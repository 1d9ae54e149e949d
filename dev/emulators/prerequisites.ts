import getPort from "get-port";
import which from "which";

import { HOST } from "./address";

function requireProgram(names: string[], sentence: string): string {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(sentence);
  return path;
}

export function requireEmulatorPrograms(): void {
  requireProgram(
    ["firebase"],
    "The Firebase CLI is not on your PATH: install it with `npm install -g firebase-tools@14`.",
  );
  requireProgram(
    ["java"],
    "Java is not on your PATH: the Firestore emulator needs Java 17 or newer.",
  );
}

export function chromiumPath(): string {
  return (
    process.env.CHROMIUM_PATH ??
    requireProgram(
      ["chromium", "chromium-browser", "google-chrome"],
      "Chromium is not on your PATH: install it, or set CHROMIUM_PATH to Chromium or Chrome.",
    )
  );
}

export async function requireFreePort(port: number, use: string): Promise<void> {
  if ((await getPort({ port, host: HOST })) !== port) {
    throw new Error(
      `Port ${port}, which Longwatt needs for ${use}, is in use: stop the program that holds it.`,
    );
  }
}
