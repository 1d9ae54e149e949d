import type { Firestore } from "firebase-admin/firestore";
import pMap from "p-map";
import type { z } from "zod";

import { roadbookOf } from "../../functions/src/course";
import { verticesOf } from "../../src/domain/course/route";
import { isoTime, toCsv } from "../../src/domain/exports/csv";
import { chargeSchema, stageSchema } from "../../src/domain/records/entries";
import type { RallyEvent } from "../../src/domain/records/event";
import { penaltySchema, totalPenaltyPoints } from "../../src/domain/records/penalty";
import { inRankOrder } from "../../src/domain/trip/ranking";
import { round } from "../../src/domain/units";
import { readOfCar, type Car } from "../server/cars";
import { startRemark } from "./status";

type Who = Pick<Car, "carNumber" | "displayName">;
const WHO = ["carNumber", "displayName"] as const;

/** The result files' contents, by name. The course is among them so that anyone can replay a track. */
export async function resultFiles(
  db: Firestore,
  event: RallyEvent,
  cars: readonly Car[],
): Promise<Record<string, string>> {
  async function ofEveryCar<T>(
    collection: string,
    schema: z.ZodType<T>,
    timeOf: (record: T) => number,
  ): Promise<(T & Who)[]> {
    const perCar = await pMap(
      cars,
      async (car) => {
        const records = await readOfCar(db, collection, car, schema);
        return records
          .sort((a, b) => timeOf(a) - timeOf(b))
          .map((record) => ({ ...record, carNumber: car.carNumber, displayName: car.displayName }));
      },
      { concurrency: 10 },
    );
    return perCar.flatMap((records) => records);
  }

  const [{ course }, stages, charges, penalties] = await Promise.all([
    roadbookOf(db, event),
    ofEveryCar("stages", stageSchema, ({ arrivedAt }) => arrivedAt),
    ofEveryCar("charges", chargeSchema, ({ startAt }) => startAt),
    ofEveryCar("penalties", penaltySchema, ({ at }) => at),
  ]);
  const { route, checkpoints, speedZones } = course;
  const checkpointNames = new Map(checkpoints.map(({ id, name }) => [id, name]));
  // Ranked here as well, because the board's ranks follow a last decision by a few seconds.
  const standings = inRankOrder(
    cars.flatMap((car) =>
      car.row
        ? { ...car.row, vehicleModel: car.vehicleModel, remark: startRemark(event, car) }
        : [],
    ),
  );

  return {
    "standings.csv": toCsv(
      [
        "rank",
        ...WHO,
        "vehicleModel",
        "status",
        "kmDone",
        "missedCheckpoints",
        "penaltyPoints",
        "elapsedS",
        "remark",
      ],
      standings.map((row, index) => ({ ...row, rank: index + 1, kmDone: round(row.kmDone, 1) })),
    ),
    "stages.csv": toCsv(
      [...WHO, "checkpoint", "arrivedAt", "batteryPct", "energyKwh"],
      stages.map((stage) => ({
        ...stage,
        checkpoint: checkpointNames.get(stage.checkpointId),
        arrivedAt: isoTime(stage.arrivedAt),
      })),
    ),
    "charges.csv": toCsv(
      [...WHO, "startAt", "endAt", "pctBefore", "pctAfter", "kwhAdded"],
      charges
        .filter(({ deleted }) => !deleted)
        .map((charge) => ({
          ...charge,
          startAt: isoTime(charge.startAt),
          endAt: isoTime(charge.endAt),
        })),
    ),
    "penalties.csv": toCsv(
      [...WHO, "id", "at", "points", "overKmh", "durationS", "kmMark", "reason", "voidReason"],
      penalties.map((penalty) => ({
        ...penalty,
        at: isoTime(penalty.at),
        points: totalPenaltyPoints([penalty]),
        kmMark: penalty.evidence?.kmMark,
      })),
    ),
    "course.json": JSON.stringify({
      event: { ...event, startAt: isoTime(event.startAt) },
      routePoints: verticesOf(route).map((vertex, seq) => ({ eventId: event.id, seq, ...vertex })),
      checkpoints,
      speedZones,
    }),
  };
}
