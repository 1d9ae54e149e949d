import { createContext, use, useState, type ComponentType, type ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { themed, useInks } from "../theme/look";
import { corner, size, space, stroke } from "../theme/metrics";
import { lettering } from "../theme/type";
import { Line, Stack } from "./Stack";
import { Txt } from "./Txt";

/** A sheet supplies its own input, which is how it keeps clear of the keyboard. */
export const InputContext = createContext<{ Input: ComponentType<TextInputProps> }>({
  Input: TextInput,
});

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  unit?: string;
  trailing?: ReactNode;
}

export function Field({ label, error, unit, trailing, ...input }: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useInks();
  const host = use(InputContext);
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs">
      <Txt kind="label" ink="muted">
        {label}
      </Txt>
      <Line
        gap="xs"
        style={[styles.box, focused && styles.focused, error !== undefined && styles.wrong]}
      >
        <host.Input
          {...input}
          aria-label={label}
          accessibilityHint={error}
          autoCorrect={false}
          maxFontSizeMultiplier={1.6}
          selectionColor={colors.accent}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        {unit && (
          <Txt kind="label" ink="muted" style={styles.unit}>
            {unit}
          </Txt>
        )}
        {trailing}
      </Line>
      {error && (
        <Txt kind="note" ink="danger" role="alert" aria-live="assertive">
          {error}
        </Txt>
      )}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  box: {
    borderRadius: corner.input,
    borderWidth: stroke.hair,
    borderColor: colors.outline,
    backgroundColor: colors.ground,
    paddingRight: space.xs,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: stroke.hair,
  },
  wrong: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    ...lettering.lead,
    flex: 1,
    minWidth: 0,
    minHeight: size.usual,
    paddingLeft: space.lg,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  unit: { paddingRight: space.sm },
}));
