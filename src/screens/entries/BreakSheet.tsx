import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";

import { untyped, type TypedTime } from "../../domain/log/typed";
import type { BreakEntry } from "../../domain/records/entries";
import { useNewEntry } from "../../hooks/useNewEntry";
import { useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { Segments } from "../../ui/Segments";
import { Txt } from "../../ui/Txt";
import { EntrySheet } from "./EntrySheet";
import { TimeField } from "./fields";
import { useDraft } from "./useDraft";

const KINDS = ["timer", "times"] as const;
type Kind = (typeof KINDS)[number];

export function BreakSheet({ route }: StaticScreenProps<{ entry?: BreakEntry }>): ReactNode {
  const { entry } = route.params;
  const { logbook } = useRally();
  const fresh = useNewEntry();
  const { id } = entry ?? fresh;
  const [kind, setKind] = useState<Kind>(entry?.endAt ? "times" : "timer");
  const draft = useDraft<Record<"startAt" | "endAt", TypedTime>>(
    {
      startAt: untyped(entry?.startAt ?? fresh.openedAt),
      endAt: untyped(entry ? (entry.endAt ?? fresh.openedAt) : fresh.endAt),
    },
    ({ startAt, endAt }) =>
      logbook.saveBreak(id, { startAt, endAt: kind === "timer" ? null : endAt }),
  );
  const { control, getFieldState, resetField } = draft.form;

  function choose(next: Kind): void {
    setKind(next);
    // A timer starts now; a break that is over most likely began when the car stopped.
    if (entry || getFieldState("startAt").isDirty) return;
    resetField("startAt", {
      defaultValue: untyped(next === "timer" ? fresh.openedAt : fresh.startAt),
    });
  }

  return (
    <EntrySheet
      title={entry ? words.form.editBreak : words.form.logBreak}
      draft={draft}
      saveLabel={kind === "timer" && !entry ? words.form.startTimer : undefined}
      onDelete={entry && (() => logbook.remove({ kind: "break", id }))}
    >
      <Segments
        label={words.form.breakKind}
        choices={KINDS}
        names={words.form.breakKinds}
        chosen={kind}
        onChoose={choose}
      />
      <TimeField control={control} name="startAt" label={words.form.start} />
      {kind === "times" ? (
        <TimeField control={control} name="endAt" label={words.form.end} />
      ) : (
        <Txt kind="note" ink="muted">
          {words.form.timerHint}
        </Txt>
      )}
    </EntrySheet>
  );
}
