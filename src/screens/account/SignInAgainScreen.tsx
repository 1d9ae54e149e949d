import type { ReactNode } from "react";

import { useLog } from "../../hooks/useRally";
import { useRuntime, useSession } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Page } from "../../ui/Page";
import { Txt } from "../../ui/Txt";
import { BackHeader } from "../shared/Headers";
import { LoginForm } from "./LoginForm";

export function SignInAgainScreen(): ReactNode {
  const { session } = useRuntime();
  const email = useSession((state) => state.email);
  const mayLeave = useLog(({ phase, deletion }) => phase !== "recording" && deletion === "none");
  return (
    <Page header={<BackHeader title={words.signIn.againTitle} />}>
      <Txt ink="muted">{words.signIn.againHint}</Txt>
      <Card gap="lg">
        <LoginForm knownEmail={email} />
      </Card>
      {mayLeave && (
        <Button look="outlined" label={words.signIn.otherAccount} onPress={session.switchAccount} />
      )}
    </Page>
  );
}
