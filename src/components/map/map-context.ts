import { createContext, type ComponentType } from "react";

import type { CourseMapProps } from "./course-map";
import { SketchMap } from "./SketchMap";

/** The map that the entry point handed in. */
export const MapContext = createContext<{ CourseMap: ComponentType<CourseMapProps> }>({
  CourseMap: SketchMap,
});
