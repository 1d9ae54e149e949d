import { useState, type ReactNode } from "react";
import { useStore } from "zustand";

import type { Simulator } from "./simulator";

const RATES = [1, 5, 20, 100];

export function CarControls({ simulator }: { simulator: Simulator }): ReactNode {
  const { car, rate, tape } = useStore(simulator.road);
  const [loading, setLoading] = useState("");
  const nextCheckpointKm = (): number | undefined =>
    simulator.roadbook()?.course.checkpoints.find(({ kmMark }) => kmMark > car.km)?.kmMark;

  function rushTo(goalKm?: number): void {
    simulator.play(goalKm);
    void simulator.advance();
  }

  function load(file: File | undefined): void {
    setLoading(file ? "Laying an event along it…" : "");
    file
      ?.arrayBuffer()
      .then(simulator.loadRecording)
      .catch((error: unknown) => setLoading(String(error)));
  }

  return (
    <section>
      <h2>Car</h2>
      <p>
        {tape
          ? `Recording, row ${tape.row}`
          : `km ${car.km.toFixed(1)} · ${Math.round(car.speedKmh)} km/h · battery ${Math.round(car.batteryPct)}%`}
      </p>
      <div>
        <button className="main" onClick={() => simulator.play()}>
          {tape ? "Play recording" : "Play demo drive"}
        </button>
        <button onClick={() => simulator.hold(0)}>{tape ? "Pause" : "Park"}</button>
        <select
          aria-label="Fast-forward"
          value={rate}
          onChange={({ target }) => simulator.road.setState({ rate: Number(target.value) })}
        >
          {RATES.map((choice) => (
            <option key={choice} value={choice}>
              {choice}×
            </option>
          ))}
        </select>
      </div>
      <div>
        {!tape && (
          <button onClick={() => rushTo(nextCheckpointKm())}>Drive to next checkpoint</button>
        )}
        <button onClick={() => rushTo()}>Drive to the finish</button>
      </div>
      {!tape && (
        <label>
          Hold {car.heldKmh ?? "–"} km/h
          <input
            type="range"
            min={0}
            max={160}
            value={car.heldKmh ?? car.speedKmh}
            onChange={({ target }) => simulator.hold(target.valueAsNumber)}
          />
        </label>
      )}
      <label>
        CSV recording
        <input type="file" accept=".csv" onChange={({ target }) => load(target.files?.[0])} />
      </label>
      {loading && <p role="status">{loading}</p>}
    </section>
  );
}
