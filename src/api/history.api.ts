import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from "firebase/firestore/lite";

import { outgoingSchema, type Outgoing } from "../domain/records/outgoing";
import { leaderboardRowSchema } from "../domain/records/participant";
import { readDocument, readRecord } from "../domain/records/read-record";
import {
  trackPointSchema,
  tripSchema,
  type Point,
  type TrackPoint,
  type Trip,
} from "../domain/records/trip";
import type { Backend } from "./backend";
import { codeOf, withinDeadline } from "./failures";

/** A trip as the server has it, for a phone that did not record it. */
interface TripHistory {
  trip: Trip;
  entries: Outgoing[];
  lastPoint: Point | null;
  kmDone: number;
}

export interface HistoryApi {
  readTrip: (tripId: string) => Promise<TripHistory | null>;
  /** The first page of the points after one time and before another. */
  readPoints: (tripId: string, after: number, before: number | undefined) => Promise<TrackPoint[]>;
}

const ENTRY_KINDS: Outgoing["kind"][] = ["stage", "charge", "break", "gap"];
const PAGE_POINTS = 1000;

export function createHistoryApi({ lite }: Backend): HistoryApi {
  async function points(tripId: string, ...constraints: QueryConstraint[]): Promise<TrackPoint[]> {
    const { docs } = await getDocs(
      query(collection(lite, "trips", tripId, "trackPoints"), ...constraints),
    );
    return docs.map((document) => readDocument(trackPointSchema, document));
  }

  async function entries(tripId: string, kind: Outgoing["kind"]): Promise<Outgoing[]> {
    const { docs } = await getDocs(collection(lite, "trips", tripId, `${kind}s`));
    return docs.map((document) =>
      readRecord(outgoingSchema, document.ref.path, { kind, record: document.data() }),
    );
  }

  async function history(tripId: string): Promise<TripHistory | null> {
    // The rules refuse this read once the organiser has removed the car.
    const trip = await getDoc(doc(lite, "trips", tripId)).catch((error: unknown) => {
      if (codeOf(error) !== "permission-denied") throw error;
    });
    if (!trip?.exists()) return null;
    const [row, [lastPoint], ...byKind] = await Promise.all([
      getDoc(doc(lite, "leaderboard", tripId)),
      points(tripId, orderBy("ts", "desc"), limit(1)),
      ...ENTRY_KINDS.map((kind) => entries(tripId, kind)),
    ]);
    return {
      trip: readDocument(tripSchema, trip),
      entries: byKind.flat(),
      lastPoint: lastPoint ?? null,
      kmDone: readDocument(leaderboardRowSchema, row).kmDone,
    };
  }

  return {
    readTrip: (tripId) => withinDeadline(history(tripId)),
    readPoints(tripId, after, before) {
      const upTo = before === undefined ? [] : [where("ts", "<", new Date(before))];
      return withinDeadline(
        points(
          tripId,
          where("ts", ">", new Date(after)),
          ...upTo,
          orderBy("ts"),
          limit(PAGE_POINTS),
        ),
        60,
      );
    },
  };
}
