import { z } from "zod";

import type { Reading } from "../../domain/drive/reading";
import { departureFrom } from "../../domain/log/breaks";
import {
  checkBreak,
  checkCharge,
  checkStage,
  type BreakDraft,
  type ChargeDraft,
  type Checked,
  type Objections,
  type StageDraft,
} from "../../domain/log/drafts";
import { runningBreak, unexplainedStops, type Halt } from "../../domain/log/log";
import { stageLocked } from "../../domain/log/timeline";
import type { GapCause } from "../../domain/records/entries";
import { spanSchema, type Span } from "../../domain/records/fields";
import { derivedId, stageId } from "../../domain/records/ids";
import { keyOf, revisionOf, type Outgoing } from "../../domain/records/outgoing";
import type { Arrival } from "../../domain/scoring/arrivals";
import { SECOND } from "../../domain/units";
import { openCell } from "../../storage/cell";
import type { RallyContext } from "../context";
import type { Records } from "./records.service";

/**
 * Writes the trip log. A form keeps one id for as long as it is open, so a double tap saves one
 * entry. Each save returns what is wrong with the form, or null.
 */
export interface Logbook {
  saveStage: (id: string, draft: StageDraft) => Objections<StageDraft> | null;
  saveCharge: (id: string, draft: ChargeDraft) => Objections<ChargeDraft> | null;
  saveBreak: (id: string, draft: BreakDraft) => Objections<BreakDraft> | null;
  endBreak: () => void;
  remove: (halt: Pick<Halt, "kind" | "id">) => void;
  acceptAsBreak: (stop: Span) => void;
  dismissStop: (stop: Span) => void;
  noteArrival: (arrival: Arrival) => void;
  noteStop: (stop: Span) => void;
  noteGap: (gap: Span, cause: GapCause) => void;
  noteReading: (reading: Reading) => void;
}

export function openLogbook(
  { vault, log, device, tripId }: RallyContext,
  records: Records,
  now: () => number,
): Logbook {
  const stops = openCell(vault, "stops", z.array(spanSchema), []);
  log.setState({ stops: stops.get() });

  function replaceStop({ startAt }: Span, replacement: Span[]): void {
    stops.set([...stops.get().filter((stop) => stop.startAt !== startAt), ...replacement]);
    log.setState({ stops: stops.get() });
  }

  const find = (kind: Outgoing["kind"], id: string): Outgoing | undefined =>
    records.find(keyOf({ kind, record: { id } }))?.item;

  function nextVersion(
    kind: Outgoing["kind"],
    id: string,
  ): { id: string; tripId: string; revision: number } {
    return { id, tripId, revision: revisionOf(find(kind, id)) + 1 };
  }

  function saveChecked<Draft, Value>(
    checked: Checked<Draft, Value>,
    itemOf: (value: Value) => Outgoing,
  ): Objections<Draft> | null {
    if ("objections" in checked) return checked.objections;
    records.save(itemOf(checked.value));
    device.buzz();
    return null;
  }

  function endBreakAt(endAt: number): void {
    const running = runningBreak(log.getState());
    if (!running) return;
    const record = {
      ...running,
      ...nextVersion("break", running.id),
      endAt: Math.max(endAt, running.startAt + SECOND),
    };
    records.save({ kind: "break", record });
  }

  return {
    saveStage(id, draft) {
      const stage = find("stage", id);
      if (stage?.kind !== "stage" || stageLocked(log.getState().trip, stage.record))
        return { batteryPct: { kind: "locked" } };
      return saveChecked(checkStage(draft), (value) => ({
        kind: "stage",
        record: { ...stage.record, ...value, ...nextVersion("stage", id) },
      }));
    },

    saveCharge: (id, draft) =>
      saveChecked(checkCharge(draft, { id, log: log.getState(), now: now() }), (value) => ({
        kind: "charge",
        record: { ...value, ...nextVersion("charge", id), deleted: false },
      })),

    saveBreak: (id, draft) =>
      saveChecked(checkBreak(draft, { id, log: log.getState(), now: now() }), (value) => ({
        kind: "break",
        record: { ...value, ...nextVersion("break", id), deleted: false },
      })),

    endBreak: () => endBreakAt(now()),

    remove({ kind, id }) {
      const item = find(kind, id);
      const change = { ...nextVersion(kind, id), deleted: true };
      if (item?.kind === "charge")
        records.save({ kind: "charge", record: { ...item.record, ...change } });
      if (item?.kind === "break")
        records.save({ kind: "break", record: { ...item.record, ...change } });
    },

    acceptAsBreak(stop) {
      // A second tap finds the stop explained, and does nothing.
      if (!unexplainedStops(log.getState()).includes(stop)) return;
      records.save({
        kind: "break",
        record: { ...stop, ...nextVersion("break", device.newId()), deleted: false },
      });
    },

    dismissStop: (stop) => replaceStop(stop, []),
    noteStop: (stop) => replaceStop(stop, [stop]),

    noteArrival({ checkpointId, at }) {
      const id = stageId(tripId, checkpointId);
      if (find("stage", id)) return;
      records.save({
        kind: "stage",
        record: {
          ...nextVersion("stage", id),
          checkpointId,
          arrivedAt: at,
          batteryPct: null,
          energyKwh: null,
        },
      });
    },

    noteGap(gap, cause) {
      records.save({
        kind: "gap",
        record: { ...nextVersion("gap", derivedId("gap", tripId, gap.startAt)), ...gap, cause },
      });
    },

    noteReading(reading) {
      const running = runningBreak(log.getState());
      const leftAt = running && departureFrom(running, reading);
      if (leftAt) endBreakAt(leftAt);
    },
  };
}
