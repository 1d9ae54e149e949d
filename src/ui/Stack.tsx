import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { space } from "../theme/metrics";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({
  gap,
  fill,
  centred,
  style,
  ...view
}: Props & { centred?: boolean }): ReactNode {
  return (
    <View
      {...view}
      style={[
        gap && { gap: space[gap] },
        fill && { flex: 1 },
        centred && { alignItems: "center" },
        style,
      ]}
    />
  );
}

interface LineProps extends Props {
  /** Pushes the first and last child apart. */
  spread?: boolean;
  wrap?: boolean;
  align?: "center" | "baseline" | "stretch" | "flex-start";
}

export function Line({
  gap = "sm",
  spread,
  wrap,
  align = "center",
  style,
  ...stack
}: LineProps): ReactNode {
  return (
    <Stack
      {...stack}
      gap={gap}
      style={[
        { flexDirection: "row", alignItems: align },
        spread && { justifyContent: "space-between" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
    />
  );
}
