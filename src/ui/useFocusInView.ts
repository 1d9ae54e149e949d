import { useEffect, type RefObject } from "react";
import { Keyboard, TextInput, type View } from "react-native";

import { size } from "../theme/metrics";

interface Scroller {
  scrollTo: (place: { y: number }) => void;
}

/** When the keyboard opens, scrolls the focused field and its label to the top of what is left. */
export function useFocusInView(
  scroller: RefObject<Scroller | null>,
  content: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - size.least) }),
      );
    });
    return () => subscription.remove();
  }, [scroller, content]);
}
