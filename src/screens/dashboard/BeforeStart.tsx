import type { ReactNode } from "react";

import { RouteShape } from "../../components/RouteShape";
import { startWindow, windowClosesAt } from "../../domain/trip/phase";
import { HOUR, SECOND } from "../../domain/units";
import { useDrive, useEvent, useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { space } from "../../theme/metrics";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Page } from "../../ui/Page";
import { Tile, Tiles } from "../../ui/Tile";
import { Txt } from "../../ui/Txt";
import { Advisories } from "../banners/Advisories";

const { start } = words;

function Countdown({ to }: { to: number }): ReactNode {
  const ms = useDrive(({ now }) => to - now);
  return (
    <Txt kind={ms < HOUR - SECOND ? "instrument" : "display"} role="timer">
      {figures.stopwatch(ms)}
    </Txt>
  );
}

export function BeforeStart(): ReactNode {
  const { marshal } = useRally();
  const { event, participant, roadbook } = useEvent((state) => state);
  const window = useDrive(({ now }) => startWindow(event, now));
  return (
    <Page
      footer={
        <Button
          height="large"
          icon="start"
          label={start.button}
          disabled={window !== "open"}
          onPress={marshal.start}
        />
      }
    >
      <Card
        centred
        gap="sm"
        style={{ flexGrow: 1, justifyContent: "center", paddingTop: space.xl }}
      >
        {window === "closed" ? (
          <>
            <Txt kind="title" centred>
              {start.closed}
            </Txt>
            <Txt ink="muted" centred>
              {start.closedBody}
            </Txt>
          </>
        ) : (
          <>
            <Txt kind="caption" ink="accent">
              {start.caption[window]}
            </Txt>
            <Countdown to={window === "early" ? event.startAt : windowClosesAt(event)} />
          </>
        )}
        <Txt kind="note" ink="muted" centred>
          {start.window(event.startAt, windowClosesAt(event))}
        </Txt>
        {roadbook.lengthKm > 0 && <RouteShape course={roadbook.course} />}
      </Card>
      <Advisories />
      <Tiles>
        <Tile
          caption={start.route}
          value={figures.number(event.routeLengthKm, 1)}
          unit={words.units.km}
        />
        <Tile
          caption={start.checkpoints}
          value={figures.number(roadbook.course.checkpoints.length)}
        />
        <Tile caption={start.zones} value={figures.number(roadbook.course.speedZones.length)} />
        <Tile caption={start.car} value={String(participant.carNumber)} />
      </Tiles>
    </Page>
  );
}
