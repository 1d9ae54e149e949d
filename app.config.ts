import type { ExpoConfig } from "expo/config";
import { withAppDelegate, withInfoPlist } from "expo/config-plugins";

import { version } from "./package.json";

const SETTINGS = [
  "FIREBASE_API_KEY",
  "FIREBASE_PROJECT_ID",
  "FIREBASE_APP_ID",
  "MAPS_ANDROID_KEY",
  "MAPS_IOS_KEY",
] as const;

// The theme's ground and accent. This file is loaded on its own, so it cannot import them.
const GROUND = { dark: "#0B1013", light: "#F1F5F6" };
const ACCENT = "#3DDFF2";

const WHILE_IN_USE =
  "Longwatt uses your location during your trip to record it and to warn you of speed limits.";
const ALWAYS =
  "Longwatt records your trip and warns you of speed limits with the screen off, only between your start and your finish.";

/** What libraries and the template ask for, and Longwatt does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

const LAUNCHED = "    return super.application(application, didFinishLaunchingWithOptions";
const EXCLUDE_FROM_BACKUP = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

`;

/** iOS has no setting for this. A restored backup would carry the track, and pose as the same recorder. */
function withoutIosBackup(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (project) => {
    const delegate = project.modResults;
    if (!delegate.contents.includes(LAUNCHED))
      throw new Error("Expo's AppDelegate has changed: update withoutIosBackup.");
    delegate.contents = delegate.contents
      .replace(EXCLUDE_FROM_BACKUP, "")
      .replace(LAUNCHED, EXCLUDE_FROM_BACKUP + LAUNCHED);
    return project;
  });
}

/** expo-task-manager also claims background fetch, which Longwatt does not use. */
function withOnlyBackgroundLocation(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (project) => {
    project.modResults.UIBackgroundModes = ["location"];
    return project;
  });
}

function setting(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

export default function configure(): ExpoConfig {
  const profile = setting("EAS_BUILD_PROFILE");
  const missing = SETTINGS.filter((name) => !setting(name));
  if (profile && profile !== "development" && missing.length > 0) {
    throw new Error(`A ${profile} build needs ${missing.join(", ")}. See docs/release.md.`);
  }
  const applicationId = setting("APPLICATION_ID") ?? "app.longwatt.driver";
  const mapKeys = { android: setting("MAPS_ANDROID_KEY"), ios: setting("MAPS_IOS_KEY") };

  const config: ExpoConfig = {
    name: "Longwatt",
    slug: "longwatt",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: GROUND.dark,
      },
      // Location jobs crash without it, and expo-task-manager does not declare it.
      permissions: [
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.POST_NOTIFICATIONS",
      ],
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
      // A development build loads its code from the developer's computer.
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: profile === "development",
        },
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [
          "PreciseLocation",
          "Name",
          "EmailAddress",
          "UserID",
          "OtherUserContent",
        ].map((type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
        })),
      },
    },
    plugins: [
      [
        "expo-location",
        {
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: "./assets/notification-icon.png",
          locationWhenInUsePermission: WHILE_IN_USE,
          locationAlwaysPermission: ALWAYS,
          locationAlwaysAndWhenInUsePermission: ALWAYS,
          motionUsagePermission: false,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT }],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash-light.png",
          imageWidth: 160,
          backgroundColor: GROUND.light,
          dark: { image: "./assets/splash-dark.png", backgroundColor: GROUND.dark },
        },
      ],
      ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
      [
        "react-native-maps",
        { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios },
      ],
    ],
    extra: {
      firebase: {
        apiKey: setting("FIREBASE_API_KEY"),
        projectId: setting("FIREBASE_PROJECT_ID"),
        appId: setting("FIREBASE_APP_ID"),
      },
      mapPlatforms: Object.entries(mapKeys).flatMap(([platform, key]) => (key ? platform : [])),
      eas: { projectId: setting("EAS_PROJECT_ID") },
    },
  };
  return withoutIosBackup(withOnlyBackgroundLocation(config));
}
