import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";

import { Question } from "../../components/Question";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { Line } from "../../ui/Stack";
import { useToast } from "../../ui/Toast";
import { useDismiss } from "../shared/useDismiss";
import type { Draft } from "./useDraft";

interface Props<Values extends FieldValues> {
  title: string;
  draft: Draft<Values>;
  saveLabel?: string;
  onDelete?: () => void;
  children: ReactNode;
}

/** A form in a sheet. It asks before it deletes an entry or drops typed text. */
export function EntrySheet<Values extends FieldValues>({
  title,
  draft,
  saveLabel = words.save,
  onDelete,
  children,
}: Props<Values>): ReactNode {
  const dismiss = useDismiss();
  const toast = useToast();
  const { isDirty } = useFormState({ control: draft.form.control });
  const [step, setStep] = useState<"editing" | "discard" | "delete" | "done">("editing");
  // Two taps can arrive before the first has redrawn anything.
  const saved = useRef(false);

  usePreventRemove(isDirty && step !== "done", () => setStep("discard"));
  useEffect(() => {
    if (step === "done") dismiss();
  }, [step, dismiss]);

  function save(): void {
    saved.current ||= draft.submit();
    if (!saved.current) return;
    toast(words.form.saved);
    setStep("done");
  }

  function confirm(): void {
    if (step === "delete") {
      onDelete?.();
      toast(words.form.deleted);
    }
    setStep("done");
  }

  const footer =
    step === "discard" || step === "delete" ? (
      <Question
        question={words.form[`${step}Question`]}
        confirm={words.form[step]}
        onConfirm={confirm}
        onKeep={() => setStep("editing")}
      />
    ) : (
      <Line wrap>
        {onDelete && (
          <Button
            look="danger"
            icon="delete"
            label={words.form.delete}
            onPress={() => setStep("delete")}
          />
        )}
        <Button fill label={saveLabel} onPress={save} />
      </Line>
    );

  return (
    <Sheet title={title} held={isDirty} footer={footer} onClose={dismiss}>
      {children}
    </Sheet>
  );
}
