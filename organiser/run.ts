import type { Command } from "commander";

/** Runs a command line, turning any failure into plain sentences and a non-zero exit. */
export function run(program: Command): void {
  program.parseAsync().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
