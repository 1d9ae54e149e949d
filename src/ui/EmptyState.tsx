import type { ReactNode } from "react";

import type { Tone } from "../theme/colors";
import { space } from "../theme/metrics";
import type { IconName } from "./Icon";
import { Page } from "./Page";
import { Plate } from "./Plate";
import { Stack } from "./Stack";
import { Txt } from "./Txt";

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = "accent", title, body, children }: Props): ReactNode {
  return (
    <Page centred>
      <Stack gap="md" centred style={{ marginBottom: space.md }}>
        <Plate icon={icon} tone={tone} large />
        <Txt kind="title" role="heading" centred>
          {title}
        </Txt>
        <Txt ink="muted" centred>
          {body}
        </Txt>
      </Stack>
      {children}
    </Page>
  );
}
