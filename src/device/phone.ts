import NetInfo from "@react-native-community/netinfo";
import { nativeApplicationVersion } from "expo-application";
import * as Battery from "expo-battery";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import * as Speech from "expo-speech";
import { AppState, Linking } from "react-native";

import { SECOND } from "../domain/units";
import type { Device } from "./device";
import { keepAwake } from "./keep-awake";
import { locator } from "./locator";
import { createNotifier } from "./notifier";
import { forgetShared, share } from "./sharing";
import { openShelf } from "./shelf";

/** Android says NOT_CHARGING for a phone that is plugged in and held at its charge limit. */
const PLUGGED_IN = [
  Battery.BatteryState.CHARGING,
  Battery.BatteryState.FULL,
  Battery.BatteryState.NOT_CHARGING,
];

export function createPhone(projectId: string): Device {
  // iOS has no verdict of its own, so NetInfo asks a server. Any answer from ours will do.
  NetInfo.configure({
    reachabilityUrl: `https://firestore.googleapis.com/v1/projects/${projectId}/databases`,
    reachabilityTest: () => Promise.resolve(true),
  });

  return {
    appVersion: nativeApplicationVersion ?? "",
    now: () => Date.now(),
    everySecond: (listener) => void setInterval(listener, SECOND),
    newId: randomUUID,
    openShelf,
    keepAwake,
    locator,
    notifier: createNotifier(),
    share,
    forgetShared,
    openSettings: () => Linking.openSettings(),
    buzz: () => void notificationAsync(NotificationFeedbackType.Success),

    async readPower() {
      const [state, lowPower, optimised] = await Promise.all([
        Battery.getBatteryStateAsync(),
        Battery.isLowPowerModeEnabledAsync(),
        Battery.isBatteryOptimizationEnabledAsync(),
      ]);
      return { charging: PLUGGED_IN.includes(state), saving: lowPower || optimised };
    },

    watchInternet(listener) {
      NetInfo.addEventListener(({ isInternetReachable }) => listener(isInternetReachable));
      // iOS misses changes while the app is in the background.
      AppState.addEventListener("change", (state) => state === "active" && void NetInfo.refresh());
    },

    watchForeground(listener) {
      listener(AppState.currentState === "active");
      AppState.addEventListener("change", (state) => listener(state === "active"));
    },

    // Speech queues, and an old warning must not delay a new one. Its own audio session ducks music.
    speak: (text) =>
      void Speech.stop().then(() =>
        Speech.speak(text, { language: "en", useApplicationAudioSession: false }),
      ),
  };
}
