import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { typedInstant, type TypedTime } from "../../domain/log/typed";
import { MINUTE } from "../../domain/units";
import { useLog, useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { figures } from "../../i18n/figures";
import { Field } from "../../ui/Field";
import { IconButton } from "../../ui/IconButton";
import { FormField, type FormFieldProps } from "../shared/FormField";

export function PercentField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  return <FormField {...props} inputMode="numeric" maxLength={8} unit={words.units.percent} />;
}

export function KwhField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  return <FormField {...props} inputMode="decimal" maxLength={12} unit={words.units.kwh} />;
}

interface TimeFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, TypedTime>;
  label: string;
}

const NUDGE_MS = 5 * MINUTE;

export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
}: TimeFieldProps<Values>): ReactNode {
  const { now } = useRally();
  const startedAt = useLog(({ trip }) => trip?.startedAt ?? 0);
  const { field, fieldState } = useController({ control, name });
  const time: TypedTime = field.value;
  const at = typedInstant(time, startedAt, now()) ?? time.at;
  const nudge = (ms: number) => (): void =>
    field.onChange({ at: Math.min(now(), at + ms), text: null });
  return (
    <Field
      label={label}
      value={time.text ?? figures.clock(time.at)}
      onChangeText={(text) => field.onChange({ ...time, text })}
      error={fieldState.error?.message}
      inputMode="numeric"
      maxLength={8}
      selectTextOnFocus
      unit={figures.weekday(at)}
      trailing={
        <>
          <IconButton icon="less" label={words.form.earlier(label)} onPress={nudge(-NUDGE_MS)} />
          <IconButton icon="more" label={words.form.later(label)} onPress={nudge(NUDGE_MS)} />
        </>
      }
    />
  );
}
