import { z } from "zod";

import { NO_COURSE } from "../domain/course/course";
import type { Fix } from "../domain/drive/fix";
import type { Enrolment } from "../domain/trip/enrolment";
import { SECOND } from "../domain/units";
import { openCell, TWO_COPIES } from "../storage/cell";
import { loadEdition } from "../storage/course";
import type { Vault } from "../storage/vault";
import { createDriveStore } from "../stores/drive.store";
import { createEventStore } from "../stores/event.store";
import { createLogStore } from "../stores/log.store";
import { createStandingsStore } from "../stores/standings.store";
import { createSyncStore } from "../stores/sync.store";
import type { AppContext, RallyContext, RallyStores } from "./context";
import { detach } from "./detach";
import { openLogbook, type Logbook } from "./log/logbook.service";
import { openPrompter, type Prompter } from "./log/prompter.service";
import { openRecords } from "./log/records.service";
import { appointMarshal, type Marshal } from "./marshal.service";
import { followEvent } from "./sync/event-feed.service";
import { openHistory, type History } from "./sync/history.service";
import { openOutbox, type Outbox } from "./sync/outbox.service";
import { followStandings, type StandingsFeed } from "./sync/standings-feed.service";
import { manageSubscriptions } from "./sync/subscriptions";
import { onceEvery } from "./timing";
import { openRecorder } from "./tracking/recorder.service";
import { openTracker } from "./tracking/tracker.service";

/** One driver's part in one event. It opens from the phone's storage alone, with no network or login. */
export interface Rally extends RallyStores {
  marshal: Marshal;
  logbook: Logbook;
  prompter: Prompter;
  outbox: Outbox;
  history: History;
  standingsFeed: StandingsFeed;
  /** The time on the trip's timeline. */
  now: () => number;
  /** Fetches what a phone new to this event needs before it can show it. */
  prepare: () => Promise<void>;
  takeFixes: (fixes: readonly Fix[]) => void;
  /** Does whatever has become due. Settles when the uploads have. */
  heartbeat: () => Promise<void>;
  setSignedIn: (signedIn: boolean) => void;
  reconnect: () => void;
  /** From here on nothing is tracked, sent or stored. */
  close: () => void;
}

export function accountVault(vault: Vault, userId: string): Vault {
  return vault.within(`accounts/${userId}`);
}

function recorderIdIn(vault: Vault, fresh: string): string {
  const cell = openCell(vault, "recorderId", z.string(), fresh, TWO_COPIES);
  if (cell.get() === fresh) cell.set(fresh);
  return cell.get();
}

export function openRally(app: AppContext, enrolment: Enrolment): Rally {
  const { device, api, phone } = app;
  const { userId, id: tripId } = enrolment.participant;
  const vault = accountVault(app.vault, userId).within(tripId);
  const edition = loadEdition(vault);
  const stores: RallyStores = {
    event: createEventStore(enrolment, edition?.course ?? NO_COURSE),
    log: createLogStore(),
    drive: createDriveStore(device.now()),
    sync: createSyncStore(),
    standings: createStandingsStore(),
  };
  const context: RallyContext = {
    ...app,
    ...stores,
    vault,
    userId,
    tripId,
    recorderId: recorderIdIn(vault, device.newId()),
  };

  const subscriptions = manageSubscriptions(context);
  const eventFeed = followEvent(context, subscriptions, edition);
  const standingsFeed = followStandings(context, subscriptions);
  const records = openRecords(context);
  const recorder = openRecorder(context);
  const logbook = openLogbook(context, records, recorder.now);
  const prompter = openPrompter(context);
  const tracker = openTracker(context, recorder, logbook);
  const history = openHistory(context, records, recorder.track);
  const outbox = openOutbox(context, {
    records,
    track: recorder.track,
    checkTrip: history.restore,
  });
  const marshal = appointMarshal(context, { records, recorder, tracker, history });
  subscriptions.add(api.feeds.trip(tripId), history.hear);

  const retryDue = onceEvery(15 * SECOND);
  let signedIn = false;

  function catchUp(): void {
    subscriptions.revive();
    detach("update the course", eventFeed.updateCourse());
  }

  const completeHistory = (): void =>
    detach("fetch what other phones recorded", history.complete());
  stores.log.subscribe(({ phase }, before) => {
    if (before.phase === "elsewhere" && phase !== before.phase) completeHistory();
  });

  function resume(): void {
    outbox.hurry();
    if (!signedIn) return;
    catchUp();
    completeHistory();
  }

  function reconnect(): void {
    detach("reconnect the feeds", api.feeds.reconnect());
    resume();
  }

  const stopWatchingSignal = phone.subscribe(({ internet }, before) => {
    if (internet && !before.internet) reconnect();
  });

  return {
    ...stores,
    marshal,
    logbook,
    prompter,
    outbox,
    history,
    standingsFeed,
    reconnect,
    now: recorder.now,
    takeFixes: tracker.take,

    async prepare() {
      await Promise.all([eventFeed.updateCourse(), history.restore()]);
    },

    heartbeat() {
      stores.drive.setState({ now: recorder.now() });
      tracker.review();
      prompter.review();
      marshal.review();
      standingsFeed.saveBoard();
      if (signedIn && retryDue(device.now())) catchUp();
      return outbox.pump();
    },

    setSignedIn(next) {
      signedIn = next;
      subscriptions.setEnabled(signedIn);
      if (signedIn) resume();
    },

    close() {
      signedIn = false;
      stopWatchingSignal();
      subscriptions.setEnabled(false);
      tracker.close();
      outbox.close();
      vault.seal();
    },
  };
}
