import { useState } from "react";

import { stoppedSince } from "../domain/drive/reading";
import { likelySpan } from "../domain/log/drafts";
import type { Span } from "../domain/records/fields";
import { useRally } from "./useRally";
import { useRuntime } from "./useRuntime";

/** The id and the times that a new charge or break opens with. They hold while its form is open. */
export function useNewEntry(): Span & { id: string; openedAt: number } {
  const { device } = useRuntime();
  const { log, drive, now } = useRally();
  const [entry] = useState(() => {
    const openedAt = now();
    return {
      id: device.newId(),
      openedAt,
      ...likelySpan(log.getState(), stoppedSince(drive.getState().reading, openedAt), openedAt),
    };
  });
  return entry;
}
