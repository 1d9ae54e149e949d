import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import { SpeedChart } from "../../components/log/SpeedChart";
import type { Penalty } from "../../domain/records/penalty";
import { useEvent, useLog } from "../../hooks/useRally";
import { useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Callout } from "../../ui/Callout";
import { Sheet } from "../../ui/Sheet";
import { Line, Stack } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";
import { ErrandButton } from "../shared/ErrandButton";
import { useDismiss } from "../shared/useDismiss";
import { caseFileOf, protestText } from "./case-file";

export function EvidenceSheet({ route }: StaticScreenProps<{ penalty: Penalty }>): ReactNode {
  const { device } = useRuntime();
  const opened = route.params.penalty;
  const penalty = useLog(({ penalties }) => penalties.find(({ id }) => id === opened.id)) ?? opened;
  const heading = useEvent(
    ({ event, participant }) =>
      `${event.name}, ${words.profile.car(participant.carNumber)}, ${participant.displayName}`,
  );
  const { verdict, facts } = caseFileOf(penalty);
  const cancelled = penalty.voidReason !== null;
  const share = (): Promise<void> =>
    device.share({
      name: "penalty.txt",
      mimeType: "text/plain",
      parts: [protestText(heading, penalty)],
    });
  return (
    <Sheet title={words.log.penalty} onClose={useDismiss()}>
      <Callout
        tone={cancelled ? "neutral" : "danger"}
        icon="penalty"
        title={verdict}
        body={
          cancelled ? words.evidence.cancelled : penalty.evidence ? words.evidence.rule : undefined
        }
      />
      {penalty.evidence && <SpeedChart penalty={penalty} samples={penalty.evidence.samples} />}
      <Stack gap="sm">
        {facts.map(([name, value]) => (
          <Line key={name} accessible spread gap="lg" align="flex-start">
            <Txt kind="note" ink="muted" style={{ flexShrink: 0 }}>
              {name}
            </Txt>
            <Txt kind="label" style={{ textAlign: "right" }}>
              {value}
            </Txt>
          </Line>
        ))}
      </Stack>
      <ErrandButton look="outlined" icon="share" label={words.evidence.share} errand={share} />
    </Sheet>
  );
}
