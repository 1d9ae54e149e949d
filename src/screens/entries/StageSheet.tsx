import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { StageRecord } from "../../domain/records/entries";
import { words } from "../../i18n";
import { EntrySheet } from "./EntrySheet";
import { StageFields, useStageForm } from "./StageForm";

export function StageSheet({ route }: StaticScreenProps<{ stage: StageRecord }>): ReactNode {
  const { draft, checkpoint } = useStageForm(route.params.stage);
  return (
    <EntrySheet title={checkpoint?.name ?? words.prompt.checkpoint} draft={draft}>
      <StageFields draft={draft} />
    </EntrySheet>
  );
}
