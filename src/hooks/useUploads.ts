import { signOutBlock, type SignOutBlock } from "../auth/sign-out";
import type { Milestone } from "../domain/log/timeline";
import { MAX_BATCH_POINTS } from "../domain/records/batch";
import { keyOf, type Outgoing } from "../domain/records/outgoing";
import { words } from "../i18n";
import { figures } from "../i18n/figures";
import { POINTS_KEY } from "../services/sync/outbox.service";
import type { LogState } from "../stores/log.store";
import { useLog, useSync } from "./useRally";
import { usePhone } from "./useRuntime";

type Saved = LogState["unsynced"][number];

/** The milestones that an unsynced record stands for. A trip's running totals are none. */
function milestonesOf({ item, onServer }: Saved): string[] {
  if (item.kind !== "trip") return [item.record.id];
  const known =
    onServer?.kind === "trip"
      ? onServer.record
      : { startedAt: null, finishedAt: null, retiredAt: null };
  const news = {
    start: item.record.startedAt !== known.startedAt,
    finish: item.record.finishedAt !== known.finishedAt,
    retirement: item.record.retiredAt !== known.retiredAt,
  };
  return Object.entries(news).flatMap(([id, isNew]) => (isNew ? id : []));
}

export function useSyncOf({ id }: Milestone): "pending" | "failed" | null {
  return useLog(({ unsynced }) => {
    const saved = unsynced.find((candidate) => milestonesOf(candidate).includes(id));
    return saved ? (saved.failed ? "failed" : "pending") : null;
  });
}

interface Uploads {
  entries: number;
  points: number;
  /** Why they are waiting. Null for an ordinary upload in flight, which is not worth a banner. */
  delay: "offline" | "stalled" | "catchingUp" | null;
}

export function useUploads(): Uploads {
  const offline = usePhone(({ internet }) => internet === false);
  const entries = useLog(
    ({ unsynced }) =>
      unsynced.filter((saved) => !saved.failed && milestonesOf(saved).length > 0).length,
  );
  return useSync(({ pendingPoints, stalled }): Uploads => {
    const delay =
      (offline && "offline") ||
      (stalled && "stalled") ||
      (pendingPoints > MAX_BATCH_POINTS && "catchingUp");
    return delay
      ? { entries, points: pendingPoints, delay }
      : { entries: 0, points: 0, delay: null };
  });
}

export interface FailedItem {
  key: string;
  name: string;
  /** Discarding it discards the whole trip. */
  vital: boolean;
}

function nameOf({ kind, record }: Outgoing): string {
  const at = ("startAt" in record && record.startAt) || ("arrivedAt" in record && record.arrivedAt);
  return at
    ? `${words.uploads.kinds[kind]}, ${figures.dayAndClock(at)}`
    : words.uploads.kinds[kind];
}

export function useFailedItems(): FailedItem[] {
  const refusedPoints = useSync((sync) => sync.refusedPoints);
  const records = useLog(({ unsynced }) => unsynced.filter(({ failed }) => failed)).map(
    ({ item, onServer }) => ({
      key: keyOf(item),
      name: nameOf(item),
      vital: item.kind === "trip" && !onServer,
    }),
  );
  return refusedPoints > 0
    ? [...records, { key: POINTS_KEY, name: words.uploads.points(refusedPoints), vital: false }]
    : records;
}

export function useSignOutBlock(): SignOutBlock | null {
  const log = useLog(({ phase, unsynced }) => ({ phase, unsynced }));
  return useSync((sync) => signOutBlock(log, sync));
}
