import * as Notifications from "expo-notifications";

import { words } from "../i18n";
import type { Notice, Notifier } from "./device";

export function createNotifier(): Notifier {
  // Without a handler, a notification that comes while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // Android needs a channel before it will ask for permission. Elsewhere this does nothing.
  const channels = Promise.all(
    Object.entries(words.notices.channels).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      }),
    ),
  );

  async function post(
    { id, kind, title, body }: Notice,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await channels;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        sticky: kind === "warning",
        interruptionLevel: "timeSensitive",
      },
      trigger,
    });
  }

  return {
    async readPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "denied" : "blocked";
    },

    async requestPermission() {
      await channels;
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    show: (notice) => post(notice, { channelId: notice.kind }),

    async schedule(notice, seconds) {
      const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
      await Promise.all([
        Notifications.dismissNotificationAsync(notice.id),
        post(notice, { type, seconds, channelId: notice.kind }),
      ]);
    },

    async cancel(id) {
      // Waiting as `post` does keeps a cancel from overtaking it.
      await channels;
      await Promise.all([
        Notifications.cancelScheduledNotificationAsync(id),
        Notifications.dismissNotificationAsync(id),
      ]);
    },
  };
}
