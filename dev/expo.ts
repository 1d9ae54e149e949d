/** Keeps Expo's command line from calling anything outside this machine. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export const EXPO_CLI = require.resolve("expo/bin/cli");
