import type { ReactNode } from "react";

import { themed } from "../theme/look";
import { corner, shade, size, stroke } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: "bare" | "plated" | "floating";
}

export function IconButton({ icon, label, onPress, look = "plated" }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Press aria-label={label} onPress={onPress} style={[styles.bare, styles[look]]}>
      <Icon name={icon} ink={look === "bare" ? "muted" : "text"} />
    </Press>
  );
}

const useStyles = themed((colors) => ({
  bare: {
    width: size.least,
    height: size.least,
    borderRadius: corner.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  plated: { backgroundColor: colors.raised },
  floating: {
    backgroundColor: colors.surface,
    borderWidth: stroke.hair,
    borderColor: colors.line,
    boxShadow: `${shade.float} ${colors.shadow}`,
  },
}));
