import { useFocusEffect, usePreventRemove } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { Speedometer } from "../../components/Speedometer";
import type { StageRecord } from "../../domain/records/entries";
import { useMoving, useSpeed } from "../../hooks/useInstruments";
import { useDrive, useLog, useRally } from "../../hooks/useRally";
import { useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { Card } from "../../ui/Card";
import { Page } from "../../ui/Page";
import { Line, Stack } from "../../ui/Stack";
import { TopBar } from "../../ui/TopBar";
import { useDismiss } from "../shared/useDismiss";
import { StageFields, useStageForm } from "./StageForm";

const { prompt } = words;

function LiveSpeed(): ReactNode {
  return <Speedometer {...useSpeed()} />;
}

function Prompt({ stage }: { stage: StageRecord }): ReactNode {
  const { prompter } = useRally();
  const moving = useMoving();
  const { draft, checkpoint } = useStageForm(stage, prompter.typedFor(stage.id));
  const { subscribe, getValues } = draft.form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => prompter.touch(values) }),
    [subscribe, prompter],
  );

  return (
    <Stack fill onTouchStart={() => prompter.touch(getValues())}>
      <Page
        header={
          <TopBar
            overline={checkpoint && prompt.numbered(checkpoint.order)}
            title={checkpoint?.name ?? prompt.checkpoint}
          />
        }
        footer={
          <Line wrap>
            <Button fill look="outlined" label={prompt.later} onPress={prompter.snooze} />
            <Button fill label={words.save} onPress={draft.submit} />
          </Line>
        }
      >
        <Callout
          tone="accent"
          icon="done"
          title={moving ? prompt.moving : prompt.stopped(stage.arrivedAt)}
        />
        {moving && <LiveSpeed />}
        <Card>
          <StageFields draft={draft} />
        </Card>
      </Page>
    </Stack>
  );
}

/** The prompter opens and closes it. Android's back button counts as "Later". */
export function CheckpointPrompt(): ReactNode {
  const { prompter } = useRally();
  const dismiss = useDismiss();
  const stageId = useDrive(({ promptStageId }) => promptStageId);
  const stage = useLog(({ stages }) => stages.find(({ id }) => id === stageId));
  useFocusEffect(useRuntime().device.keepAwake);
  usePreventRemove(stageId !== null, prompter.snooze);
  useEffect(() => {
    if (!stageId) dismiss();
  }, [stageId, dismiss]);
  return stage && <Prompt key={stage.id} stage={stage} />;
}
