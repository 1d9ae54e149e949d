import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import type { Colors } from "../theme/colors";
import { useInks } from "../theme/look";
import { lettering } from "../theme/type";

interface Props extends TextProps {
  kind?: keyof typeof lettering;
  ink?: keyof Colors;
  centred?: boolean;
}

/** Type that is already large grows less with the system's text size. */
const GROWTH: Partial<Record<keyof typeof lettering, number>> = {
  instrument: 1,
  display: 1.2,
  headline: 1.4,
  value: 1.5,
};

export function Txt({ kind = "body", ink = "text", centred, style, ...text }: Props): ReactNode {
  const color = useInks()[ink];
  return (
    <Text
      maxFontSizeMultiplier={GROWTH[kind] ?? 2}
      {...text}
      style={[lettering[kind], { color, flexShrink: 1 }, centred && { textAlign: "center" }, style]}
    />
  );
}
