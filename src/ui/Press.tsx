import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { motion } from "../theme/metrics";

/** Whatever can be tapped, and shows that it was. */
export function Press({
  style,
  ...pressable
}: PressableProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  const pressedStyle = useReducedMotion()
    ? { opacity: motion.dimmed }
    : { transform: [{ scale: motion.pressedScale }] };
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
