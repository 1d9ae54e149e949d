import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { EMBLEM } from "../theme/emblem";
import { useInks } from "../theme/look";
import { size } from "../theme/metrics";

export function Emblem(): ReactNode {
  const { accent } = useInks();
  return (
    <Svg aria-hidden width={size.large} height={size.large} viewBox="0 0 100 100">
      <Path
        d={EMBLEM.path}
        fill="none"
        stroke={accent}
        strokeWidth={EMBLEM.width}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...EMBLEM.dot} fill={accent} />
    </Svg>
  );
}
