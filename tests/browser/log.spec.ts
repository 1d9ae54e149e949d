import { expect, test } from "../support/app";
import { doc, list, read } from "../support/server";

test("a charge saves once on a double tap, and can be edited and deleted", async ({ app }) => {
  const [car] = (await app.startTrip()).cars;
  await app.hold(0, 900);
  await app.tap("Log charge");
  await app.fill({ "Battery before": "20", "Battery after": "60" });
  await app.tap("Close");
  await app.tap("Keep");
  await app.tap("Start 5 minutes later");
  await app.button("Save").evaluate((button) => [button.click(), button.click()]);
  await app.tab("Trip log");
  await expect(app.milestone("charge")).toContainText("20% to 60% · 10 min");

  await app.milestone("charge").click();
  await app.save({ "Battery after": "75" });
  await app.milestone("charge").filter({ hasText: "75%" }).click();
  await app.tap("Delete");
  await expect(app.text("Delete this entry?")).toBeVisible();
  await app.tap("Delete");
  await expect(app.milestone("charge")).toBeHidden();
  await expect
    .poll(() => list(`trips/${car.id}/charges`))
    .toMatchObject([{ pctAfter: 75, deleted: true, revision: 3 }]);
});

test("a break's timer runs until it is ended, and a charge inside it names the clash", async ({
  app,
}) => {
  await app.startTrip();
  await app.tap("Log break");
  await app.tap("Start timer");
  await app.hold(0, 180);
  await expect(app.text(/On a break for 03:/)).toBeVisible();
  await app.tap("Log charge");
  await app.fill({ "Battery before": "20", "Battery after": "60" });
  await app.tap("Save");
  await expect(app.text(/Overlaps your break, since \d\d:\d\d/)).toBeVisible();
  await app.tap("Close");
  await app.tap("Discard");
  await app.tap("End break");
  await app.tab("Trip log");
  await expect(app.milestone("break")).toContainText(/[34] min/);
});

test("a refused entry shows as failed, and can be retried or discarded", async ({ app, page }) => {
  const [car] = (await app.startTrip()).cars;
  await app.hold(0, 200);
  await app.tap("Log charge");
  await app.save({ "Battery before": "20", "Battery after": "60" });
  await expect.poll(() => list(`trips/${car.id}/charges`)).toHaveLength(1);
  const charge = doc(`trips/${car.id}/charges/${(await list(`trips/${car.id}/charges`))[0].id}`);
  await app.tab("Trip log");

  async function refusedEdit(pct) {
    await charge.update({ revision: 99 });
    await app.milestone("charge").click();
    await app.save({ "Battery after": pct });
    await expect(app.milestone("charge")).toContainText("Failed");
    await app.tap(/1 item failed/);
  }
  await refusedEdit("70");
  await charge.update({ revision: 1 });
  await app.tap("Retry");
  await expect.poll(() => read(charge.path)).toMatchObject({ pctAfter: 70 });
  await app.tap("Close");

  await refusedEdit("80");
  await app.tap("Discard");
  await app.tap("Discard");
  await expect(page.getByRole("dialog")).toContainText("Nothing pending");
  await expect(app.milestone("charge")).toContainText("20% to 70%");
});

test("the leaderboard finds the own row among 1,000, and shows its last snapshot offline after a restart", async ({
  app,
  page,
}) => {
  const event = await app.enter();
  const [car] = event.cars;
  await expect.poll(async () => (await read(`leaderboard/${car.id}`)).rank).toBe(1);
  await app.passChecklist();
  await app.tab("Leaderboard");
  await expect(app.text(/^Live$/)).toBeVisible();
  await app.hold(0, 1);

  // A thousand rows written to the emulator would keep its functions busy for minutes.
  await app.set({ signal: false });
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith("/board"));
    const {
      rows: [own],
      takenAt,
    } = JSON.parse(localStorage.getItem(key));
    const rows = Array.from({ length: 1000 }, (_, n) => ({
      ...own,
      rank: n + 1,
      ...(n !== 776 && { participantId: `r${n}` }),
    }));
    localStorage.setItem(key, JSON.stringify({ rows, takenAt }));
  });
  await app.restart();
  await app.tab("Leaderboard");
  await expect(app.text(/Last updated \w+ \d\d:\d\d/)).toBeVisible();
  await app.tap("Find my row");
  await expect(page.getByTestId("standing").filter({ hasText: /^777.*You/ })).toBeInViewport();
});

test("the map follows the car until dragged, and tells of a tapped checkpoint", async ({
  app,
  page,
}) => {
  await app.startTrip();
  await expect.poll(async () => (await app.handset()).wakeLocks).toBe(1);
  await app.driveTo(1.5);
  await app.tab("Map");
  await expect(page.getByTestId("zone")).toBeVisible();
  await expect.poll(async () => (await app.handset()).wakeLocks).toBe(0);
  const carX = async () =>
    Math.round((await page.getByRole("img", { name: "Your position" }).boundingBox()).x);
  const centred = await carX();

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(220, 300, { steps: 8 });
  await page.mouse.up();
  await expect.poll(carX).toBeGreaterThan(centred + 60);
  await app.tap("Recentre");
  await app.reach(9, "74");
  await expect.poll(carX).toBe(centred);
  await expect(page.getByTestId("zone")).toBeHidden();
  await app.tap("Mill Bridge, Reached");
  await expect(page.getByTestId("checkpoint-card")).toHaveText("Mill Bridgekm 9.0Reached");
});
