import Panel, { BottomSheetScrollView, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { words } from "../i18n";
import { themed } from "../theme/look";
import { corner, motion, size, space, stroke } from "../theme/metrics";
import { InputContext } from "./Field";
import { IconButton } from "./IconButton";
import { Line, Stack } from "./Stack";
import { Txt } from "./Txt";

interface Props {
  title: string;
  onClose: () => void;
  /** It holds typed text, so a stray drag does not close it. */
  held?: boolean;
  children: ReactNode;
}

const SHEET_INPUT = { Input: BottomSheetTextInput };

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function Sheet({ title, onClose, held, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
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
        backgroundComponent={null}
        style={styles.panel}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack gap="md" style={styles.content}>
            <Line spread>
              <Txt kind="value" role="heading">
                {title}
              </Txt>
              <IconButton icon="close" label={words.close} onPress={onClose} />
            </Line>
            <InputContext value={SHEET_INPUT}>{children}</InputContext>
          </Stack>
        </BottomSheetScrollView>
      </Panel>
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
  content: { paddingHorizontal: space.screen, paddingBottom: space.screen },
}));
