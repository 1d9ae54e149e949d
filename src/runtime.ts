import type { Api } from "./api";
import { openSession, type Session } from "./auth/session.service";
import type { Device } from "./device/device";
import type { Fix } from "./domain/drive/fix";
import type { AppContext } from "./services/context";
import { monitorPhone, type PhoneMonitor } from "./services/phone.service";
import { openVault } from "./storage/vault";
import { createPhoneStore } from "./stores/phone.store";
import { createSettingsStore } from "./stores/settings.store";

/** The app without its screens. Android starts it like this to deliver a fix. */
export interface Runtime extends Pick<AppContext, "device" | "phone" | "settings"> {
  session: Session;
  monitor: PhoneMonitor;
  /** Everything is saved before this returns. The promise settles when any upload that was due has. */
  deliver: (fixes: readonly Fix[]) => Promise<void>;
}

export function createRuntime(device: Device, api: Api): Runtime {
  const phone = createPhoneStore();
  const vault = openVault(device, {
    onFull: (diskFull) => phone.setState({ diskFull }),
    onUnreadable: () => phone.setState({ damaged: true }),
  });
  const settings = createSettingsStore(vault);
  const app: AppContext = { device, api, vault, phone, settings };
  const monitor = monitorPhone(app);
  const session = openSession(app);

  async function heartbeat(): Promise<void> {
    const { gate } = session.store.getState();
    vault.flush();
    if (gate.name !== "open") return;
    const uploads = gate.rally.heartbeat();
    monitor.review();
    session.review();
    await uploads;
  }

  device.everySecond(() => void heartbeat());

  return {
    device,
    phone,
    settings,
    session,
    monitor,

    deliver(fixes) {
      const { gate } = session.store.getState();
      // An event that is still loading has already decided whether location is wanted.
      if (gate.name === "loading") return Promise.resolve();
      if (gate.name !== "open") return device.locator.stop();
      gate.rally.takeFixes(fixes);
      return heartbeat();
    },
  };
}
