import { shallow } from "zustand/vanilla/shallow";

import { keyOf, type Outgoing } from "../../domain/records/outgoing";
import { phaseOf } from "../../domain/trip/phase";
import { loadSaved, removeSaved, writeSaved, type Saved } from "../../storage/records";
import type { RallyContext } from "../context";

/** The driver's records: every change is stored first, then shown in the log store. */
export interface Records {
  /** Saving is what puts a record in the upload queue. */
  save: (item: Outgoing) => void;
  /** Takes the server's version in place of this phone's. */
  adopt: (item: Outgoing) => void;
  find: (key: string) => Saved | undefined;
  /** An answer counts only for the version that was sent: a later edit stays in the queue. */
  answer: (sent: Outgoing, accepted: boolean) => void;
  retry: (key: string) => void;
  /** Gives up a refused change, going back to what the server has. */
  discard: (key: string) => void;
}

export function openRecords({ vault: rallyVault, log, event, recorderId }: RallyContext): Records {
  const vault = rallyVault.within("saved");
  const all = loadSaved(vault);
  let lastOrder = Math.max(0, ...[...all.values()].map(({ order }) => order));

  function publish(): void {
    const saved = [...all.values()].sort((a, b) => a.order - b.order);
    const items = saved.map(({ item }) => item);
    const trip = items.find((item) => item.kind === "trip")?.record ?? null;
    const deletion = saved.find(({ item }) => item.kind === "deletion");
    const before = log.getState();
    const stable = <T>(old: T[], next: T[]): T[] => (shallow(old, next) ? old : next);
    log.setState({
      trip,
      phase: phaseOf(event.getState().participant, trip, recorderId),
      stages: stable(
        before.stages,
        items
          .flatMap((item) => (item.kind === "stage" ? item.record : []))
          .sort((a, b) => a.arrivedAt - b.arrivedAt),
      ),
      charges: stable(
        before.charges,
        items.flatMap((item) =>
          item.kind === "charge" && !item.record.deleted ? item.record : [],
        ),
      ),
      breaks: stable(
        before.breaks,
        items.flatMap((item) => (item.kind === "break" && !item.record.deleted ? item.record : [])),
      ),
      gaps: stable(
        before.gaps,
        items.flatMap((item) => (item.kind === "gap" ? item.record : [])),
      ),
      checklistDone: items.some(({ kind }) => kind === "checklist"),
      deletion: deletion ? (deletion.synced ? "received" : "queued") : "none",
      unsynced: saved.filter(({ synced }) => !synced),
    });
  }

  function put(saved: Saved): void {
    writeSaved(vault, saved);
    all.set(keyOf(saved.item), saved);
    publish();
  }

  function adopt(item: Outgoing): void {
    put({
      item,
      synced: true,
      failed: false,
      onServer: null,
      order: all.get(keyOf(item))?.order ?? ++lastOrder,
    });
  }

  publish();
  event.subscribe(publish);

  return {
    adopt,
    find: (key) => all.get(key),

    save(item) {
      const old = all.get(keyOf(item));
      const queued =
        old?.synced === false ? old : { order: ++lastOrder, onServer: old?.item ?? null };
      put({ item, synced: false, failed: false, order: queued.order, onServer: queued.onServer });
    },

    answer(sent, accepted) {
      const saved = all.get(keyOf(sent));
      if (!saved || saved.synced) return;
      if (saved.item !== sent) put({ ...saved, onServer: accepted ? sent : saved.onServer });
      else if (accepted) adopt(sent);
      else put({ ...saved, failed: true });
    },

    retry(key) {
      const saved = all.get(key);
      if (saved) put({ ...saved, failed: false });
    },

    discard(key) {
      const saved = all.get(key);
      if (!saved?.failed) return;
      if (saved.onServer) return adopt(saved.onServer);
      // Entries cannot be uploaded without their trip, so they go with it.
      const entries =
        saved.item.kind === "trip"
          ? [...all.values()].filter(({ item }) => "tripId" in item.record)
          : [];
      for (const gone of [...entries, saved]) {
        removeSaved(vault, gone);
        all.delete(keyOf(gone.item));
      }
      publish();
    },
  };
}
