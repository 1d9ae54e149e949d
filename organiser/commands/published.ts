import { Command, Option } from "commander";
import type { Firestore } from "firebase-admin/firestore";
import pTimeout from "p-timeout";

import { readIfPresent } from "../../functions/src/documents";
import { eventSchema, type RallyEvent } from "../../src/domain/records/event";
import { SECOND } from "../../src/domain/units";
import { readEventFile } from "../input/event-file";
import { InputError } from "../input/problems";
import { readCars, type Car } from "../server/cars";
import { connectServer, type Server } from "../server/connect";

export interface ServerOptions {
  project: string;
}

export function serverCommand(name: string, description: string): Command {
  const project = new Option("--project <id>", "the Firebase project")
    .env("FIREBASE_PROJECT_ID")
    .makeOptionMandatory();
  return new Command(name).description(description).argument("<event.yaml>").addOption(project);
}

/** Finds out at once whether the project answers: Firestore alone would keep trying for minutes. */
export async function reachServer({ project }: ServerOptions): Promise<Server> {
  const server = connectServer(project);
  await pTimeout(server.auth.listUsers(1), {
    milliseconds: 30 * SECOND,
    message: `${server.name} does not answer.`,
  });
  return server;
}

interface Published {
  db: Firestore;
  event: RallyEvent;
  cars: Car[];
  car: (carNumber: string) => Car;
}

export async function openPublished(path: string, options: ServerOptions): Promise<Published> {
  const { id } = readEventFile(path);
  const { db, name } = await reachServer(options);
  const event = readIfPresent(eventSchema, await db.doc(`events/${id}`).get());
  if (!event) throw new InputError(`The event ${id} is not published in ${name}.`);
  const cars = await readCars(db, id);
  return {
    db,
    event,
    cars,
    car(carNumber) {
      const found = cars.find((car) => car.carNumber === Number(carNumber));
      if (!found) throw new InputError(`${event.name} has no car ${carNumber}.`);
      return found;
    },
  };
}
