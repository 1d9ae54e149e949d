import { expect, test } from "../support/app";
import { doc, list, read, server, serverPoints } from "../support/server";

test("1: signing in shows the checklist with the event's name", async ({ app }) => {
  await app.enter();
  await expect(app.text("Pre-start checklist")).toBeVisible();
  await expect(app.text("Three Valleys Night Run")).toBeVisible();
});

test("2: without background location, Ready is disabled", async ({ app, page }) => {
  await app.enter({}, { access: "denied", answer: "foregroundOnly" });
  await app.tap("Allow location");
  await app.tap("Continue");
  await page.getByRole("checkbox", { name: "Phone fixed in holder" }).click();
  await app.button("Ready").click({ force: true });
  await expect(app.button("Ready")).toBeDisabled();
  await expect(app.text("Always required")).toBeVisible();
  await expect(app.text("recording and speed alerts stop when the screen goes off")).toBeVisible();
});

test("3: ten minutes before the start, the countdown runs and Start is disabled", async ({
  app,
  page,
}) => {
  const event = await app.enter({ startAt: Date.now() + 3_600_000 });
  await app.passChecklist();
  await app.set({ now: event.startAt - 601_000 });
  await expect(page.getByRole("timer")).toHaveText(/^(10:00|09:5\d)$/);
  await expect(app.button("Start trip")).toBeDisabled();
  expect((await app.handset()).locating).toBe(false);
  await expect
    .poll(async () => (await read(`participants/${event.cars[0].id}`)).checklistDoneAt)
    .toBeTruthy();
});

test("4: five minutes in the background are recorded whole", async ({ app }) => {
  await app.startTrip();
  await app.stopTime();
  await expect(app.tile("Distance 0.0 km")).toBeVisible();
  await app.set({ foreground: false });
  const { now } = await app.handset();
  await app.hold(36, 300);
  await app.set({ foreground: true });
  await expect(app.tile("Distance 3.0 km")).toBeVisible();
  const times = [
    now,
    ...(await app.points()).map(({ ts }) => ts).filter((ts) => ts > now),
    now + 300_000,
  ];
  expect(Math.max(...times.slice(1).map((ts, n) => ts - times[n]))).toBeLessThanOrEqual(5000);
});

test("5: 46 km/h in a 50 zone alerts once, and again only after 60 s", async ({ app }) => {
  const alert = "Approaching 50 km/h zone limit";
  await app.startTrip();
  await app.stopTime();
  await app.hold(40, 100);
  expect(await app.sounded("speed")).toEqual([]);
  await app.hold(46, 1);
  expect(await app.sounded("speed")).toEqual([alert]);
  await expect(app.text("Near the limit")).toBeVisible();
  await app.hold(46, 30);
  expect(await app.sounded("speed")).toEqual([alert]);
  await app.hold(46, 31);
  expect(await app.sounded("speed")).toEqual([alert, alert]);
});

test("6: entering checkpoint 2 opens the prompt, and 72 becomes a stage", async ({ app }) => {
  const { cars } = await app.startTrip();
  await app.reach(9, "81");
  await app.driveTo(18.92);
  await expect(app.text("Checkpoint 2")).toBeVisible();
  await app.save({ Battery: "72" });
  await app.tab("Trip log");
  await expect(app.milestone("stage").filter({ hasText: "Fernhill Pass" })).toContainText(
    "Battery 72%",
  );
  await expect
    .poll(async () =>
      (await list(`trips/${cars[0].id}/stages`)).map(({ batteryPct }) => batteryPct).sort(),
    )
    .toEqual([72, 81]);
});

test("7: 130 in the prompt shows 0–100 and saves nothing", async ({ app }) => {
  await app.startTrip();
  await app.driveTo(9);
  await app.fill({ Battery: "130" });
  await app.tap("Save");
  await expect(app.text("0–100")).toBeVisible();
  await expect(app.field("Battery")).toHaveValue("130");
  await app.tap("Later");
  await app.tab("Trip log");
  await expect(app.milestone("stage")).toContainText("Battery needed");
});

test("8: a charge logged in airplane mode syncs once when the signal returns", async ({
  app,
  context,
}) => {
  const { cars } = await app.startTrip();
  const charges = () => list(`trips/${cars[0].id}/charges`);
  await context.setOffline(true);
  await app.hold(0, 600);
  await app.tap("Log charge");
  await app.save({
    "Battery before": "20",
    "Battery after": "80%",
    "Energy added (optional)": "41,5",
  });
  await app.tab("Trip log");
  await expect(app.milestone("charge")).toContainText("Pending");
  await expect(app.text(/entr(y|ies) and \d+ track points pending/)).toBeVisible();
  expect(await charges()).toEqual([]);

  await context.setOffline(false);
  await expect(app.milestone("charge")).not.toContainText("Pending", { timeout: 30_000 });
  await app.hold(0, 120);
  expect(await charges()).toMatchObject([
    { pctBefore: 20, pctAfter: 80, kwhAdded: 41.5, revision: 1 },
  ]);
});

