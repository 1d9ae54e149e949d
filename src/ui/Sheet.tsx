import Panel, {
  BottomSheetFooter,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetFooterProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { createContext, use, useRef, useState, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { words } from "../i18n";
import { themed } from "../theme/look";
import { corner, motion, size, space, stroke } from "../theme/metrics";
import { InputContext } from "./Field";
import { IconButton } from "./IconButton";
import { Line } from "./Stack";
import { Txt } from "./Txt";
import { useFocusInView } from "./useFocusInView";

interface Props {
  title: string;
  onClose: () => void;
  /** It holds typed text, so a stray drag does not close it. */
  held?: boolean;
  /** Stays in view, above the keyboard, while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const SHEET_INPUT = { Input: BottomSheetTextInput };

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

// The library wants a component that never changes, so its content comes through a context.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactNode {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

export function Sheet({ title, onClose, held, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  useFocusInView(scroller, content);
  const [footroom, setFootroom] = useState(space.screen);
  const pinned = (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFootroom(nativeEvent.layout.height + space.md)}
    >
      {footer}
    </View>
  );
  return (
    <GestureHandlerRootView role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <FooterContext value={pinned}>
        <Panel
          detached
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + space.inset}
          bottomInset={bottom + space.inset}
          enablePanDownToClose={!held}
          keyboardBlurBehavior="restore"
          animationConfigs={{ duration: motion.slow }}
          onClose={onClose}
          handleComponent={Handle}
          footerComponent={footer ? Footer : undefined}
          backgroundComponent={null}
          style={styles.panel}
        >
          <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <View
              ref={content}
              collapsable={false}
              style={[styles.content, { paddingBottom: footroom }]}
            >
              <Line spread>
                <Txt kind="headline" role="heading">
                  {title}
                </Txt>
                <IconButton icon="close" label={words.close} onPress={onClose} />
              </Line>
              <InputContext value={SHEET_INPUT}>{children}</InputContext>
            </View>
          </BottomSheetScrollView>
        </Panel>
      </FooterContext>
    </GestureHandlerRootView>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, overflow: "hidden", backgroundColor: colors.scrim },
  panel: {
    marginHorizontal: space.inset,
    borderRadius: corner.card,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: "center",
    width: size.least,
    height: stroke.route,
    marginVertical: space.md,
    borderRadius: corner.pill,
    backgroundColor: colors.line,
  },
  footer: {
    padding: space.screen,
    paddingTop: space.xs,
    borderRadius: corner.card,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, paddingHorizontal: space.screen },
}));
