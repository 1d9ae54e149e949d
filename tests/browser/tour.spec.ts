import AxeBuilder from "@axe-core/playwright";

import { TEST_PASSWORD } from "../../dev/demo/logins";
import { expect, test } from "../support/app";
import { doc, freshEvent, read, server } from "../support/server";

// Every screen and state, checked for access. `npm run screenshots` also keeps a picture of each.

const LONG_NAME = "Maximiliane von Hohenzollern-Sigmaringen & Bartholomew Smith";
const IN_README = ["dark-dashboard", "light-map", "dark-log", "light-leaderboard"];

// A browser has no system text size, so body text is enlarged by its style.
const LARGE_TEXT = [14, 16, 18, 20]
  .map(
    (size) =>
      `[style*="font-size: ${size}px"] { font-size: ${size * 1.5}px !important; line-height: 1.35 !important }`,
  )
  .join("");

const LOOKS = {
  dark: { colorScheme: "dark" },
  light: { colorScheme: "light" },
  small: { colorScheme: "dark", viewport: { width: 320, height: 568 } },
  // Nothing here can be asserted that the others do not, so it is only for looking at.
  ...(process.env.LONGWATT_SCREENSHOTS && { large: { colorScheme: "light" } }),
};

for (const [look, options] of Object.entries(LOOKS)) {
  test.describe(look, () => {
    test.use({
      ...options,
      deviceScaleFactor: process.env.LONGWATT_SCREENSHOTS ? 2 : 1,
      contextOptions: { reducedMotion: "reduce" },
    });
    test.slow();

    function inspector(page, app) {
      return async (name, text) => {
        if (look === "large") await page.addStyleTag({ content: LARGE_TEXT });
        await expect(app.text(text).first()).toBeVisible();
        await expect(app.text(/^(Saved|Deleted)$/)).toBeHidden();
        const { violations } = await new AxeBuilder({ page })
          .include("main")
          .options({ resultTypes: ["violations"] })
          .setLegacyMode()
          .analyze();
        const serious = violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            name,
          )
          .toEqual([]);
        const misfits = await page
          .getByRole("main")
          .getByRole("button")
          .evaluateAll((buttons) =>
            buttons
              .filter(
                (button) =>
                  button.offsetHeight < 48 ||
                  button.offsetWidth < 48 ||
                  button.scrollWidth > button.clientWidth + 1,
              )
              .map((button) => button.textContent),
          );
        expect.soft(misfits, name).toEqual([]);
        if (!process.env.LONGWATT_SCREENSHOTS) return;
        await page.screenshot({ path: `screenshots/${look}-${name}.png` });
        if (IN_README.includes(`${look}-${name}`))
          await page.screenshot({ path: `docs/pictures/${name}.png` });
      };
    }

    test("from sign-in to the start", async ({ app, page }) => {
      const see = inspector(page, app);
      const event = await freshEvent({
        cars: 3,
        startAt: Date.now() + 600_000,
        ...(look === "small" && { name: LONG_NAME }),
      });
      await server().auth.createUser({
        email: `${event.id}@longwatt.test`,
        password: TEST_PASSWORD,
      });
      await app.open({ access: "denied", notices: "denied", charging: false, saving: true });
      await see("sign-in", "Forgot password");
      await app.signIn(event.cars[0].email, "wrong");
      await see("sign-in-error", "Wrong email or password");
      await app.signIn(`${event.id}@longwatt.test`);
      await see("not-registered", "Not registered for an event");
      await app.tap("Sign out");
      await doc(`events/${event.id}`).update({ startWindowMin: "thirty" });
      await app.signIn(event.cars[0].email);
      await see("load-failed", "startWindowMin");
      await doc(`events/${event.id}`).update({ startWindowMin: 30 });
      await app.tap("Try again");
      await see("checklist", "Always required");
      await app.tap("Allow location");
      await see("disclosure", "even when the app is closed");
      await app.tap("Continue");
      await app.set({ charging: true, saving: false, notices: "granted" });
      await app.passChecklist();
      await see("countdown", "Start in");
      await app.tab("Trip log");
      await see("log-empty", "Your trip log will appear once you start");
      await app.set({ signal: false });
      await app.tab("Leaderboard");
      await see("leaderboard-empty", "No standings yet");
      await app.set({ signal: true, now: event.startAt + 3_600_000 });
      await app.tab("Dashboard");
      await see("window-closed", "The start window has closed");
      await app.tap("Profile");
      await app.tap("What is collected");
      await see("privacy", "Who sees it");
      await page.evaluate(() => localStorage.setItem("records:format", "2"));
      await app.restart();
      await see("newer-format", "Update Longwatt");
    });

    test("when things go wrong", async ({ app, page }) => {
      const see = inspector(page, app);
      const [car] = (await app.startTrip()).cars;
      await app.reach(9, "74");
      await app.hold(0, 61);
      await page.evaluate(() => localStorage.clear());
      await app.restart();
      await app.signIn(car.email);
      await see("elsewhere", "Your trip is under way");
      await app.tap("Continue on this phone");

      await doc(`trips/${car.id}`).update({ userId: "somebody else" });
      await app.tab("Trip log");
      await app.milestone("stage").click();
      await app.fill({ Battery: "71" });
      await app.tap("Close");
      await see("discard", "Discard what you typed?");
      await app.tap("Keep");
      await app.tap("Save");
      await see("log-failed", "Failed");
      await app.tap(/failed/);
      await see("uploads-failed", "Retry");

      await page.evaluate(() => localStorage.removeItem("firebase:authUser:emulator:[DEFAULT]"));
      await app.restart();
      for (const name of ["Profile", "Retire from the event", "Retire", "Back"])
        await app.tap(name);
      await see("retired", "You retired");
      await app.tap("Sign in again");
      await see("sign-in-again", "Everything is safe");
      for (const name of ["Back", "Profile", "Request data deletion", "Delete my data", "Back"])
        await app.tap(name);
      await see("deletion-queued", "Deletion requested");
    });

    test("the demo drive", async ({ app, page }) => {
      const see = inspector(page, app);
      const { cars } = await app.startTrip({
        cars: 8,
        ...(look === "small" && { name: LONG_NAME }),
      });
      if (look === "small")
        await doc(`participants/${cars[0].id}`).update({ displayName: LONG_NAME });
      await app.tap("Finish");
      await see("finish-early", "48.0 km of the route remain");
      await app.tap("Cancel");

      await app.stopTime();
      await app.set({ signal: false });
      await app.driveTo(8.8);
      await app.hold(45, 10);
      await see("prompt-moving", "Checkpoint recorded. Fill in when stopped");
      await app.hold(0, 7);
      await app.fill({ Battery: "130" });
      await app.tap("Save");
      await see("prompt-error", "0–100");
      await app.save({ Battery: "74", "Energy since last stage (optional)": "1.5" });
      await app.reach(19, "65");
      await app.driveTo(27.3);
      await app.hold(68, 3);
      await see("dashboard-over", "Over the limit");
      await app.tap(/^Offline/);
      await see("uploads", "saved on this phone");
      await app.tap("Close");
      await app.set({ signal: true });
      await app.hold(56, 2);

      const trip = await read(`trips/${cars[0].id}`);
      for (const [n, { id, userId }] of cars.slice(1, 7).entries()) {
        await doc(`trips/${id}`).set({ ...trip, id, participantId: id, userId });
        await expect.poll(async () => (await read(`leaderboard/${id}`)).status).toBe("started");
        await doc(`leaderboard/${id}`).update({ kmDone: [33.4, 29.1, 26.8, 25.2, 21.7, 18.3][n] });
      }
      await expect(app.tile("Rank 3")).toBeVisible();
      await see("dashboard-near", "Near the limit");
      await app.hold(52, 2);
      await see("dashboard", "Estimated");
      await app.tab("Map");
      await see("map-following", "60 km/h zone");
      await app.tap("Show the whole route");
      await app.tap(/^Lakeside Quay/);
      await see("map", "km 30.0");
      const { now } = await app.handset();
      for (const [n, { id }] of cars.slice(1, 7).entries())
        await doc(`leaderboard/${id}`).update({
          lastPointAt: new Date(now - (n === 4 ? 720_000 : 0)),
        });
      await app.tab("Leaderboard");
      await see("leaderboard", "Live");

      await app.set({ signal: false });
      await app.reach(30, "55");
      await app.driveTo(31);
      await app.set({ signal: true });
      await app.tab("Trip log");
      await app.milestone("penalty").click();
      await see("evidence", "above 53 km/h");
      await app.tap("Close");
      await page.getByTestId("timeline").evaluate((list) => (list.scrollTop = 1e5));
      await see("log-stop", "Charge or break?");
      await app.tap("Charge");
      await app.fill({ "Battery before": "55", "Battery after": "35" });
      await app.tap("Save");
      await see("charge", "Cannot be less");
      await app.save({ "Battery after": "85", "Energy added (optional)": "5.6" });
      await page.getByTestId("timeline").evaluate((list) => (list.scrollTop = 0));
      await see("log", "Battery against distance");

      await app.tab("Dashboard");
      await app.tap("Log break");
      await see("break", "Start timer");
      await app.tap("Start timer");
      await app.set({ access: "blocked" });
      await app.hold(0, 90);
      await see("dashboard-trouble", "Your trip is not being recorded");
      await app.tap("Open settings");
      await app.tap("Profile");
      await see("profile", "Spoken alerts");
      await app.tap("Retire from the event");
      await see("retire", "Only the organiser");
      await app.tap("Cancel");
      await app.tap("Request data deletion");
      await see("deletion", "Keep a copy first");
      await app.tap("Cancel");
      await app.tap("Back");

      await app.set({ signal: false });
      await app.reach(39, "77");
      await app.driveTo();
      await app.set({ signal: true });
      await expect(app.button(/^Uploading/)).toBeHidden();
      await see("arrived", "Finish line");
      await app.tap("Finish");
      await see("summary", "Everything is uploaded");
    });
  });
}
