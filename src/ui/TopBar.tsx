import type { ReactNode } from "react";

import { space } from "../theme/metrics";
import { Line, Stack } from "./Stack";
import { Txt } from "./Txt";

interface Props {
  title: string;
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TopBar({ title, overline, leading, trailing }: Props): ReactNode {
  return (
    <Line
      gap="md"
      style={{ paddingHorizontal: space.screen, paddingTop: space.md, paddingBottom: space.sm }}
    >
      {leading}
      <Stack fill>
        {overline && (
          <Txt kind="label" ink="accent" numberOfLines={1}>
            {overline}
          </Txt>
        )}
        <Txt kind="headline" role="heading">
          {title}
        </Txt>
      </Stack>
      {trailing}
    </Line>
  );
}
