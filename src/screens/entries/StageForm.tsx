import type { ReactNode } from "react";

import type { StageDraft } from "../../domain/log/drafts";
import type { StageRecord } from "../../domain/records/entries";
import type { Checkpoint } from "../../domain/records/event";
import { useEvent, useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { KwhField, PercentField } from "./fields";
import { useDraft, type Draft } from "./useDraft";

export function useStageForm(
  stage: StageRecord,
  typedBefore?: StageDraft,
): { draft: Draft<StageDraft>; checkpoint?: Checkpoint } {
  const { logbook } = useRally();
  const saved = {
    batteryPct: String(stage.batteryPct ?? ""),
    energyKwh: String(stage.energyKwh ?? ""),
  };
  return {
    draft: useDraft<StageDraft>(typedBefore ?? saved, (values) =>
      logbook.saveStage(stage.id, values),
    ),
    checkpoint: useEvent(({ roadbook }) =>
      roadbook.course.checkpoints.find(({ id }) => id === stage.checkpointId),
    ),
  };
}

export function StageFields({ draft }: { draft: Draft<StageDraft> }): ReactNode {
  return (
    <>
      <PercentField control={draft.form.control} name="batteryPct" label={words.form.battery} />
      <KwhField control={draft.form.control} name="energyKwh" label={words.form.energy} />
    </>
  );
}
