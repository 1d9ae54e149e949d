import { useMemo, type ReactNode } from "react";
import Svg, { Circle, Polyline } from "react-native-svg";

import type { Course } from "../domain/course/course";
import { outlineFor, projectionOf, wholeRoute } from "../domain/course/viewport";
import { useInks } from "../theme/look";
import { size, space, stroke } from "../theme/metrics";

/** The course at a glance. */
export function RouteShape({ course: { route, checkpoints } }: { course: Course }): ReactNode {
  const { accent } = useInks();
  const viewport = useMemo(() => wholeRoute(route), [route]);
  const { place, path } = projectionOf(viewport, size.sketch, size.sketch);
  return (
    <Svg aria-hidden width={size.sketch} height={size.sketch}>
      <Polyline
        points={path(outlineFor(route, viewport))}
        fill="none"
        stroke={accent}
        strokeWidth={stroke.line}
        strokeLinejoin="round"
      />
      {checkpoints.map(place).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={space.xs} fill={accent} />
      ))}
    </Svg>
  );
}
