import { useMemo, useState } from "react";

import { wholeRoute, type Viewport } from "../domain/course/viewport";
import type { Position } from "../domain/records/fields";
import { clamp } from "../domain/units";
import { useEvent } from "./useRally";

interface Camera {
  viewport: Viewport;
  following: boolean;
  move: (viewport: Viewport) => void;
  zoom: (factor: number) => void;
  follow: () => void;
  showWholeRoute: () => void;
}

const WIDTH_M = { least: 150, following: 3000, most: 10_000_000 };

/** The map follows the car until it is dragged. */
export function useCamera(car: Position | null): Camera {
  const route = useEvent(({ roadbook }) => roadbook.course.route);
  const overview = useMemo(() => wholeRoute(route), [route]);
  const [chosen, setChosen] = useState<Partial<Viewport>>({});
  const centre = chosen.centre ?? car ?? overview.centre;
  const widthM = clamp(
    chosen.widthM ?? (car ? WIDTH_M.following : overview.widthM),
    WIDTH_M.least,
    WIDTH_M.most,
  );
  return {
    viewport: useMemo(() => ({ centre, widthM }), [centre, widthM]),
    following: centre === car,
    move: setChosen,
    zoom: (factor) => setChosen({ ...chosen, widthM: widthM / factor }),
    follow: () => setChosen({}),
    showWholeRoute: () => setChosen(overview),
  };
}
