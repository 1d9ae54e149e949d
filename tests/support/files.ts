import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { execa } from "execa";
import { onTestFinished } from "vitest";

/** Writes files into a folder that lasts for the test, and returns the way to their paths. */
export function scratchFiles(files) {
  const folder = mkdtempSync(join(tmpdir(), "longwatt-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return (name) => join(folder, name);
}

export const npmRun = (script, ...args) =>
  execa("npm", ["run", "-s", script, "--", ...args], { reject: false, stdin: "ignore" });
