import { createContext, use, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themed } from "../theme/look";
import { size, space } from "../theme/metrics";
import { Stack } from "./Stack";

/** True under the tabs' header and behind their floating bar. */
export const InTabsContext = createContext(false);

/** The room to leave at the bottom for the home bar and the tab bar. */
export function useFootroom(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + space.inset + (use(InTabsContext) ? size.tabBar + space.inset : space.sm);
}

interface Props {
  header?: ReactNode;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
  centred?: boolean;
  children: ReactNode;
}

export function Page({ header, footer, centred, children }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const footroom = useFootroom();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, !use(InTabsContext) && { paddingTop: top }]}
    >
      {header}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          centred && styles.centred,
          { paddingBottom: footer ? space.sm : footroom },
        ]}
      >
        <Stack gap="md" style={!centred && styles.content}>
          {children}
        </Stack>
      </ScrollView>
      {footer && <View style={[styles.column, { paddingBottom: footroom }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  column: {
    width: "100%",
    maxWidth: size.card + 2 * space.screen,
    alignSelf: "center",
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.screen,
  },
  content: { flexGrow: 1 },
  centred: { justifyContent: "center" },
}));
