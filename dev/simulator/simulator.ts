import pTimeout from "p-timeout";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Roadbook } from "../../src/domain/course/roadbook";
import type { Fix } from "../../src/domain/drive/fix";
import { SECOND } from "../../src/domain/units";
import type { Runtime } from "../../src/runtime";
import { keepAcrossRestarts } from "../browser/storage";
import { askControl } from "../control/client";
import { recordingSchema } from "../control/protocol";
import { TEST_PASSWORD } from "../demo/logins";
import type { Handset, StandIn } from "../phone/stand-in";
import { fixOf } from "../synthetic/car";
import { driveOneSecond, isCharging, ON_THE_GRID, type DemoCar } from "./autopilot";

interface Road {
  car: DemoCar;
  /** Simulated seconds for each real one while the car drives. At 0, time stands still. */
  rate: number;
  /** The chosen recording, and how far it has been played. */
  tape: { id: string; row: number; playedMs: number } | null;
}

export interface Simulator {
  runtime: Runtime;
  handset: StoreApi<Handset>;
  road: StoreApi<Road>;
  roadbook: () => Roadbook | null;
  /** Holds a speed along the route, or parks at 0. */
  hold: (speedKmh: number) => void;
  /** Plays the recording, or lets the demo driver drive on to `goalKm`. */
  play: (goalKm?: number) => void;
  /** Runs the world on as fast as it can: for so many seconds, or else until the car parks. */
  advance: (seconds?: number) => Promise<void>;
  loadRecording: (csv: ArrayBuffer) => Promise<void>;
}

export async function startSimulator(
  handset: StoreApi<Handset>,
  phone: StandIn,
  runtime: Runtime,
): Promise<Simulator> {
  const road = createStore<Road>(() => ({ car: ON_THE_GRID, rate: 1, tape: null }));
  keepAcrossRestarts("road", road);
  const tapeId = road.getState().tape?.id;
  const recording = tapeId ? recordingSchema.parse(await askControl(`recording/${tapeId}`)) : null;
  const steer = (change: Partial<DemoCar>): void =>
    road.setState(({ car }) => ({ car: { ...car, ...change } }));
  let running: Promise<unknown> = Promise.resolve();

  function roadbook(): Roadbook | null {
    const { gate } = runtime.session.store.getState();
    return gate.name === "open" ? gate.rally.event.getState().roadbook : null;
  }

  function nextFixes(now: number): Fix[] {
    const { car, tape } = road.getState();
    const book = roadbook();
    if (recording && tape) {
      if (car.heldKmh !== null) return [];
      const { deliveries } = recording;
      const tapeNow = (deliveries[0]?.at ?? 0) + tape.playedMs;
      let { row } = tape;
      while ((deliveries[row]?.at ?? Infinity) <= tapeNow) row++;
      road.setState({ tape: { ...tape, row, playedMs: tape.playedMs + SECOND } });
      if (row === deliveries.length) steer({ heldKmh: 0 });
      return deliveries
        .slice(tape.row, row)
        .map(({ fix }) => ({ ...fix, ts: fix.ts + now - tapeNow }));
    }
    if (!book?.lengthKm) return [];
    steer(driveOneSecond(book, car));
    return [fixOf(book, road.getState().car, now)];
  }

  async function step(): Promise<void> {
    const now = handset.getState().now + SECOND;
    const fixes = nextFixes(now);
    const delivered = fixes.length > 0 && phone.delivering();
    phone.tick(now, delivered || !handset.getState().foreground);
    if (delivered)
      await pTimeout(runtime.deliver(fixes), { milliseconds: 5 * SECOND, message: false });
  }

  function run(goOn: (second: number) => boolean): Promise<void> {
    const done = running.then(async () => {
      for (let second = 0; goOn(second); second++) await step();
    });
    running = done;
    return done;
  }

  async function keepTime(): Promise<never> {
    for (;;) {
      const second = new Promise((resolve) => setTimeout(resolve, SECOND));
      await run((elapsed) => {
        const { car, rate } = road.getState();
        // A parked car, or one at a checkpoint, leaves time to type.
        const waiting =
          car.heldKmh === 0 || (car.heldKmh === null && car.waitS > 0 && !isCharging(car));
        return elapsed < (waiting ? Math.min(1, rate) : rate);
      });
      await Promise.allSettled([second, askControl(`clock/${handset.getState().now}`)]);
    }
  }

  if (recording && !roadbook()) await runtime.session.signIn(recording.email, TEST_PASSWORD);
  void keepTime();

  return {
    runtime,
    handset,
    road,
    roadbook,
    hold: (heldKmh) => steer({ heldKmh }),
    play: (goalKm = Number.MAX_VALUE) => steer({ heldKmh: null, goalKm }),
    advance: (seconds) =>
      run((elapsed) =>
        seconds === undefined ? road.getState().car.heldKmh === null : elapsed < seconds,
      ),

    async loadRecording(csv) {
      const { id } = recordingSchema.parse(await askControl(`lay/${handset.getState().now}`, csv));
      road.setState({ car: ON_THE_GRID, tape: { id, row: 0, playedMs: 0 } });
      localStorage.clear();
      location.reload();
    },
  };
}
