import { existsSync, writeFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { createInterface } from "node:readline";

import { Command } from "commander";

import { coursePicture } from "../course/picture";
import { planEvent } from "../course/plan";
import { summaryJson, summaryText } from "../course/summary";
import { InputError } from "../input/problems";
import { comparePlan } from "../publish/publish";
import { reachServer, serverCommand, type ServerOptions } from "./published";

async function confirmed(question: string): Promise<boolean> {
  process.stdout.write(`${question} [y/N] `);
  const lines = createInterface({ input: process.stdin });
  const answer = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return !answer.done && /^y(es)?$/i.test(answer.value.trim());
}

const check = new Command("check")
  .description("read the event's files and report on them, with no server")
  .argument("<event.yaml>")
  .option("--json", "print the result as JSON")
  .option("--html <file>", "also write a picture of the course")
  .action(async (path: string, { json, html }: { json?: true; html?: string }) => {
    const plan = await planEvent(path);
    if (html) writeFileSync(html, coursePicture(plan));
    console.log(json ? summaryJson(plan) : summaryText(plan));
  });

const publish = serverCommand("publish", "make the server match the event's files")
  .option("-y, --yes", "do not ask first")
  .action(async (path: string, options: ServerOptions & { yes?: true }) => {
    const plan = await planEvent(path);
    const server = await reachServer(options);
    const linksPath = resolve(dirname(path), `${plan.id}.private-links.txt`);
    const { steps, notes } = await comparePlan(server, plan, linksPath);
    console.log(
      [
        summaryText(plan),
        ...notes,
        "",
        `Project: ${server.name}`,
        ...steps.map(({ sentence }) => `  - ${sentence}`),
      ].join("\n"),
    );
    if (steps.length === 0) return console.log("Nothing to change.");
    if (!options.yes && !(await confirmed("Publish?")))
      throw new InputError("Nothing was written.");

    for (const { sentence, run } of steps) {
      await run(
        (share) =>
          process.stdout.isTTY &&
          process.stdout.write(`${sentence}: ${Math.round(100 * share)}%\r`),
      );
      console.log(`${sentence}: done`);
    }
    if (existsSync(linksPath)) console.log(`The drivers' set-password links are in ${linksPath}`);
  });

export const prepareCommands = [check, publish];
