import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useMoving } from "../../hooks/useInstruments";
import { useSession } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";

export function LoginBanner(): ReactNode {
  const navigation = useNavigation();
  const loginLost = useSession((session) => session.loginLost);
  const moving = useMoving();
  if (!loginLost || moving) return null;
  return (
    <Callout urgent tone="caution" icon="profile" {...words.notices.loginLost}>
      <Button
        look="outlined"
        height="least"
        label={words.signIn.againTitle}
        onPress={() => navigation.navigate("SignInAgain")}
      />
    </Callout>
  );
}
