import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { Field, type FieldProps } from "../../ui/Field";

export interface FormFieldProps<Draft extends FieldValues> extends FieldProps {
  control: Control<Draft>;
  name: FieldPathByValue<Draft, string>;
}

export function FormField<Draft extends FieldValues>({
  control,
  name,
  ...field
}: FormFieldProps<Draft>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field {...field} value={value} onChangeText={onChange} error={fieldState.error?.message} />
  );
}
