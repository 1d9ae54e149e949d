import type { Notice } from "../../device/device";
import type { SpeedAlert } from "../../domain/drive/alerts";
import { SECOND } from "../../domain/units";
import { words } from "../../i18n";
import { isRecording } from "../../stores/log.store";
import type { RallyContext } from "../context";
import { detach } from "../detach";
import { onceEvery } from "../timing";

/** Tells the driver what matters even with the screen off. */
interface Warnings {
  sound: (alert: SpeedAlert) => void;
  /** The system shows the watchdog's notification unless the app lives to postpone it. */
  postponeWatchdog: () => void;
  announceWithdrawal: () => void;
  review: () => void;
  clear: () => void;
}

const WATCHDOG_S = 300;
const POSTPONE_EVERY_S = 10;

type Wording = Pick<Notice, "title" | "body">;

export function openWarnings({ device, phone, settings, log, drive }: RallyContext): Warnings {
  const { notifier } = device;
  const standing = new Map<Notice["id"], Wording | null>();
  let postponeDue = onceEvery(POSTPONE_EVERY_S * SECOND);

  function stand(id: Notice["id"], kind: Notice["kind"], wording: Wording | null): void {
    if (standing.get(id) === wording) return;
    standing.set(id, wording);
    detach(
      "update a warning",
      wording
        ? notifier.show({ id, kind, title: wording.title, body: wording.body })
        : notifier.cancel(id),
    );
  }

  return {
    sound(alert) {
      const title = words.notices.speed(alert);
      detach("sound a speed alert", notifier.show({ id: "speed", kind: "alert", title }));
      if (settings.getState().spokenAlerts) device.speak(words.notices.spoken(title));
    },

    postponeWatchdog() {
      if (!postponeDue(device.now())) return;
      const notice: Notice = { id: "watchdog", kind: "alert", ...words.notices.watchdog };
      detach("set the watchdog", notifier.schedule(notice, WATCHDOG_S));
    },

    announceWithdrawal: () =>
      stand("withdrawn", "alert", { title: words.summary.out, body: words.summary.withdrawn }),

    review() {
      if (!isRecording(log.getState())) return;
      const { access, charging, diskFull } = phone.getState();
      const silence = drive.getState().openGap && words.tracking.noFix;
      stand(
        "tracking",
        "warning",
        access && access !== "granted" ? words.tracking[access] : silence,
      );
      stand("storage", "warning", diskFull ? words.notices.diskFull : null);
      stand("power", "alert", charging === false ? words.notices.unplugged : null);
    },

    clear() {
      standing.clear();
      postponeDue = onceEvery(POSTPONE_EVERY_S * SECOND);
      const ids: Notice["id"][] = [
        "watchdog",
        "tracking",
        "storage",
        "power",
        "speed",
        "checkpoint",
      ];
      detach("clear the warnings", Promise.all(ids.map(notifier.cancel)));
    },
  };
}
