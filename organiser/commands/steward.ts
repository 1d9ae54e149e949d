import pMap from "p-map";

import { rescoreTrip } from "../../functions/src/scoring/score-trip";
import { isoTime } from "../../src/domain/exports/csv";
import { checkpointSchema } from "../../src/domain/records/event";
import { penaltySchema, totalPenaltyPoints, type Penalty } from "../../src/domain/records/penalty";
import { statusOf } from "../../src/domain/trip/phase";
import { InputError } from "../input/problems";
import { readOfCar, readOfEvent } from "../server/cars";
import { openPublished, serverCommand, type ServerOptions } from "./published";

type WithReason = ServerOptions & { reason: string };

const SHORT_ID = 8;

function reasonText(text: string): string {
  if (text.trim() === "") throw new InputError("The reason cannot be empty: the driver reads it.");
  return text.trim();
}

function penaltyLines(penalties: Penalty[]): string {
  const lines = penalties
    .sort((a, b) => a.at - b.at)
    .map(({ id, at, points, overKmh, durationS, reason, voidReason }) =>
      [
        id.slice(0, SHORT_ID),
        isoTime(at),
        `${points} pt`,
        reason ?? `${overKmh} km/h over for ${durationS} s`,
        voidReason && `(cancelled: ${voidReason})`,
      ]
        .filter(Boolean)
        .join("  "),
    );
  return lines.join("\n") || "No penalties.";
}

const dnf = serverCommand("dnf", "take a car out of the event")
  .argument("<car>")
  .action(async (path: string, carNumber: string, options: ServerOptions) => {
    const { db, car } = await openPublished(path, options);
    await db.doc(`participants/${car(carNumber).id}`).update({ status: "dnf" });
    console.log(`Car ${carNumber} is dnf.`);
  });

const reinstate = serverCommand("reinstate", "undo a dnf or a retirement")
  .argument("<car>")
  .action(async (path: string, carNumber: string, options: ServerOptions) => {
    const published = await openPublished(path, options);
    const car = published.car(carNumber);
    const retiredAt = car.trip?.retiredAt ?? null;
    const status = statusOf({ ...car, status: "registered", retiredAt }, car.trip ?? null);
    await published.db
      .doc(`participants/${car.id}`)
      .update({ status, retiredAt: retiredAt && new Date(retiredAt) });
    console.log(`Car ${carNumber} is ${status}.`);
  });

const penalties = serverCommand("penalties", "list a car's penalties")
  .argument("<car>")
  .action(async (path: string, carNumber: string, options: ServerOptions) => {
    const { db, car } = await openPublished(path, options);
    console.log(penaltyLines(await readOfCar(db, "penalties", car(carNumber), penaltySchema)));
  });

const penalise = serverCommand("penalise", "add a penalty")
  .argument("<car>")
  .argument("<points>")
  .requiredOption("--reason <text>", "shown to the driver", reasonText)
  .action(async (path: string, carNumber: string, points: string, options: WithReason) => {
    if (!/^[1-9]\d{0,5}$/.test(points))
      throw new InputError(`"${points}" is not a whole number of points above 0.`);
    const { db, car } = await openPublished(path, options);
    const tripId = car(carNumber).id;
    const penalty = db.collection(`trips/${tripId}/penalties`).doc();
    await penalty.create(
      penaltySchema.encode(
        penaltySchema.parse({
          id: penalty.id,
          tripId,
          at: Date.now(),
          points: Number(points),
          reason: options.reason,
        }),
      ),
    );
    console.log(`Car ${carNumber} has the new penalty ${penalty.id.slice(0, SHORT_ID)}.`);
  });

const voidPenalty = serverCommand("void", "cancel a penalty for good")
  .argument("<car>")
  .argument("<penalty>", "its id, as `penalties` lists it")
  .requiredOption("--reason <text>", "shown to the driver", reasonText)
  .action(async (path: string, carNumber: string, penaltyId: string, options: WithReason) => {
    const { db, car } = await openPublished(path, options);
    const all = await readOfCar(db, "penalties", car(carNumber), penaltySchema);
    const [penalty, another] = all.filter(({ id }) => id.startsWith(penaltyId));
    if (!penalty || another)
      throw new InputError(
        `"${penaltyId}" is not one of car ${carNumber}'s penalties:\n${penaltyLines(all)}`,
      );
    await db
      .doc(`trips/${car(carNumber).id}/penalties/${penalty.id}`)
      .update({ voidReason: options.reason });
    console.log(`Penalty ${penaltyId} is cancelled.`);
  });

const credit = serverCommand("credit", "count a checkpoint that bad reception missed")
  .argument("<car>")
  .argument("<checkpoint>", "its number or name")
  .action(async (path: string, carNumber: string, which: string, options: ServerOptions) => {
    const { db, event, car } = await openPublished(path, options);
    const checkpoints = await readOfEvent(db, "checkpoints", event.id, checkpointSchema);
    const [checkpoint, another] = checkpoints.filter(
      ({ order, name }) => String(order) === which || name.toLowerCase() === which.toLowerCase(),
    );
    if (!checkpoint || another)
      throw new InputError(
        `"${which}" does not name one checkpoint. Give its number, from 1 to ${checkpoints.length}.`,
      );
    const { id, creditedCheckpointIds } = car(carNumber);
    await db
      .doc(`participants/${id}`)
      .update({ creditedCheckpointIds: [...new Set([...creditedCheckpointIds, checkpoint.id])] });
    console.log(`Car ${carNumber} is credited with ${checkpoint.name}.`);
  });

const rescore = serverCommand(
  "rescore",
  "score the stored points again, after a correction is published",
)
  .argument("[car]", "every car if left out")
  .action(async (path: string, carNumber: string | undefined, options: ServerOptions) => {
    const { db, cars, car: numbered } = await openPublished(path, options);
    const started = (carNumber ? [numbered(carNumber)] : cars).filter(({ trip }) => trip);
    if (started.length === 0) console.log("There is no trip to score.");
    await pMap(
      started,
      async (car) => {
        const points = async (): Promise<number> =>
          totalPenaltyPoints(await readOfCar(db, "penalties", car, penaltySchema));
        const before = await points();
        await rescoreTrip(db, car.id);
        console.log(
          `Car ${car.carNumber}: ${before} penalty points before, ${await points()} now.`,
        );
      },
      { concurrency: 3 },
    );
  });

export const stewardCommands = [dnf, reinstate, penalties, penalise, voidPenalty, credit, rescore];
