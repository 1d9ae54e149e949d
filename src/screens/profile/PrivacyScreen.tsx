import type { ReactNode } from "react";

import { words } from "../../i18n";
import { Card } from "../../ui/Card";
import { Page } from "../../ui/Page";
import { Txt } from "../../ui/Txt";
import { BackHeader } from "../shared/Headers";

export function PrivacyScreen(): ReactNode {
  return (
    <Page header={<BackHeader title={words.profile.data} />}>
      {words.privacy.map(({ title, body }) => (
        <Card key={title} gap="xs">
          <Txt kind="lead" role="heading">
            {title}
          </Txt>
          <Txt ink="muted">{body}</Txt>
        </Card>
      ))}
    </Page>
  );
}
