import { defineConfig } from "vitest/config";

const withEmulators = {
  globalSetup: "tests/support/emulators.setup.ts",
  hookTimeout: 120_000,
  expect: { poll: { timeout: 120_000, interval: 100 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: "unit", include: ["tests/unit/**/*.test.ts"], testTimeout: 120_000 } },
      {
        test: {
          ...withEmulators,
          name: "emulator",
          include: ["tests/emulator/**/*.test.ts"],
          testTimeout: 400_000,
        },
      },
      {
        test: {
          ...withEmulators,
          name: "day",
          include: ["tests/day/*.test.ts"],
          testTimeout: 3_600_000,
        },
      },
    ],
  },
});
