import { readFileSync } from "node:fs";

import { test as base, expect } from "@playwright/test";

import { TEST_PASSWORD } from "../../dev/demo/logins";
import { freshEvent } from "./server";

/** The app as a driver sees it, and the world around it as the simulator works it. */
function driverOf(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const app = {
    text: (text) => visible(page.getByRole("main").getByText(text)),
    button: (name) => page.getByRole("button", { name, exact: true }),
    field: (name) => visible(page.getByLabel(name, { exact: true })),
    tile: (name) => page.getByRole("group", { name }),
    milestone: (kind) => page.getByTestId(`milestone-${kind}`),
    tab: (name) => page.getByRole("tab", { name }).click(),
    tap: (name) => app.button(name).click(),

    async open(handset = {}) {
      await page.goto(process.env.LONGWATT_URL);
      await app.set({ access: "granted", notices: "granted", ...handset });
    },
    async restart() {
      await page.reload();
      await page.waitForFunction(() => window.simulator);
    },
    async set(handset) {
      await page.waitForFunction(() => window.simulator);
      await page.evaluate((change) => window.simulator.handset.setState(change), handset);
    },
    handset: () => page.evaluate(() => window.simulator.handset.getState()),
    sounded: async (id) =>
      (await app.handset()).sounded.filter((notice) => notice.id === id).map(({ title }) => title),
    stopTime: () => page.evaluate(() => window.simulator.road.setState({ rate: 0 })),
    hold: (speedKmh, seconds) =>
      page.evaluate(
        ([speed, time]) => (window.simulator.hold(speed), window.simulator.advance(time)),
        [speedKmh, seconds],
      ),
    driveTo: (km?) =>
      page.evaluate((goal) => (window.simulator.play(goal), window.simulator.advance()), km),
    points: () =>
      page.evaluate(() => [
        ...window.simulator.runtime.session.store.getState().gate.rally.history.points(),
      ]),
    stored: () =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes("accounts/"))),

    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
    },
    async save(fields) {
      await app.fill(fields);
      await app.tap("Save");
      await expect(app.button("Save")).toBeHidden();
    },
    async signIn(email, password = TEST_PASSWORD) {
      await app.fill({ Email: email, Password: password });
      await app.tap("Sign in");
    },
    async passChecklist() {
      await page.getByRole("checkbox", { name: "Phone fixed in holder" }).click();
      await app.tap("Ready");
    },
    /** Publishes an event and signs its first driver in. */
    async enter(changes = {}, handset = {}) {
      const event = await freshEvent(changes);
      await app.open(handset);
      await app.signIn(event.cars[0].email);
      return event;
    },
    async startTrip(changes = {}) {
      const event = await app.enter(changes);
      await app.passChecklist();
      await app.tap("Start trip");
      await app.hold(0, 1);
      return event;
    },
    async reach(km, battery) {
      await app.driveTo(km);
      await app.save({ Battery: battery });
    },
    async shared(name) {
      const [download] = await Promise.all([page.waitForEvent("download"), app.tap(name)]);
      return readFileSync(await download.path(), "utf8");
    },
  };
  return app;
}

export const test = base.extend({
  async app({ page }, provide) {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error));
    await provide(driverOf(page));
    expect(crashes).toEqual([]);
  },
});

export { expect };
