import { createContext, use, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themed } from "../theme/look";
import { corner, motion, shade, space } from "../theme/metrics";
import { Txt } from "./Txt";

const SHOWN_MS = 2000;
const ToastContext = createContext<(message: string) => void>(() => undefined);

export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function Toasts({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setMessage(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <Animated.View
          entering={FadeIn.duration(motion.quick)}
          exiting={FadeOut.duration(motion.usual)}
          style={[styles.toast, { top: top + space.lg }]}
        >
          <Txt kind="label" ink="ground">
            {message}
          </Txt>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = themed((colors) => ({
  toast: {
    position: "absolute",
    alignSelf: "center",
    pointerEvents: "none",
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: corner.pill,
    backgroundColor: colors.text,
    boxShadow: `${shade.float} ${colors.shadow}`,
  },
}));
