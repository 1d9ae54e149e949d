import type { ReactNode } from "react";

import { useAverageKmh, useKmTo } from "../../hooks/useInstruments";
import { useDrive, useEvent, useLog, useStandings } from "../../hooks/useRally";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { Tile } from "../../ui/Tile";

const { dashboard, units } = words;

export function RankTile(): ReactNode {
  const rank = useStandings(({ ownRow }) => ownRow?.rank);
  return <Tile caption={dashboard.rank} value={rank ? String(rank) : figures.none} />;
}

export function RemainingTile(): ReactNode {
  const km = useKmTo(useEvent(({ event }) => event.routeLengthKm));
  return <Tile caption={dashboard.remaining} value={figures.number(km, 1)} unit={units.km} />;
}

export function AverageTile(): ReactNode {
  const kmh = useAverageKmh();
  return (
    <Tile
      caption={dashboard.average}
      value={kmh === null ? figures.none : String(kmh)}
      unit={units.kmh}
    />
  );
}

export function DistanceTile(): ReactNode {
  const recordedKm = useLog(({ trip }) => trip?.distanceKm ?? 0);
  const km = useDrive(({ reading }) =>
    figures.number(Math.max(recordedKm, (reading?.distanceM ?? 0) / 1000), 1),
  );
  return <Tile caption={dashboard.distance} value={km} unit={units.km} />;
}
