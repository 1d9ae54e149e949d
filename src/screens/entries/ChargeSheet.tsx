import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { ChargeDraft } from "../../domain/log/drafts";
import { untyped } from "../../domain/log/typed";
import type { ChargeEntry } from "../../domain/records/entries";
import type { Span } from "../../domain/records/fields";
import { useNewEntry } from "../../hooks/useNewEntry";
import { useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { Line, Stack } from "../../ui/Stack";
import { EntrySheet } from "./EntrySheet";
import { KwhField, PercentField, TimeField } from "./fields";
import { useDraft } from "./useDraft";

export function ChargeSheet({
  route,
}: StaticScreenProps<{ charge?: ChargeEntry; stop?: Span }>): ReactNode {
  const { charge, stop } = route.params;
  const { logbook } = useRally();
  const { id, startAt, endAt } = { ...useNewEntry(), ...stop, ...charge };
  const draft = useDraft<ChargeDraft>(
    {
      startAt: untyped(startAt),
      endAt: untyped(endAt),
      pctBefore: String(charge?.pctBefore ?? ""),
      pctAfter: String(charge?.pctAfter ?? ""),
      kwhAdded: String(charge?.kwhAdded ?? ""),
    },
    (values) => logbook.saveCharge(id, values),
  );
  const { control } = draft.form;
  return (
    <EntrySheet
      title={charge ? words.form.editCharge : words.form.logCharge}
      draft={draft}
      onDelete={charge && (() => logbook.remove({ kind: "charge", id }))}
    >
      <TimeField control={control} name="startAt" label={words.form.start} />
      <TimeField control={control} name="endAt" label={words.form.end} />
      <Line gap="md" align="flex-start">
        <Stack fill>
          <PercentField control={control} name="pctBefore" label={words.form.before} />
        </Stack>
        <Stack fill>
          <PercentField control={control} name="pctAfter" label={words.form.after} />
        </Stack>
      </Line>
      <KwhField control={control} name="kwhAdded" label={words.form.added} />
    </EntrySheet>
  );
}
