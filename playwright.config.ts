import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./dev/browser/stage";

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/support/stage.setup.ts",
  timeout: 300_000,
  // The emulator runs one trigger at a time, so a test may wait behind another's fast-forwarded drive.
  expect: { timeout: 120_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: "50%",
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    timezoneId: "Europe/Berlin",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: chromiumOptions(),
  },
});
