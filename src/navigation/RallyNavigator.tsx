import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { use, useEffect, useMemo, type ReactNode } from "react";

import { useLog, useRally } from "../hooks/useRally";
import { useSession } from "../hooks/useRuntime";
import { DeletionQueuedScreen } from "../screens/account/DeletionQueuedScreen";
import { SignInAgainScreen } from "../screens/account/SignInAgainScreen";
import { UploadsSheet } from "../screens/banners/UploadsSheet";
import { ChecklistScreen } from "../screens/checklist/ChecklistScreen";
import { DisclosureSheet } from "../screens/checklist/DisclosureSheet";
import { FinishEarlySheet } from "../screens/dashboard/FinishEarlySheet";
import { BreakSheet } from "../screens/entries/BreakSheet";
import { ChargeSheet } from "../screens/entries/ChargeSheet";
import { CheckpointPrompt } from "../screens/entries/CheckpointPrompt";
import { StageSheet } from "../screens/entries/StageSheet";
import { EvidenceSheet } from "../screens/log/EvidenceSheet";
import { DeletionSheet } from "../screens/profile/DeletionSheet";
import { PrivacyScreen } from "../screens/profile/PrivacyScreen";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { RetireSheet } from "../screens/profile/RetireSheet";
import { SchemeContext, useInks } from "../theme/look";
import { motion } from "../theme/metrics";
import type { Routes } from "./routes";
import { Tabs } from "./Tabs";

const Root = createNativeStackNavigator<Routes>();

export function RallyNavigator(): ReactNode {
  const { standingsFeed } = useRally();
  useEffect(() => standingsFeed.loadSaved(), [standingsFeed]);

  const base = use(SchemeContext) === "dark" ? DarkTheme : DefaultTheme;
  const { ground } = useInks();
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: ground } }),
    [base, ground],
  );
  const { loginLost, lingering } = useSession((session) => session);
  const leaving = useLog(({ deletion }) => deletion !== "none") && !lingering;
  // An active trip is never gated again.
  const gated = useLog(({ phase, checklistDone }) => phase === "notStarted" && !checklistDone);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {leaving && <Root.Screen name="DeletionQueued" component={DeletionQueuedScreen} />}
        {!leaving && gated && <Root.Screen name="Checklist" component={ChecklistScreen} />}
        {!leaving && !gated && <Root.Screen name="Tabs" component={Tabs} />}
        <Root.Screen name="Profile" component={ProfileScreen} />
        <Root.Screen name="Privacy" component={PrivacyScreen} />
        {loginLost && <Root.Screen name="SignInAgain" component={SignInAgainScreen} />}
        <Root.Screen
          name="Prompt"
          component={CheckpointPrompt}
          options={{ presentation: "fullScreenModal", animation: "fade" }}
        />
        <Root.Group
          screenOptions={{
            presentation: "transparentModal",
            animation: "fade",
            animationDuration: motion.usual,
          }}
        >
          <Root.Screen name="Disclosure" component={DisclosureSheet} />
          <Root.Screen name="Stage" component={StageSheet} />
          <Root.Screen name="Charge" component={ChargeSheet} />
          <Root.Screen name="Break" component={BreakSheet} />
          <Root.Screen name="Evidence" component={EvidenceSheet} />
          <Root.Screen name="FinishEarly" component={FinishEarlySheet} />
          <Root.Screen name="Uploads" component={UploadsSheet} />
          <Root.Screen name="Retire" component={RetireSheet} />
          <Root.Screen name="Deletion" component={DeletionSheet} />
        </Root.Group>
      </Root.Navigator>
    </NavigationContainer>
  );
}
