import type { ReactNode } from "react";

import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { Txt } from "../../ui/Txt";
import { useDismiss } from "./useDismiss";

interface Props {
  title: string;
  body: string;
  confirm: string;
  decline?: string;
  look?: "danger" | "filled";
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  body,
  confirm,
  decline = words.cancel,
  look = "danger",
  onConfirm,
  children,
}: Props): ReactNode {
  const dismiss = useDismiss();
  function agree(): void {
    dismiss();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={dismiss}>
      <Txt>{body}</Txt>
      {children}
      <Button look={look} label={confirm} onPress={agree} />
      <Button look="quiet" height="least" label={decline} onPress={dismiss} />
    </Sheet>
  );
}
