import type { ReactNode } from "react";
import { View } from "react-native";

import type { EvidenceSample, Penalty } from "../../domain/records/penalty";
import { TOLERANCE_KMH } from "../../domain/scoring/pace";
import { SECOND } from "../../domain/units";
import { words } from "../../i18n";
import { useInks } from "../../theme/look";
import { space, stroke } from "../../theme/metrics";
import { Chart } from "../../ui/Chart";
import { Line, Stack } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";

export function SpeedChart({
  penalty,
  samples,
}: {
  penalty: Penalty;
  samples: readonly EvidenceSample[];
}): ReactNode {
  const colors = useInks();
  const timed = samples.map((sample) => ({ ...sample, x: (sample.ts - penalty.at) / SECOND }));
  const limits = timed.flatMap(({ x, limitKmh }) => (limitKmh === null ? [] : { x, y: limitKmh }));
  const lines = [
    { name: words.evidence.limit, ink: "muted" as const, points: limits },
    {
      name: words.evidence.tolerance,
      ink: "caution" as const,
      dashed: true,
      points: limits.map(({ x, y }) => ({ x, y: y + TOLERANCE_KMH })),
    },
    {
      name: words.evidence.speed,
      ink: "danger" as const,
      points: timed.map(({ x, speedKmh }) => ({ x, y: speedKmh })),
    },
  ];
  const speeds = lines.flatMap(({ points }) => points.map(({ y }) => y));
  const from = Math.max(0, Math.floor((Math.min(...speeds) - 1) / 10) * 10);
  const to = Math.ceil((Math.max(...speeds) + 1) / 10) * 10;
  return (
    <Stack gap="xs">
      <Chart
        label={words.evidence.chart}
        x={{
          from: timed[0]?.x ?? 0,
          to: timed.at(-1)?.x ?? penalty.durationS,
          ticks: [0, penalty.durationS],
          name: words.evidence.seconds,
        }}
        y={{ from, to, ticks: [from, (from + to) / 2, to], name: String }}
        band={{ from: 0, to: penalty.durationS, ink: "dangerWash" }}
        lines={lines}
      />
      <Line gap="md" wrap style={{ justifyContent: "center" }}>
        {lines.map(({ name, ink }) => (
          <Line key={ink} gap="xs">
            <View style={{ width: space.md, height: stroke.line, backgroundColor: colors[ink] }} />
            <Txt kind="small" ink="muted">
              {name}
            </Txt>
          </Line>
        ))}
      </Line>
    </Stack>
  );
}
