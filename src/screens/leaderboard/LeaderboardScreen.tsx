import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";

import { StandingRow } from "../../components/StandingRow";
import type { LeaderboardRow } from "../../domain/records/participant";
import { MINUTE } from "../../domain/units";
import { useDrive, useEvent, useRally, useStandings } from "../../hooks/useRally";
import { usePhone } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { space } from "../../theme/metrics";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Page, useFootroom } from "../../ui/Page";
import { Skeleton } from "../../ui/Skeleton";
import { Line } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";

export function LeaderboardScreen(): ReactNode {
  const { standingsFeed, reconnect } = useRally();
  const { foreground, offline } = usePhone((phone) => ({
    foreground: phone.foreground,
    offline: phone.internet === false,
  }));
  const showing = useIsFocused() && foreground;
  useEffect(() => (showing ? standingsFeed.watchBoard() : undefined), [showing, standingsFeed]);

  const board = useStandings((standings) => standings.board);
  const connection = useStandings((standings) => (offline ? "lost" : standings.connection));
  const ownId = useEvent(({ participant }) => participant.id);
  const minute = useDrive(({ now }) => now - (now % MINUTE));
  const list = useRef<FlashListRef<LeaderboardRow>>(null);
  const paddingBottom = useFootroom();

  if (!board?.rows.length) {
    if (connection !== "lost")
      return (
        <Page>
          <Skeleton rows={7} label={words.board.connecting} />
        </Page>
      );
    return (
      <EmptyState
        icon="offline"
        tone="neutral"
        title={words.board.empty}
        body={words.board.emptyBody}
      >
        <Button look="outlined" label={words.tryAgain} onPress={reconnect} />
      </EmptyState>
    );
  }

  const live = connection === "live";
  const index = board.rows.findIndex(({ participantId }) => participantId === ownId);
  return (
    <>
      <Line spread wrap style={{ paddingLeft: space.screen, paddingRight: space.xs }}>
        {live ? (
          <Chip tone="accent" label={words.board.live} />
        ) : (
          <Chip label={words.board.snapshot(board.takenAt)} />
        )}
        {index >= 0 && (
          <Button
            look="quiet"
            height="least"
            label={words.board.findMe}
            onPress={() => void list.current?.scrollToIndex({ index, viewPosition: 0.4 })}
          />
        )}
      </Line>
      <FlashList
        ref={list}
        testID="standings"
        tabIndex={0}
        data={board.rows}
        keyExtractor={({ participantId }) => participantId}
        // Rows change places; the list stays where it is.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <StandingRow
            row={item}
            own={item.participantId === ownId}
            asOf={live ? minute : board.takenAt}
          />
        )}
        ListHeaderComponent={
          <Txt kind="note" ink="muted" style={{ marginBottom: space.md }}>
            {words.board.rule}
          </Txt>
        }
        contentContainerStyle={{ paddingHorizontal: space.screen, paddingBottom }}
      />
    </>
  );
}
