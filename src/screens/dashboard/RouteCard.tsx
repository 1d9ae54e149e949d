import type { ReactNode } from "react";

import { RouteBar } from "../../components/RouteBar";
import { clamp } from "../../domain/units";
import { useForecastAt, useKmTo, useNextCheckpoint } from "../../hooks/useInstruments";
import { useDrive, useEvent } from "../../hooks/useRally";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { Callout } from "../../ui/Callout";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { Line, Stack } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";

const { dashboard } = words;

function KmTo({ kmMark }: { kmMark: number }): ReactNode {
  return (
    <Txt kind="title" style={{ flexShrink: 0 }}>
      {figures.km(useKmTo(kmMark))}
    </Txt>
  );
}

function BatteryAt({ kmMark }: { kmMark: number }): ReactNode {
  const forecast = useForecastAt(kmMark);
  if (!forecast) return null;
  const sentence = dashboard.forecast[forecast.outlook](forecast.pct);
  if (forecast.outlook !== "fine")
    return (
      <Callout
        urgent
        tone={forecast.outlook === "short" ? "danger" : "caution"}
        icon="battery"
        title={sentence}
      />
    );
  return (
    <Line>
      <Icon name="battery" ink="accent" />
      <Txt kind="strong" ink="accent">
        {sentence}
      </Txt>
    </Line>
  );
}

export function RouteCard(): ReactNode {
  const { lengthKm, checkpoints } = useEvent(({ event, roadbook }) => ({
    lengthKm: event.routeLengthKm,
    checkpoints: roadbook.course.checkpoints,
  }));
  const percent = useDrive(({ reading }) =>
    clamp(Math.floor((100 * (reading?.km ?? 0)) / lengthKm), 0, 100),
  );
  const offRoute = useDrive(({ reading }) => reading?.offRoute);
  const next = useNextCheckpoint();
  return (
    <Card>
      <Line spread>
        <Txt kind="caption" ink="muted">
          {dashboard.done}
        </Txt>
        <Line>
          {offRoute && <Chip tone="caution" label={dashboard.offRoute} />}
          <Txt kind="title">
            {percent}
            {words.units.percent}
          </Txt>
        </Line>
      </Line>
      <RouteBar percent={percent} checkpoints={checkpoints} lengthKm={lengthKm} />
      <Stack>
        <Txt kind="caption" ink="muted">
          {next ? dashboard.nextCheckpoint : dashboard.nextFinish}
        </Txt>
        <Line spread>
          <Txt kind="title" numberOfLines={2}>
            {next?.name ?? dashboard.finishLine}
          </Txt>
          <KmTo kmMark={next?.kmMark ?? lengthKm} />
        </Line>
      </Stack>
      <BatteryAt kmMark={next?.kmMark ?? lengthKm} />
    </Card>
  );
}
