import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { TONES, type Tone } from "../theme/colors";
import { themed } from "../theme/look";
import { corner, size, space, stroke } from "../theme/metrics";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Plate } from "./Plate";
import { Press } from "./Press";
import { Line, Stack } from "./Stack";
import { Txt } from "./Txt";

interface RowProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes the whole row a checkbox or a switch. */
  toggle?: { role: "checkbox" | "switch"; checked: boolean };
  children?: ReactNode;
}

export function Row({
  icon,
  title,
  hint,
  tone = "accent",
  trailing,
  onPress,
  disabled,
  toggle,
  children,
}: RowProps): ReactNode {
  const styles = useStyles();
  const shown = disabled ? "neutral" : tone;
  const content = (
    <Line gap="md">
      <Plate icon={icon} tone={shown} />
      <Stack fill>
        <Txt kind="strong" ink={disabled || tone === "danger" ? TONES[shown].ink : "text"}>
          {title}
        </Txt>
        {hint && (
          <Txt kind="note" ink={shown === "caution" ? "caution" : "muted"}>
            {hint}
          </Txt>
        )}
      </Stack>
      {trailing ?? (onPress && !disabled && !toggle && <Icon name="forward" ink="muted" />)}
      {toggle?.role === "switch" && (
        <View style={[styles.track, toggle.checked && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Line>
  );
  if (!onPress) {
    return (
      <Stack gap="md" style={styles.row}>
        {content}
        {children}
      </Stack>
    );
  }
  return (
    <Press
      role={toggle?.role ?? "button"}
      aria-checked={toggle?.checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Press>
  );
}

export function Rows({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={title !== undefined && styles.titled}>
      {title && (
        <Txt kind="caption" ink="muted" role="heading">
          {title}
        </Txt>
      )}
      <Card style={styles.group}>
        {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
      </Card>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  titled: { marginTop: space.sm },
  group: { padding: 0, gap: 0, overflow: "hidden" },
  divided: { marginTop: -stroke.hair, borderTopWidth: stroke.hair, borderColor: colors.line },
  row: {
    minHeight: size.row,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  track: {
    width: size.least,
    padding: stroke.line,
    borderRadius: corner.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: {
    width: size.ring,
    height: size.ring,
    borderRadius: corner.pill,
    backgroundColor: colors.surface,
  },
}));
