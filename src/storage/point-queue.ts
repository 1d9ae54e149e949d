import { z } from "zod";

import { sumOf } from "../domain/units";
import { openCell } from "./cell";
import type { Vault } from "./vault";

const rangeSchema = z.object({ from: z.int(), to: z.int() });
/** Track indexes from `from` up to, but not including, `to`. */
type Range = z.output<typeof rangeSchema>;

const queueSchema = z.object({
  /** Every point before this has been answered for. */
  next: z.int(),
  refused: z.array(rangeSchema),
  /** Refused earlier, and now to be tried again. */
  again: z.array(rangeSchema),
});

/** Which points are unsynced. A track only grows, so a cursor does the work of a flag on each. */
interface PointQueue {
  pending: () => number;
  refused: () => number;
  peek: (most: number) => Range;
  answer: (range: Range, accepted: boolean) => void;
  retryRefused: () => void;
  discardRefused: () => void;
  discardAll: () => void;
}

const sizeOf = (ranges: readonly Range[]): number => sumOf(ranges, ({ from, to }) => to - from);

export function openPointQueue(vault: Vault, trackLength: () => number): PointQueue {
  const cell = openCell(vault, "uploaded", queueSchema, { next: 0, refused: [], again: [] }, [
    "recorder",
  ]);
  // A track that lost an unreadable tail is shorter than what was uploaded of it.
  if (cell.get().next > trackLength()) cell.set({ ...cell.get(), next: trackLength() });

  return {
    pending: () => trackLength() - cell.get().next + sizeOf(cell.get().again),
    refused: () => sizeOf(cell.get().refused),

    peek(most) {
      const { from, to } = cell.get().again[0] ?? { from: cell.get().next, to: trackLength() };
      return { from, to: Math.min(to, from + most) };
    },

    answer(range, accepted) {
      const { next, refused, again } = cell.get();
      const joined = refused.find(({ to }) => to === range.from);
      cell.set({
        next: Math.max(next, range.to),
        again: again
          .map((old) => (old.from === range.from ? { ...old, from: range.to } : old))
          .filter(({ from, to }) => from < to),
        refused: accepted
          ? refused
          : [
              ...refused.filter((old) => old !== joined),
              { ...range, from: (joined ?? range).from },
            ],
      });
    },

    retryRefused: () =>
      cell.set({ ...cell.get(), refused: [], again: [...cell.get().again, ...cell.get().refused] }),
    discardRefused: () => cell.set({ ...cell.get(), refused: [] }),
    discardAll: () => cell.set({ next: trackLength(), refused: [], again: [] }),
  };
}
