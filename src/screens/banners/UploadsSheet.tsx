import { useState, type ReactNode } from "react";

import { Question } from "../../components/Question";
import { useRally } from "../../hooks/useRally";
import { useFailedItems, useUploads, type FailedItem } from "../../hooks/useUploads";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { Sheet } from "../../ui/Sheet";
import { Line } from "../../ui/Stack";
import { useDismiss } from "../shared/useDismiss";

const { uploads } = words;

function Failure({ item }: { item: FailedItem }): ReactNode {
  const { outbox } = useRally();
  const [asking, setAsking] = useState(false);
  if (asking) {
    const question = item.vital ? uploads.discardTripQuestion : uploads.discardQuestion;
    return (
      <Question
        question={question}
        confirm={words.form.discard}
        onConfirm={() => outbox.discard(item.key)}
        onKeep={() => setAsking(false)}
      />
    );
  }
  return (
    <Callout tone="danger" icon="warning" title={item.name} body={uploads.refused}>
      <Line wrap>
        <Button
          fill
          look="outlined"
          height="least"
          label={uploads.retry}
          onPress={() => outbox.retry(item.key)}
        />
        <Button
          fill
          look="danger"
          height="least"
          label={words.form.discard}
          onPress={() => setAsking(true)}
        />
      </Line>
    </Callout>
  );
}

export function UploadsSheet(): ReactNode {
  const { entries, points, delay } = useUploads();
  const failed = useFailedItems();
  return (
    <Sheet title={uploads.title} onClose={useDismiss()}>
      {(delay !== null || failed.length === 0) && (
        <Callout
          tone="neutral"
          icon="upload"
          title={uploads.pending(entries, points)}
          body={uploads.safe}
        />
      )}
      {failed.map((item) => (
        <Failure key={item.key} item={item} />
      ))}
    </Sheet>
  );
}
