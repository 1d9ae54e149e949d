import { useMemo } from "react";

import { stoppedSince } from "../domain/drive/reading";
import { averageWithout, type TotalsAt } from "../domain/log/breaks";
import { energyOf, forecastAt, type Energy, type Forecast } from "../domain/log/energy";
import type { Checkpoint } from "../domain/records/event";
import { nextCheckpoint, reachedCheckpoints } from "../domain/trip/checkpoints";
import { round } from "../domain/units";
import { useDrive, useEvent, useLog, useRally, useSync } from "./useRally";

// Each hook rounds inside its selector, so a fix redraws only what visibly changed.

export function useSpeed(): { speedKmh: number | null; limitKmh: number | null } {
  return useDrive(({ reading, openGap }) =>
    reading && !openGap
      ? { speedKmh: reading.speedKmh, limitKmh: reading.zone?.limitKmh ?? null }
      : { speedKmh: null, limitKmh: null },
  );
}

/** Nothing may ask for a touch while this is true. */
export function useMoving(): boolean {
  const recording = useLog(({ phase }) => phase === "recording");
  return useDrive(
    ({ reading, now, openGap }) =>
      recording && reading !== null && !openGap && stoppedSince(reading, now) === null,
  );
}

/** It is a new function whenever another phone's part of the track has arrived. */
function useTotalsAt(): TotalsAt {
  const { history } = useRally();
  const inheritedPoints = useSync((sync) => sync.inheritedPoints);
  return useMemo(
    () => (inheritedPoints > 0 ? (ts) => history.totalsAt(ts) : history.totalsAt),
    [history, inheritedPoints],
  );
}

export function useAverageKmh(): number | null {
  const breaks = useLog((log) => log.breaks);
  const totalsAt = useTotalsAt();
  const average = useMemo(() => averageWithout(breaks, totalsAt), [breaks, totalsAt]);
  const closed = useLog(({ trip, phase }) =>
    trip && phase === "finished"
      ? { distanceM: trip.distanceKm * 1000, movingS: trip.movingSeconds }
      : null,
  );
  return useDrive(({ reading }) => {
    const totals = closed ?? reading;
    const kmh = totals && average(totals);
    return kmh === null ? null : Math.round(kmh);
  });
}

export function useEnergy(): Energy {
  const entries = useLog(({ stages, charges }) => ({ stages, charges }));
  const totalsAt = useTotalsAt();
  return useMemo(() => energyOf(entries, totalsAt), [entries, totalsAt]);
}

export function useReached(): ReadonlySet<string> {
  const participant = useEvent((state) => state.participant);
  const stages = useLog((log) => log.stages);
  return useMemo(() => reachedCheckpoints(participant, stages), [participant, stages]);
}

export function useNextCheckpoint(): Checkpoint | undefined {
  const checkpoints = useEvent(({ roadbook }) => roadbook.course.checkpoints);
  const reached = useReached();
  return useDrive(({ reading }) => nextCheckpoint(checkpoints, reached, reading?.km ?? 0));
}

export function useKmTo(kmMark: number): number {
  return useDrive(({ reading }) => round(Math.max(0, kmMark - (reading?.km ?? 0)), 1));
}

export function useForecastAt(kmMark: number): Forecast | null {
  const energy = useEnergy();
  return useDrive(
    ({ reading }) =>
      reading && forecastAt(energy, reading.distanceM / 1000 + Math.max(0, kmMark - reading.km)),
  );
}
