import { readFileSync } from "node:fs";
import { join } from "node:path";

import { generateCourse, SMALL_EVENT } from "../../dev/synthetic/course";
import { generateDrive } from "../../dev/synthetic/drive";
import { isoTime, toCsv } from "../../src/domain/exports/csv";
import { expect, test } from "../support/app";
import { read, serverPoints } from "../support/server";

const generated = [...generateDrive(generateCourse(SMALL_EVENT, 1), { seed: 1, startAt: 0 })].slice(
  0,
  500,
);
const recordings = [
  [
    "a generated recording",
    toCsv(
      ["ts", "lat", "lng", "speedKmh", "accuracyM"],
      generated.map((fix) => ({ ...fix, ts: isoTime(fix.ts) })),
    ),
    150,
  ],
];
if (process.env.LONGWATT_RECORDINGS) {
  recordings.push([
    "a real motorway drive",
    readFileSync(join(process.env.LONGWATT_RECORDINGS, "drives/motorway-omaha-ames.csv")),
    4000,
  ]);
}

test.use({ viewport: { width: 1100, height: 900 } });

for (const [name, csv, thirdS] of recordings) {
  test(`${name}, with the signal cut for part of it, ends with the phone's points on the server`, async ({
    app,
    page,
  }) => {
    test.slow();
    await app.open();
    await page
      .getByLabel("CSV recording")
      .setInputFiles({ name: "drive.csv", mimeType: "text/csv", buffer: Buffer.from(csv) });
    await app.passChecklist();
    await app.tap("Start trip");
    await expect(page.getByText("Location in use")).toBeVisible();

    await app.tap("Play recording");
    for (const seconds of [thirdS, thirdS, undefined]) {
      await page.evaluate((time) => window.simulator.advance(time), seconds);
      if (seconds) await page.getByLabel("Signal").click();
    }
    for (const order of [1, 2, 3]) {
      await app.set({ now: (await app.handset()).now + 300_000 });
      await expect(page.getByRole("heading", { name: `Checkpoint ${order}` })).toBeVisible();
      await app.fill({ Battery: String(90 - 10 * order) });
      await app.tap("Save");
    }
    await app.tap("Finish");
    await expect(app.text("Everything is uploaded")).toBeVisible();
    await expect(page.getByText("Location in use")).toBeHidden();

    const tripId = await page.evaluate(
      () => JSON.parse(localStorage.getItem("records:session")).enrolment.participant.id,
    );
    expect(await serverPoints(tripId)).toEqual(await app.points());
    await expect
      .poll(() => read(`leaderboard/${tripId}`))
      .toMatchObject({ status: "finished", missedCheckpoints: 0 });
  });
}
