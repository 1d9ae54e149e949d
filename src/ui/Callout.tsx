import type { ReactNode } from "react";

import { TONES, type Tone } from "../theme/colors";
import { useInks } from "../theme/look";
import { corner, space } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Line, Stack } from "./Stack";
import { Txt } from "./Txt";

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  body?: string;
  /** Screen readers announce it as it appears. */
  urgent?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Callout({ tone, icon, title, body, urgent, trailing, children }: Props): ReactNode {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useInks()[wash];
  return (
    <Stack gap="sm" style={{ backgroundColor, padding: space.md, borderRadius: corner.tile }}>
      <Line gap="md">
        <Icon name={icon} ink={ink} />
        <Stack
          fill
          role={urgent ? "alert" : undefined}
          aria-live={urgent ? "assertive" : undefined}
        >
          <Txt kind="strong" ink={tone === "neutral" ? "text" : ink}>
            {title}
          </Txt>
          {body && <Txt kind="note">{body}</Txt>}
        </Stack>
        {trailing}
      </Line>
      {children}
    </Stack>
  );
}
