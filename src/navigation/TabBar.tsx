import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { words } from "../i18n";
import { themed } from "../theme/look";
import { corner, shade, size, space, stroke } from "../theme/metrics";
import { Icon } from "../ui/Icon";
import { Press } from "../ui/Press";
import { Txt } from "../ui/Txt";

const TABS = [
  { name: "Dashboard", icon: "dashboard" },
  { name: "Map", icon: "map" },
  { name: "Log", icon: "log" },
  { name: "Leaderboard", icon: "leaderboard" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + space.inset }]}>
      {TABS.map(({ name, icon }) => {
        const selected = state.routes[state.index]?.name === name;
        return (
          <Press
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Icon name={icon} ink={selected ? "onAccentFill" : "muted"} />
            </View>
            <Txt kind="small" ink={selected ? "text" : "muted"} maxFontSizeMultiplier={1.15}>
              {words.tabs[name]}
            </Txt>
          </Press>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    position: "absolute",
    left: space.inset,
    right: space.inset,
    height: size.tabBar,
    flexDirection: "row",
    paddingHorizontal: space.sm,
    borderRadius: corner.card,
    borderWidth: stroke.hair,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: `${shade.float} ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.row,
    alignItems: "center",
    justifyContent: "center",
    gap: stroke.line,
  },
  pill: {
    width: size.least,
    height: size.largeIcon,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentFill },
}));
