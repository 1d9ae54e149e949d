import type { ReactNode } from "react";

import { Emblem } from "../components/Emblem";
import { RallyContext } from "../hooks/useRally";
import { useSession } from "../hooks/useRuntime";
import {
  LoadFailedScreen,
  LoadingScreen,
  NewerFormatScreen,
  NotRegisteredScreen,
} from "../screens/account/GateScreens";
import { SignInScreen } from "../screens/account/SignInScreen";
import { Page } from "../ui/Page";
import { Stack } from "../ui/Stack";
import { RallyNavigator } from "./RallyNavigator";

/** Swaps the whole tree, so that no back button leads into an account that has been left. */
export function RootGate(): ReactNode {
  const gate = useSession((session) => session.gate);
  switch (gate.name) {
    case "starting":
      return (
        <Page centred>
          <Stack centred>
            <Emblem />
          </Stack>
        </Page>
      );
    case "newerFormat":
      return <NewerFormatScreen />;
    case "signedOut":
      return <SignInScreen />;
    case "loading":
      return <LoadingScreen />;
    case "notRegistered":
      return <NotRegisteredScreen />;
    case "failed":
      return <LoadFailedScreen reason={gate.reason} />;
    case "open":
      return (
        <RallyContext value={gate.rally}>
          <RallyNavigator />
        </RallyContext>
      );
  }
}
