import { useFocusEffect } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Speedometer } from "../../components/Speedometer";
import { useSpeed } from "../../hooks/useInstruments";
import { useDrive } from "../../hooks/useRally";
import { useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Page } from "../../ui/Page";
import { Tiles } from "../../ui/Tile";
import { Txt } from "../../ui/Txt";
import { Advisories } from "../banners/Advisories";
import { AverageTile, DistanceTile, RankTile, RemainingTile } from "./LiveTiles";
import { RouteCard } from "./RouteCard";
import { BreakTimer, TripActions } from "./TripActions";

function NextLimit(): ReactNode {
  const sentence = useDrive(
    ({ reading }) =>
      reading?.nextLimit &&
      words.dashboard.nextLimit(reading.nextLimit.limitKmh, reading.nextLimit.distanceM),
  );
  // The line is always there, so that nothing below it jumps.
  return (
    <Txt kind="strong" ink={sentence ? "text" : "muted"}>
      {sentence ?? words.dashboard.noNextLimit}
    </Txt>
  );
}

function LiveSpeed({ children }: { children: ReactNode }): ReactNode {
  return <Speedometer {...useSpeed()}>{children}</Speedometer>;
}

export function UnderWay(): ReactNode {
  useFocusEffect(useRuntime().device.keepAwake);
  return (
    <Page footer={<TripActions />}>
      <BreakTimer />
      <LiveSpeed>
        <NextLimit />
      </LiveSpeed>
      <Advisories />
      <RouteCard />
      <Tiles>
        <RankTile />
        <RemainingTile />
        <AverageTile />
        <DistanceTile />
      </Tiles>
    </Page>
  );
}
