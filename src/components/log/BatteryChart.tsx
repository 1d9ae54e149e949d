import type { ReactNode } from "react";

import type { BatteryReading } from "../../domain/log/energy";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { space } from "../../theme/metrics";
import { Card } from "../../ui/Card";
import { Chart } from "../../ui/Chart";
import { Txt } from "../../ui/Txt";

export function BatteryChart({ readings }: { readings: readonly BatteryReading[] }): ReactNode {
  const last = readings.at(-1);
  if (!last || readings.length < 2) return null;
  const toKm = Math.max(1, Math.ceil(last.km / 10)) * 10;
  const points = readings.map(({ km, pct, ...rest }) => ({ x: km, y: pct, ...rest }));
  return (
    <Card gap="sm" style={{ marginBottom: space.lg }}>
      <Txt kind="caption" ink="muted">
        {words.log.chart}
      </Txt>
      <Chart
        label={words.log.chart}
        x={{
          from: 0,
          to: toKm,
          ticks: [0, toKm / 2, toKm],
          name: (km) => `${figures.number(km)} ${words.units.km}`,
        }}
        y={{ from: 0, to: 100, ticks: [0, 50, 100], name: (pct) => `${pct}${words.units.percent}` }}
        lines={[{ ink: "accent", points: points.filter(({ queried }) => !queried) }]}
        dots={points
          .filter(({ source, queried }) => source === "stage" || queried)
          .map(({ x, y, queried }) => ({ x, y, ink: queried ? "caution" : "accent" }))}
      />
    </Card>
  );
}
