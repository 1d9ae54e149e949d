import { v5 } from "uuid";

// Part of the stored format: another namespace would turn every retry into a duplicate.
const NAMESPACE = "6f1d6c0e-52b7-4a43-9d0b-7c3a1e8f24d9";

/** The same facts always give the same uuid, so a repeat is the same document. */
export function derivedId(...facts: readonly (string | number)[]): string {
  return v5(facts.join("/"), NAMESPACE);
}

export function stageId(tripId: string, checkpointId: string): string {
  return derivedId("stage", tripId, checkpointId);
}
