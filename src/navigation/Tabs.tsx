import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDrive } from "../hooks/useRally";
import { words } from "../i18n";
import { TrackingBanner } from "../screens/banners/TrackingBanner";
import { UploadBanner } from "../screens/banners/UploadBanner";
import { DashboardScreen } from "../screens/dashboard/DashboardScreen";
import { LeaderboardScreen } from "../screens/leaderboard/LeaderboardScreen";
import { LogScreen } from "../screens/log/LogScreen";
import { MapScreen } from "../screens/map/MapScreen";
import { EventHeader } from "../screens/shared/Headers";
import { space } from "../theme/metrics";
import { InTabsContext } from "../ui/Page";
import { Stack } from "../ui/Stack";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<Record<keyof typeof words.tabs, undefined>>();

/** One header and one set of banners above whichever tab shows. */
function Frame({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack fill style={{ paddingTop: useSafeAreaInsets().top }}>
      <EventHeader title={title} />
      <Stack gap="sm" style={{ paddingHorizontal: space.screen, paddingBottom: space.xs }}>
        <TrackingBanner />
        <UploadBanner />
      </Stack>
      {children}
    </Stack>
  );
}

export function Tabs(): ReactNode {
  const navigation = useNavigation();
  const prompting = useDrive(({ promptStageId }) => promptStageId !== null);
  useEffect(() => {
    if (prompting) navigation.navigate("Prompt");
  }, [prompting, navigation]);

  return (
    <InTabsContext value>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={({ route }) => ({ headerShown: false, title: words.tabs[route.name] })}
        layout={({ state, descriptors, children }) => (
          <Frame title={descriptors[state.routes[state.index]?.key ?? ""]?.options.title ?? ""}>
            {children}
          </Frame>
        )}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Log" component={LogScreen} />
        <Tab.Screen name="Leaderboard" component={LeaderboardScreen} />
      </Tab.Navigator>
    </InTabsContext>
  );
}
