import { writeFileSync } from "node:fs";

import { planEvent } from "../../organiser/course/plan";
import { expect, test } from "../support/app";

test("a limit is called ahead and spoken, and the penalty shows and shares its evidence", async ({
  app,
  page,
}) => {
  await app.startTrip();
  await app.stopTime();
  await app.hold(90, 26);
  expect(await app.sounded("speed")).toEqual([
    expect.stringMatching(/^50 km\/h zone in (350|400) metres$/),
  ]);
  expect((await app.handset()).spoken).toHaveLength(1);
  await expect(app.text("Next limit 50 km/h in 350 m")).toBeVisible();

  await app.tap("Profile");
  await page.getByRole("switch", { name: "Spoken alerts" }).click();
  await app.tap("Back");
  await app.hold(40, 60);
  await app.hold(60, 22);
  await app.hold(40, 12);
  expect([(await app.sounded("speed")).length, (await app.handset()).spoken.length]).toEqual([
    2, 1,
  ]);

  await app.tab("Trip log");
  await app.milestone("penalty").click();
  await expect(app.text("21 s above 53 km/h: 3 points")).toBeVisible();
  await expect(page.getByRole("img", { name: "Speed against time" })).toBeVisible();
  expect(await app.shared("Share")).toMatch(
    /3 points[^]*Where: km 1\.3[^]*Accuracy: 5 m\nWarning: \d\d:\d\d:\d\d, as it began[^]*60\.0 km\/h, limit 50/,
  );
});

test("the forecast waits for enough data, warns when short, and queries a battery that rose", async ({
  app,
  page,
}) => {
  await app.startTrip();
  await app.set({ signal: false });
  await app.reach(9, "60");
  await expect(app.text(/Estimate/)).toBeHidden();
  await app.reach(19, "30");
  await expect(app.text("you will not reach it")).toBeVisible();

  await app.tab("Trip log");
  await expect(page.getByRole("img", { name: "Battery against distance" })).toBeVisible();
  await app.milestone("stage").filter({ hasText: "used 30%" }).click();
  await app.save({ Battery: "70" });
  await expect(app.text("The battery rose with no charge logged")).toBeVisible();
  await app.tab("Dashboard");
  await expect(app.text(/Estimate/)).toBeHidden();
});

test("a long stop offers itself as a break, or can be dismissed", async ({ app }) => {
  await app.startTrip();
  await app.stopTime();
  await app.tab("Trip log");
  for (const choice of ["Dismiss", "Break"]) {
    await app.hold(30, 10);
    await app.hold(0, 420);
    await app.hold(30, 10);
    await expect(app.milestone("stop")).toContainText("Stopped for 7 min");
    await app.tap(choice);
    await expect(app.milestone("stop")).toBeHidden();
  }
  await expect(app.milestone("break")).toContainText("7 min");
});

test("the finish shares a GPX track of the trip's length, and a log whose text stays text", async ({
  app,
}, testInfo) => {
  const checkpoints = [
    { ...(await planEvent("dev/demo/event.yaml")).checkpoints[0], name: "=1+1" },
  ];
  await app.startTrip({ checkpoints, name: "Rock & <Roll>" });
  await app.set({ signal: false });
  await app.reach(9, "74");
  await app.driveTo();
  await app.tap("Finish");
  await expect(app.text("Still to upload")).toBeVisible();
  await expect(app.tile("Distance 48.0 km")).toBeVisible();
  await expect(app.tile("Tracked 100 %")).toBeVisible();

  writeFileSync(testInfo.outputPath("track.gpx"), await app.shared("Share track (GPX)"));
  writeFileSync(
    testInfo.outputPath("event.yaml"),
    "name: Again\nstartAt: 2027-06-12T10:00:00Z\nstartWindowMin: 5\nroute: track.gpx",
  );
  const { route } = await planEvent(testInfo.outputPath("event.yaml"));
  expect(Math.abs(route.kmMark.at(-1) / 48 - 1)).toBeLessThan(0.01);
  expect(await app.shared("Share log (CSV)")).toMatch(/start,[^]*stage,.*"'=1\+1",74[^]*finish,/);
});
