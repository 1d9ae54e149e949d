import type { ReactNode } from "react";

import { TONES, type Tone } from "../theme/colors";
import { useInks } from "../theme/look";
import { corner, size, space } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";
import { Line } from "./Stack";
import { Txt } from "./Txt";

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A state, always in words and never in colour alone. */
export function Chip({ label, tone = "neutral", icon }: ChipProps): ReactNode {
  const { ink, wash } = TONES[tone];
  const backgroundColor = useInks()[wash];
  return (
    <Line
      gap="xs"
      style={{
        backgroundColor,
        flexShrink: 1,
        borderRadius: corner.tile,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
      }}
    >
      {icon && <Icon name={icon} ink={ink} side={size.smallIcon} />}
      <Txt kind="small" ink={ink}>
        {label}
      </Txt>
    </Line>
  );
}
