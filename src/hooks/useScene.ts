import { useMemo } from "react";

import { positionAtKm } from "../domain/course/route";
import type { Scene } from "../domain/course/scene";
import { outlineFor, type Viewport } from "../domain/course/viewport";
import type { Reading } from "../domain/drive/reading";
import { checkpointStatus } from "../domain/trip/checkpoints";
import { useNextCheckpoint, useReached } from "./useInstruments";
import { useEvent, useLog } from "./useRally";

const METRES_A_DEGREE = 111_000;

export function useScene(reading: Reading | null, viewport: Viewport): Scene {
  const { course, event } = useEvent((state) => ({
    course: state.roadbook.course,
    event: state.event,
  }));
  const recording = useLog(({ phase }) => phase === "recording");
  const reached = useReached();
  const next = useNextCheckpoint();

  // The outline is worked out for a rounded viewport, so that it changes only now and then.
  const widthM = 2 ** Math.round(Math.log2(viewport.widthM));
  const grid = widthM / 2 / METRES_A_DEGREE;
  const lat = Math.round(viewport.centre.lat / grid) * grid;
  const lng = Math.round(viewport.centre.lng / grid) * grid;
  const route = useMemo(
    () => outlineFor(course.route, { centre: { lat, lng }, widthM }),
    [course, lat, lng, widthM],
  );

  const km = reading?.km ?? 0;
  return {
    route,
    driven: useMemo(
      () => [...route.filter(({ kmMark }) => kmMark <= km), positionAtKm(course.route, km)],
      [course, route, km],
    ),
    markers: useMemo(
      () =>
        course.checkpoints.map((checkpoint) => ({
          checkpoint,
          status: checkpointStatus(checkpoint, reached, next),
        })),
      [course, reached, next],
    ),
    finish: useMemo(() => ({ lat: event.finishLat, lng: event.finishLng }), [event]),
    zone: recording ? (reading?.zone ?? null) : null,
    car: recording ? (reading?.position ?? null) : null,
  };
}
