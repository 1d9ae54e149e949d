import { DEMO_PROJECT } from "../../dev/emulators/address";
import { expect, test } from "../support/app";
import { doc, freshEvent, read } from "../support/server";

test("sign-in says what is missing or that there is no connection, and sends a reset link", async ({
  app,
  context,
  request,
}) => {
  const [{ email }] = (await freshEvent()).cars;
  await app.open();
  await app.tap("Forgot password");
  await expect(app.text("Enter your email address")).toBeVisible();
  await context.setOffline(true);
  await app.signIn(` ${email} `);
  await expect(app.text("No connection")).toBeVisible();
  await context.setOffline(false);
  await app.tap("Forgot password");
  await expect(app.text("Check your email")).toBeVisible();
  const sent = await request.get(
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT}/oobCodes`,
  );
  // One link came from publishing.
  expect((await sent.json()).oobCodes.filter((code) => code.email === email)).toHaveLength(2);
});

test("exactly four rows gate Ready, and each location failure has its own button", async ({
  app,
  page,
}) => {
  await app.enter({}, { notices: "denied", saving: true });
  await expect(app.button("Ready")).toBeDisabled();
  await page.getByRole("checkbox", { name: "Phone fixed in holder" }).click();
  for (const key of ["signal", "charging"]) {
    await app.set({ [key]: false });
    await expect(app.button("Ready")).toBeDisabled();
    await app.set({ [key]: true });
    await expect(app.button("Ready")).toBeEnabled();
  }
  for (const [access, remedy] of [
    ["blocked", "Open settings"],
    ["approximate", "Turn on precise location"],
    ["servicesOff", "Turn on location"],
  ]) {
    await app.set({ access });
    await expect(app.button("Ready")).toBeDisabled();
    await app.tap(remedy);
    await expect(app.button("Ready")).toBeEnabled();
  }
  await app.tap(/^Test the alert sound/);
  expect(await app.sounded("soundTest")).toHaveLength(1);
});

test("a lost login is asked for only when stopped, and sign-out waits for the trip and the queue", async ({
  app,
  page,
}) => {
  const [car] = (await app.startTrip()).cars;
  await app.stopTime();
  await app.hold(30, 10);
  await page.evaluate(() => localStorage.removeItem("firebase:authUser:emulator:[DEFAULT]"));
  await app.restart();
  await app.hold(30, 20);
  await expect(app.text("Waiting to upload")).toBeVisible();
  await expect(app.button("Sign in again")).toBeHidden();
  await app.hold(0, 10);

  await app.tap("Profile");
  await expect(app.button(/Sign out.*trip is active/)).toBeDisabled();
  await app.tap("Retire from the event");
  await app.tap("Retire");
  await expect(app.button(/Sign out.*everything is uploaded/)).toBeDisabled();
  await app.tap("Back");
  await expect(app.text("You retired")).toBeVisible();
  await app.tap("Sign in again");
  await app.fill({ Password: "longwatt" });
  await app.tap("Sign in");
  await expect(app.text("Everything is uploaded")).toBeVisible();
  await expect.poll(() => read(`participants/${car.id}`)).toMatchObject({ status: "dnf" });

  await app.tap("Profile");
  await app.tap(/^Sign out/);
  await expect(app.button("Sign in")).toBeVisible();
  expect(await app.stored()).toEqual([]);
});

test("after a reinstall the trip continues on this phone, until the organiser sets dnf", async ({
  app,
  page,
}) => {
  const [car] = (await app.startTrip()).cars;
  await app.hold(36, 50);
  await app.hold(0, 70);
  await page.evaluate(() => localStorage.clear());
  await app.restart();
  await app.signIn(car.email);
  await app.tap("Continue on this phone");
  await expect(app.tile("Distance 0.5 km")).toBeVisible();
  await app.hold(36, 20);
  await app.hold(0, 1);
  await expect(app.tile("Distance 0.7 km")).toBeVisible();

  await doc(`participants/${car.id}`).update({ status: "dnf" });
  await expect(app.text("The organiser has marked you DNF")).toBeVisible();
  expect((await app.handset()).locating).toBe(false);
});

test("offline, a deletion request waits in the queue", async ({ app }) => {
  const [car] = (await app.startTrip()).cars;
  await app.set({ signal: false });
  await app.tap("Profile");
  await app.tap("Request data deletion");
  await app.tap("Delete my data");
  await expect(app.button(/^Requested/)).toBeDisabled();
  await app.tap("Back");
  await expect(app.text("Deletion requested")).toBeVisible();
  expect(await app.stored()).not.toEqual([]);
  await app.set({ signal: true });
  await expect(app.button("Sign in")).toBeVisible();
  await expect.poll(() => read(`deletionRequests/${car.userId}`)).toMatchObject({ state: "done" });
});

test("the chosen appearance survives a restart", async ({ app, page }) => {
  await app.enter();
  await app.tap("Profile");
  await page.getByRole("radio", { name: "Light" }).click();
  await app.restart();
  await expect(app.text("Pre-start checklist")).toHaveCSS("color", "rgb(16, 24, 28)");
});
