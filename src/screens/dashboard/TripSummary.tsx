import type { ReactNode } from "react";

import { summarise } from "../../domain/log/summary";
import { useEnergy } from "../../hooks/useInstruments";
import { useDrive, useLog } from "../../hooks/useRally";
import { useSignOutBlock } from "../../hooks/useUploads";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Page } from "../../ui/Page";
import { Tile, Tiles } from "../../ui/Tile";
import { Txt } from "../../ui/Txt";
import { Advisories } from "../banners/Advisories";
import { ExportButtons } from "../shared/ExportButtons";
import { AverageTile, DistanceTile, RankTile } from "./LiveTiles";

const { summary, units } = words;

export function TripSummary(): ReactNode {
  const log = useLog((state) => state);
  const lastFixAt = useDrive(({ reading }) => reading?.ts ?? 0);
  const { kwhPer100Km, stages } = useEnergy();
  const uploaded = useSignOutBlock() === null;
  const { trip, phase } = log;
  if (!trip)
    return <EmptyState icon="retire" tone="neutral" title={summary.out} body={summary.withdrawn} />;

  const endedAt = trip.finishedAt ?? Math.max(trip.startedAt, trip.retiredAt ?? 0, lastFixAt);
  const { elapsedMs, chargingMs, penaltyPoints, trackedShare } = summarise(
    log,
    trip.startedAt,
    endedAt,
  );
  const estimated = [...stages.values()].some(
    (stage) => stage.estimated && stage.kwhPer100Km !== null,
  );
  return (
    <Page>
      <Card centred gap="xs">
        <Txt kind="title" ink={phase === "finished" ? "accent" : "text"} role="heading">
          {phase === "finished" ? summary.finished : summary.out}
        </Txt>
        {phase === "out" && (
          <Txt ink="muted" centred>
            {endedAt === trip.retiredAt ? summary.retired : summary.withdrawn}
          </Txt>
        )}
        <Txt kind="display">{figures.duration(elapsedMs)}</Txt>
        {uploaded ? (
          <Chip tone="accent" icon="done" label={summary.uploaded} />
        ) : (
          <Chip icon="upload" label={summary.uploading} />
        )}
      </Card>
      <Advisories />
      <Tiles>
        <RankTile />
        <DistanceTile />
        <AverageTile />
        <Tile caption={summary.penalties} value={figures.number(penaltyPoints)} />
        <Tile
          caption={estimated ? summary.energyEstimated : summary.energy}
          value={kwhPer100Km === null ? figures.none : figures.number(kwhPer100Km, 1)}
          unit={units.consumption}
        />
        <Tile caption={summary.charging} value={figures.duration(chargingMs)} />
        <Tile
          caption={summary.tracked}
          value={figures.number(Math.floor(trackedShare * 1000) / 10, trackedShare < 1 ? 1 : 0)}
          unit={units.percent}
        />
        <Tile caption={words.start.checkpoints} value={figures.number(log.stages.length)} />
      </Tiles>
      <ExportButtons />
    </Page>
  );
}
