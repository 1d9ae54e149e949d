import type { Scene } from "../../domain/course/scene";
import type { Viewport } from "../../domain/course/viewport";

export interface CourseMapProps {
  scene: Scene;
  viewport: Viewport;
  /** How much of its foot the tab bar covers. */
  footroom: number;
  /** The driver has dragged or pinched the map. */
  onMove: (viewport: Viewport) => void;
  onSelect: (checkpointId: string) => void;
}
