import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";

import type { Objections } from "../../domain/log/drafts";
import { words } from "../../i18n";

export interface Draft<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Saves, or shows each objection beside its field and keeps what was typed. Says which. */
  submit: () => boolean;
}

export function useDraft<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  save: (values: Values) => Objections<Values> | null,
): Draft<Values> {
  const form = useForm<Values>({ defaultValues, mode: "onChange" });
  const isField = (name: string): name is Path<Values> => name in form.getValues();
  return {
    form,
    submit() {
      form.clearErrors();
      const objections = save(form.getValues());
      for (const name of Object.keys(objections ?? {}).filter(isField)) {
        const objection = objections?.[name];
        if (objection) form.setError(name, { message: words.objection(objection) });
      }
      return objections === null;
    },
  };
}
