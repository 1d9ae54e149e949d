import { memo, type ReactNode } from "react";
import { View } from "react-native";

import type { Checkpoint } from "../domain/records/event";
import { words } from "../i18n";
import { themed } from "../theme/look";
import { corner, stroke } from "../theme/metrics";

interface Props {
  percent: number;
  checkpoints: readonly Checkpoint[];
  lengthKm: number;
}

/** The route as a bar, cut at each checkpoint. */
export const RouteBar = memo(function RouteBar({
  percent,
  checkpoints,
  lengthKm,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={words.dashboard.done}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.road}
    >
      <View style={[styles.driven, { width: `${percent}%` }]} />
      {checkpoints.map(({ id, kmMark }) => (
        <View key={id} style={[styles.cut, { left: `${(100 * kmMark) / lengthKm}%` }]} />
      ))}
    </View>
  );
});

const useStyles = themed((colors) => ({
  road: {
    height: stroke.bar,
    borderRadius: corner.pill,
    overflow: "hidden",
    backgroundColor: colors.line,
  },
  driven: { height: stroke.bar, backgroundColor: colors.accent },
  cut: {
    position: "absolute",
    width: stroke.line,
    height: stroke.bar,
    backgroundColor: colors.surface,
  },
}));
