import type { ReactNode } from "react";

import { Emblem } from "../../components/Emblem";
import { words } from "../../i18n";
import { space } from "../../theme/metrics";
import { Card } from "../../ui/Card";
import { Page } from "../../ui/Page";
import { Stack } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";
import { LoginForm } from "./LoginForm";

export function SignInScreen(): ReactNode {
  return (
    <Page centred>
      <Stack centred style={{ marginBottom: space.md }}>
        <Emblem />
        <Txt kind="display" role="heading">
          {words.name}
        </Txt>
        <Txt ink="muted" centred>
          {words.signIn.tagline}
        </Txt>
      </Stack>
      <Card gap="lg" style={{ padding: space.screen, paddingBottom: space.sm }}>
        <LoginForm />
      </Card>
      <Txt kind="note" ink="muted" centred>
        {words.signIn.hint}
      </Txt>
    </Page>
  );
}
