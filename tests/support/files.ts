import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

/** Writes files into a folder that lasts for the test, and returns the way to their paths. */
export function scratchFiles(files) {
  const folder = mkdtempSync(join(tmpdir(), "longwatt-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return (name) => join(folder, name);
}

export const npmRun = (script, ...args) =>
  new Promise((resolve) => {
    const done = (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout: stdout.trim(), stderr: stderr.trim() });
    execFile("npm", ["run", "-s", script, "--", ...args], done).stdin.end();
  });
