import { measureRoute } from "../../organiser/course/measure";
import type { EventPlan } from "../../organiser/course/plan";
import type { Course } from "../../src/domain/course/course";
import { lengthOf, positionAtKm, type Route } from "../../src/domain/course/route";
import { shifted } from "../../src/domain/geometry";
import {
  DEFAULT_CHECKPOINT_RADIUS_M,
  type Checkpoint,
  type SpeedZone,
} from "../../src/domain/records/event";
import type { Position } from "../../src/domain/records/fields";
import { seededDice, type Dice } from "./dice";

export interface EventSize {
  lengthKm: number;
  routePoints: number;
  checkpoints: number;
  zones: number;
  cars: number;
}

export const SMALL_EVENT: EventSize = {
  lengthKm: 30,
  routePoints: 600,
  checkpoints: 3,
  zones: 6,
  cars: 8,
};
export const REFERENCE_EVENT: EventSize = {
  lengthKm: 1500,
  routePoints: 30_000,
  checkpoints: 12,
  zones: 300,
  cars: 120,
};
/** What one car stores over the reference event. */
export const REFERENCE_POINTS = 80_000;
export const TENFOLD_EVENT: EventSize = {
  lengthKm: 15_000,
  routePoints: 300_000,
  checkpoints: 120,
  zones: 3000,
  cars: 1200,
};

const CENTRE: Position = { lat: 40, lng: 20 };
const TURN = 2 * Math.PI;

function ring(centre: Position, corners: number, radiusAt: (angle: number) => number): Position[] {
  return Array.from({ length: corners }, (_, corner) => {
    const angle = (TURN * corner) / (corners - 1);
    return shifted(centre, radiusAt(angle) * Math.cos(angle), radiusAt(angle) * Math.sin(angle));
  });
}

function windingLoop({ lengthKm, routePoints }: EventSize, dice: Dice): Route {
  const bends = [3, 7, lengthKm / 12, lengthKm / 2].map((count) => ({
    count: Math.ceil(count * dice.between(1, 1.3)),
    phase: dice.between(0, TURN),
  }));
  const loop = (radiusM: number): Route =>
    measureRoute(
      ring(CENTRE, routePoints, (angle) =>
        bends.reduce(
          (sum, { count, phase }) =>
            sum + (radiusM * 0.5 * Math.sin(count * angle + phase)) / count,
          radiusM,
        ),
      ),
    );
  const guessM = lengthKm * 130;
  return loop((guessM * lengthKm) / lengthOf(loop(guessM)));
}

export function spacedCheckpoints(route: Route, count: number, eventId: string): Checkpoint[] {
  return Array.from({ length: count }, (_, index) => {
    const order = index + 1;
    const kmMark = (lengthOf(route) * order) / (count + 1);
    const place = { ...positionAtKm(route, kmMark), kmMark, radiusM: DEFAULT_CHECKPOINT_RADIUS_M };
    return {
      id: `${eventId}-checkpoint-${order}`,
      eventId,
      order,
      name: `Checkpoint ${order}`,
      ...place,
    };
  });
}

/** A winding round trip through evenly spaced villages, each with its own limit. */
export function generateCourse(size: EventSize, seed: number, eventId = "generated"): Course {
  const dice = seededDice(seed);
  const route = windingLoop(size, dice);
  const speedZones = Array.from({ length: size.zones }, (_, index): SpeedZone => {
    const centre = positionAtKm(
      route,
      (lengthOf(route) * (index + dice.between(0.4, 0.6))) / size.zones,
    );
    const radiusM = dice.between(250, 700);
    return {
      id: `${eventId}-zone-${String(index).padStart(4, "0")}`,
      eventId,
      limitKmh: 30 + 20 * Math.floor(dice.between(0.5, 3)),
      polygon: ring(centre, 24, (angle) => radiusM * (1 + 0.2 * Math.sin(3 * angle))),
    };
  });
  return { route, checkpoints: spacedCheckpoints(route, size.checkpoints, eventId), speedZones };
}

export function planOf(
  { route, checkpoints, speedZones }: Course,
  id: string,
  cars: number,
): EventPlan {
  return {
    id,
    name: `Generated ${id}`,
    startAt: Date.now(),
    startWindowMin: 24 * 60,
    route,
    checkpoints,
    zones: speedZones.map((zone) => ({
      name: zone.id,
      limitKmh: zone.limitKmh,
      rings: [zone.polygon],
    })),
    entrants: Array.from({ length: cars }, (_, index) => ({
      carNumber: index + 1,
      displayName: `Crew ${index + 1}`,
      email: emailOf(id, index + 1),
      vehicleModel: "Generated car",
    })),
    warnings: [],
  };
}

export function emailOf(eventId: string, carNumber: number): string {
  return `${eventId}-${carNumber}@longwatt.test`;
}
