import type { ReactNode } from "react";

import { words } from "../i18n";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Line } from "../ui/Stack";

interface Props {
  question: string;
  confirm: string;
  onConfirm: () => void;
  onKeep: () => void;
}

/** Asks in place before something is thrown away, so that one sheet never covers another. */
export function Question({ question, confirm, onConfirm, onKeep }: Props): ReactNode {
  return (
    <Callout urgent tone="neutral" icon="question" title={question}>
      <Line wrap>
        <Button fill look="outlined" height="least" label={words.form.keep} onPress={onKeep} />
        <Button fill look="danger" height="least" label={confirm} onPress={onConfirm} />
      </Line>
    </Callout>
  );
}
