import { Command } from "commander";

import { prepareCommands } from "./commands/prepare";
import { reportCommands } from "./commands/report";
import { stewardCommands } from "./commands/steward";
import { run } from "./run";

const program = new Command("npm run organiser --").description(
  "Publish and run a Longwatt event. See docs/organiser.md.",
);
for (const command of [...prepareCommands, ...reportCommands, ...stewardCommands])
  program.addCommand(command);
run(program);
