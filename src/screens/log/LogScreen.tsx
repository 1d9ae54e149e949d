import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { memo, useRef, type ReactNode } from "react";

import { BatteryChart } from "../../components/log/BatteryChart";
import { MilestoneRow } from "../../components/log/MilestoneRow";
import type { Milestone } from "../../domain/log/timeline";
import { useTimeline } from "../../hooks/useTimeline";
import { useSyncOf } from "../../hooks/useUploads";
import { words } from "../../i18n";
import { space } from "../../theme/metrics";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { useFootroom } from "../../ui/Page";
import { StopChoices } from "./StopChoices";

function useOpener(milestone: Milestone): (() => void) | undefined {
  const navigation = useNavigation();
  switch (milestone.kind) {
    case "stage":
      return milestone.locked
        ? undefined
        : () => navigation.navigate("Stage", { stage: milestone.stage });
    case "charge":
      return () => navigation.navigate("Charge", { charge: milestone.charge });
    case "break":
      return () => navigation.navigate("Break", { entry: milestone.entry });
    case "penalty":
      return () => navigation.navigate("Evidence", { penalty: milestone.penalty });
    default:
      return undefined;
  }
}

const LogRow = memo(function LogRow({
  milestone,
  last,
}: {
  milestone: Milestone;
  last: boolean;
}): ReactNode {
  return (
    <MilestoneRow
      milestone={milestone}
      last={last}
      sync={useSyncOf(milestone)}
      onPress={useOpener(milestone)}
    >
      {milestone.kind === "stop" && <StopChoices stop={milestone.stop} />}
    </MilestoneRow>
  );
});

const ROWS_ON_TWO_SCREENS = 12;

export function LogScreen(): ReactNode {
  const list = useRef<FlashListRef<Milestone>>(null);
  const { timeline, energy } = useTimeline();
  const paddingBottom = useFootroom();
  if (timeline.length === 0)
    return <EmptyState icon="log" title={words.log.empty} body={words.log.emptyBody} />;
  return (
    <FlashList
      ref={list}
      testID="timeline"
      tabIndex={0}
      data={timeline}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) => (
        <LogRow milestone={item} last={index === timeline.length - 1} />
      )}
      ListHeaderComponent={
        <>
          <BatteryChart readings={energy.readings} />
          {timeline.length > ROWS_ON_TWO_SCREENS && (
            <Button
              look="quiet"
              height="least"
              label={words.log.latest}
              onPress={() => list.current?.scrollToEnd({ animated: false })}
            />
          )}
        </>
      }
      contentContainerStyle={{
        paddingHorizontal: space.screen,
        paddingTop: space.sm,
        paddingBottom,
      }}
    />
  );
}
