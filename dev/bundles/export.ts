import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { z } from "zod";

import { EXPO_CLI, QUIET_EXPO } from "../expo";
import { runProgram } from "../programs";

/** The Hermes compiler has no build for Linux on Arm. */
export const CAN_COMPILE = !(process.platform === "linux" && process.arch === "arm64");

/** Builds the phone's bundle, which needs no SDK, and says how big it is and what went into it. */
export async function exportBundle(
  platform: "android" | "ios",
): Promise<{ megabytes: number; sources: string[] }> {
  const folder = mkdtempSync(join(tmpdir(), "longwatt-"));
  await runProgram(
    EXPO_CLI,
    [
      "export",
      "--source-maps",
      "--platform",
      platform,
      "--output-dir",
      folder,
      ...(CAN_COMPILE ? [] : ["--no-bytecode"]),
    ],
    QUIET_EXPO,
  );
  const built = join(folder, "_expo/static/js", platform);
  const [bundle = ""] = readdirSync(built).sort();
  const { sources } = z
    .object({ sources: z.array(z.string()) })
    .parse(JSON.parse(readFileSync(join(built, `${bundle}.map`), "utf8")));
  const megabytes = statSync(join(built, bundle)).size / 1e6;
  rmSync(folder, { recursive: true });
  return { megabytes, sources };
}
