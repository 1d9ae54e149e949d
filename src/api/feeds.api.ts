import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  orderBy,
  query,
  where,
  type Query,
} from "firebase/firestore";
import type { z } from "zod";

import { eventSchema, type RallyEvent } from "../domain/records/event";
import {
  leaderboardRowSchema,
  participantSchema,
  type LeaderboardRow,
  type Participant,
} from "../domain/records/participant";
import { penaltySchema, type Penalty } from "../domain/records/penalty";
import {
  MalformedRecordError,
  readDocument,
  type DocumentLike,
} from "../domain/records/read-record";
import { tripSchema, type Trip } from "../domain/records/trip";
import type { Backend } from "./backend";

export interface Listener<T> {
  /** Only ever what the server has confirmed. */
  onData: (data: T) => void;
  /** The connection is lost. The feed resumes by itself. */
  onStale: () => void;
  /** The feed has ended and must be opened again. */
  onEnd: () => void;
  /** That document is left out, and the feed goes on. */
  onMalformed: (error: MalformedRecordError) => void;
}

export type Feed<T> = (listener: Listener<T>) => () => void;

export interface FeedsApi {
  event: (eventId: string) => Feed<RallyEvent>;
  participant: (participantId: string) => Feed<Participant>;
  trip: (tripId: string) => Feed<Trip>;
  penalties: (tripId: string) => Feed<Penalty[]>;
  row: (participantId: string) => Feed<LeaderboardRow>;
  board: (eventId: string) => Feed<LeaderboardRow[]>;
  /** Skips the SDK's own backoff, which after an outage can last over a minute. */
  reconnect: () => Promise<void>;
}

const WITH_METADATA = { includeMetadataChanges: true };

function readOrReport<T>(
  schema: z.ZodType<T>,
  document: DocumentLike,
  listener: Pick<Listener<T>, "onMalformed">,
): T | undefined {
  try {
    return readDocument(schema, document);
  } catch (error) {
    if (!(error instanceof MalformedRecordError)) throw error;
    listener.onMalformed(error);
    return undefined;
  }
}

export function createFeedsApi({ live }: Backend): FeedsApi {
  function one<T>(path: string, schema: z.ZodType<T>): Feed<T> {
    return (listener) =>
      onSnapshot(
        doc(live, path),
        WITH_METADATA,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return listener.onStale();
          const record = snapshot.exists() && readOrReport(schema, snapshot, listener);
          if (record) listener.onData(record);
        },
        listener.onEnd,
      );
  }

  function many<T>(documents: Query, schema: z.ZodType<T>): Feed<T[]> {
    return (listener) => {
      // Only changed documents are read again, so the others keep their identity and are not redrawn.
      const records: (T | undefined)[] = [];
      return onSnapshot(
        documents,
        WITH_METADATA,
        (snapshot) => {
          for (const { oldIndex, newIndex, doc: document } of snapshot.docChanges()) {
            if (oldIndex >= 0) records.splice(oldIndex, 1);
            if (newIndex >= 0)
              records.splice(newIndex, 0, readOrReport(schema, document, listener));
          }
          if (snapshot.metadata.fromCache) listener.onStale();
          else listener.onData(records.filter((record) => record !== undefined));
        },
        listener.onEnd,
      );
    };
  }

  return {
    event: (id) => one(`events/${id}`, eventSchema),
    participant: (id) => one(`participants/${id}`, participantSchema),
    trip: (id) => one(`trips/${id}`, tripSchema),
    penalties: (id) => many(collection(live, "trips", id, "penalties"), penaltySchema),
    row: (id) => one(`leaderboard/${id}`, leaderboardRowSchema),
    board: (id) =>
      many(
        query(collection(live, "leaderboard"), where("eventId", "==", id), orderBy("rank")),
        leaderboardRowSchema,
      ),
    async reconnect() {
      await disableNetwork(live);
      await enableNetwork(live);
    },
  };
}
