import { describe, expect, test } from "vitest";

import { EXPO_CLI, QUIET_EXPO } from "../../dev/expo";
import { runProgram } from "../../dev/programs";
import eas from "../../eas.json";

async function introspect(env = {}) {
  const printed = await runProgram(EXPO_CLI, ["config", "--type", "introspect", "--json"], {
    ...QUIET_EXPO,
    EXPO_NO_DOTENV: "1",
    ...env,
  });
  const { android, ios } = JSON.parse(printed)._internal.modResults;
  return { manifest: android.manifest.manifest, ...ios };
}

describe("with no keys at all", async () => {
  const { manifest, infoPlist, entitlements } = await introspect();

  test("Android asks for what tracking needs and nothing else", () => {
    const asked = manifest["uses-permission"].flatMap(({ $ }) =>
      $["tools:node"] === "remove" ? [] : $["android:name"].split(".").at(-1),
    );
    expect(asked.sort()).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("there is no backup, and no traffic without TLS", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:usesCleartextTraffic": "false",
    });
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("iOS has background location, time-sensitive notifications and our own texts", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["location"]);
    expect(entitlements["com.apple.developer.usernotifications.time-sensitive"]).toBe(true);
    // The development client adds the local network's text, and takes it out of a release build.
    const texts = Object.entries(infoPlist).filter(([key]) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    expect(texts.filter(([, text]) => !text.startsWith("Longwatt "))).toEqual([]);
    expect(infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain("screen off");
  });
});

test.each(["preview", "production"])(
  "a %s build without its settings fails, naming them",
  async (profile) => {
    expect(eas.build).toHaveProperty(profile);
    await expect(
      introspect({ EAS_BUILD_PROFILE: profile, FIREBASE_API_KEY: "k", MAPS_IOS_KEY: "k" }),
    ).rejects.toThrow("FIREBASE_PROJECT_ID, FIREBASE_APP_ID, MAPS_ANDROID_KEY");
  },
);

test("Maps keys reach both platforms", async () => {
  const { manifest, infoPlist } = await introspect({
    MAPS_ANDROID_KEY: "android-key",
    MAPS_IOS_KEY: "ios-key",
  });
  expect(manifest.application[0]["meta-data"]).toContainEqual({
    $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-key" },
  });
  expect(infoPlist.GMSApiKey).toBe("ios-key");
});
