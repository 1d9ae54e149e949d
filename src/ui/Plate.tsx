import type { ReactNode } from "react";
import { View } from "react-native";

import { TONES, type Tone } from "../theme/colors";
import { useInks } from "../theme/look";
import { corner, size } from "../theme/metrics";
import { Icon, type IconName } from "./Icon";

/** An icon on a tinted square. */
export function Plate({
  icon,
  tone,
  large,
}: {
  icon: IconName;
  tone: Tone;
  large?: boolean;
}): ReactNode {
  const side = large ? size.large : size.plate;
  const shape = { width: side, height: side, borderRadius: large ? corner.card : corner.tile };
  return (
    <View
      style={[
        shape,
        {
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: useInks()[TONES[tone].wash],
        },
      ]}
    >
      <Icon name={icon} ink={TONES[tone].ink} side={large ? size.largeIcon : size.icon} />
    </View>
  );
}