test("9: a penalty added on the server shows read-only, and on the leaderboard", async ({
  app,
  page,
}) => {
  const { cars } = await app.startTrip();
  const tripId = cars[0].id;
  await doc(`trips/${tripId}/penalties/added`).set({
    tripId,
    zoneId: "z",
    at: new Date(),
    overKmh: 12,
    durationS: 25,
    points: 3,
  });
  await app.tab("Trip log");
  await expect(app.milestone("penalty")).toContainText("3 points");
  await app.milestone("penalty").click();
  await expect(page.getByRole("dialog").getByRole("button")).toHaveText(["", "Share"]);
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await app.tap("Close");
  await app.tab("Leaderboard");
  await expect(page.getByTestId("standing").filter({ hasText: "You" })).toContainText("3 pts");
  expect(await read(`leaderboard/${tripId}`)).toMatchObject({ penaltyPoints: 3 });
});

test("10: a rival's km changing on the server re-ranks the open leaderboard", async ({
  app,
  page,
}) => {
  const { cars } = await app.startTrip({ cars: 2 });
  const rival = cars[1];
  await app.driveTo(0.8);
  const own = await read(`trips/${cars[0].id}`);
  await doc(`trips/${rival.id}`).set({
    ...own,
    id: rival.id,
    participantId: rival.id,
    userId: rival.userId,
  });
  await app.tab("Leaderboard");
  const row = (name) => page.getByTestId("standing").filter({ hasText: name });
  await expect(row("Sam Okafor")).toHaveText(/^2Sam OkaforCar 120\.0 km/);

  await doc(`leaderboard/${rival.id}`).update({ kmDone: 25 });
  await expect(row("Sam Okafor")).toHaveText(/^1Sam Okafor.*25\.0 km/);
  await expect(row("Robin Hale")).toHaveText(/^2Robin Hale/);
  await expect
    .poll(
      async () =>
        (await row("Sam Okafor").boundingBox()).y < (await row("Robin Hale").boundingBox()).y,
    )
    .toBe(true);
  expect(await read(`leaderboard/${rival.id}`)).toMatchObject({ rank: 1, kmDone: 25 });
});

test("11: Finish ends the trip, the tracking and the location indicator", async ({ app }) => {
  const { cars } = await app.startTrip({ checkpoints: [] });
  await app.set({ signal: false });
  await app.driveTo(47.8);
  await app.set({ signal: true });
  await expect(app.button("Finish")).toBeHidden();
  await app.driveTo(47.9);
  expect((await app.handset()).locating).toBe(true);
  await app.tap("Finish");
  await expect(app.text("Everything is uploaded")).toBeVisible();
  expect(await app.handset()).toMatchObject({ locating: false, scheduled: [], wakeLocks: 0 });

  const points = await app.points();
  await app.hold(20, 30);
  expect(await app.points()).toEqual(points);
  expect(await serverPoints(cars[0].id)).toEqual(points);
  expect(await read(`trips/${cars[0].id}`)).toMatchObject({ state: "finished" });
});

test("12: a confirmed deletion is pending, then done, and the button says Requested", async ({
  app,
}) => {
  const [car] = (await app.startTrip()).cars;
  await app.driveTo(0.5);
  const states = [];
  const stop = doc(`deletionRequests/${car.userId}`).onSnapshot((request) =>
    states.push(request.get("state") ?? "none"),
  );
  await expect.poll(() => states).toEqual(["none"]);

  await app.tap("Profile");
  await app.tap("Request data deletion");
  await expect(app.text("An active trip ends and is deleted too")).toBeVisible();
  await app.tap("Delete my data");
  await expect.poll(() => states).toEqual(["none", "pending", "done"]);
  stop();
  await expect(app.button(/^Requested/)).toBeDisabled();

  expect([
    await read(`participants/${car.id}`),
    await read(`leaderboard/${car.id}`),
    await serverPoints(car.id),
  ]).toEqual([undefined, undefined, []]);
  await expect(server().auth.getUser(car.userId)).rejects.toThrow("no user record");
  expect(await app.stored()).toEqual([]);
  await app.tap("Back");
  await expect(app.button("Sign in")).toBeVisible();
});
