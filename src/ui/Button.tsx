import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { themed, useInks } from "../theme/look";
import { corner, shade, size, space, stroke } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Press } from "./Press";
import { Txt } from "./Txt";

const INKS = {
  filled: "onAccentFill",
  outlined: "text",
  danger: "danger",
  quiet: "accent",
  disabled: "muted",
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: Exclude<keyof typeof INKS, "disabled">;
  height?: "least" | "usual" | "large";
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a line with other buttons. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  look = "filled",
  height = "usual",
  icon,
  disabled,
  busy,
  fill,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useInks();
  const shown = disabled ? "disabled" : look;
  const ink = INKS[shown];
  return (
    <Press
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.pill, styles[shown], { minHeight: size[height] }, fill && styles.fill]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} />
      )}
      <Txt kind={height === "large" ? "title" : "strong"} ink={ink} centred>
        {label}
      </Txt>
    </Press>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
  },
  fill: { flexGrow: 1 },
  filled: { backgroundColor: colors.accentFill, boxShadow: `${shade.glow} ${colors.glow}` },
  outlined: { borderWidth: stroke.hair, borderColor: colors.outline },
  danger: {
    backgroundColor: colors.dangerWash,
    borderWidth: stroke.hair,
    borderColor: colors.danger,
  },
  quiet: {},
  disabled: { backgroundColor: colors.raised },
}));
