import { SECOND } from "../domain/units";
import { words } from "../i18n";
import type { AppContext } from "./context";
import { detach } from "./detach";
import { onceEvery } from "./timing";

/** Keeps the phone store current, and leads the driver to each remedy. */
export interface PhoneMonitor {
  review: () => void;
  fixLocation: () => Promise<void>;
  allowNotices: () => Promise<void>;
  testSound: () => Promise<void>;
  dismissDamage: () => void;
}

export function monitorPhone({ device, phone }: AppContext): PhoneMonitor {
  const { locator, notifier } = device;
  // Permissions have no change event, and Android's battery events stop in the background.
  const due = { foreground: onceEvery(SECOND), background: onceEvery(10 * SECOND) };

  async function refresh(): Promise<void> {
    const [access, power, notices] = await Promise.all([
      locator.readAccess(),
      device.readPower(),
      notifier.readPermission(),
    ]);
    phone.setState({ access, ...power, notices });
  }

  device.watchInternet((internet) => phone.setState({ internet }));
  device.watchForeground((foreground) => {
    phone.setState({ foreground });
    detach("read the phone's state", refresh());
  });

  return {
    review() {
      const isDue = phone.getState().foreground ? due.foreground : due.background;
      if (isDue(device.now())) detach("read the phone's state", refresh());
    },

    async fixLocation() {
      const { access } = phone.getState();
      if (access === "servicesOff") await locator.enableServices();
      else if (access === "denied" || access === "foregroundOnly") await locator.requestAccess();
      else await device.openSettings();
      await refresh();
    },

    async allowNotices() {
      await (phone.getState().notices === "blocked"
        ? device.openSettings()
        : notifier.requestPermission());
      await refresh();
    },

    testSound: () => notifier.show({ id: "soundTest", kind: "alert", ...words.notices.soundTest }),
    dismissDamage: () => phone.setState({ damaged: false }),
  };
}
