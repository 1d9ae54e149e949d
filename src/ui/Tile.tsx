import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { corner, size, space } from "../theme/metrics";
import { Card } from "./Card";
import { Line } from "./Stack";
import { Txt } from "./Txt";

export function Tile({
  caption,
  value,
  unit,
}: {
  caption: string;
  value: string;
  unit?: string;
}): ReactNode {
  const minWidth = size.column * useWindowDimensions().fontScale;
  return (
    <Card
      accessible
      role="group"
      aria-label={[caption, value, unit].filter(Boolean).join(" ")}
      gap="xs"
      style={{
        flexGrow: 1,
        flexBasis: "40%",
        minWidth,
        padding: space.md,
        borderRadius: corner.tile,
      }}
    >
      <Txt kind="caption" ink="muted">
        {caption}
      </Txt>
      <Txt kind="value">
        {value}
        {unit && <Txt kind="label" ink="muted">{` ${unit}`}</Txt>}
      </Txt>
    </Card>
  );
}

/** Two tiles a line, or one when the text is large. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <Line wrap align="stretch">
      {children}
    </Line>
  );
}
