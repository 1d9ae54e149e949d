import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import pTimeout from "p-timeout";
import { Linking, Platform } from "react-native";

import type { Fix } from "../domain/drive/fix";
import { SECOND } from "../domain/units";
import { words } from "../i18n";
import type { Locator } from "./device";

const TASK = "longwatt.trip";

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android waits for both the time and the distance, so with any distance a parked car sends nothing.
  timeInterval: SECOND,
  distanceInterval: 0,
  // The native default is true, whatever the typings say, and iOS does not resume by itself.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: words.notices.recording.title,
    notificationBody: words.notices.recording.body,
    killServiceOnDestroy: false,
  },
};

/** Android keeps the app running only while a delivery is pending, and gives each one 15 s. */
const UPLOAD_WAIT_MS = 5 * SECOND;

function fixOf({ timestamp, coords, mocked }: Location.LocationObject): Fix {
  return {
    ts: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: coords.speed === null ? null : coords.speed * 3.6,
    accuracyM: coords.accuracy ?? 0,
    mocked,
  };
}

export function defineLocationTask(deliver: (fixes: Fix[]) => Promise<void>): void {
  // An error comes with no locations. It shows as a gap, like any other silence.
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
    pTimeout(deliver((data?.locations ?? []).map(fixOf)), {
      milliseconds: UPLOAD_WAIT_MS,
      message: false,
    }),
  );
}

export const locator: Locator = {
  async readAccess() {
    const [enabled, foreground, background] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    // With location off, iOS also reports every permission as denied.
    if (!enabled) return "servicesOff";
    if (!foreground.granted) return foreground.canAskAgain ? "denied" : "blocked";
    if (foreground.android?.accuracy !== "fine" && foreground.ios?.accuracy !== "full")
      return "approximate";
    if (!background.granted) return background.canAskAgain ? "foregroundOnly" : "blocked";
    return "granted";
  },

  async requestAccess() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  },

  enableServices: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),

  start: () => Location.startLocationUpdatesAsync(TASK, OPTIONS),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
