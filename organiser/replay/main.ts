import { Command } from "commander";

import { NO_COURSE } from "../../src/domain/course/course";
import { run } from "../run";
import { readCourseFile } from "./course-file";
import { readDriveFile } from "./drive-file";
import { replay } from "./replay";
import { describeReport, reportOf } from "./report";

run(
  new Command("npm run replay --")
    .description("Run a recording through the app's recorder and the server's scoring.")
    .argument("<drive.csv>", "columns ts, lat, lng, speedKmh and accuracyM, in delivery order")
    .option("--course <course.json>", "the event's route points, checkpoints and speed zones")
    .option("--json", "print the result as JSON")
    .action((drivePath: string, options: { course?: string; json?: true }) => {
      const course = options.course ? readCourseFile(options.course) : NO_COURSE;
      const report = reportOf(replay(course, readDriveFile(drivePath)));
      console.log(options.json ? JSON.stringify(report) : describeReport(report));
    }),
);
