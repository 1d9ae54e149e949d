import Flatbush from "flatbush";

import type { Box } from "../geometry";

/** The items whose boxes touch the given one, in their original order. */
type BoxSearch<T> = (box: Box) => T[];

// A car asks about much the same place every second, so the tree is searched once for a
// neighbourhood of about a kilometre and the few boxes found there are reused.
const NEIGHBOURHOOD_DEG = 0.005;

function touches(a: Box, b: Box): boolean {
  return a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
}

function holds(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

export function indexBoxes<T extends { box: Box }>(items: readonly T[]): BoxSearch<T> {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const { box } of items) tree.add(box[0], box[1], box[2], box[3]);
  tree.finish();

  let area: Box | undefined;
  let nearby: T[] = [];
  return (box) => {
    if (!area || !holds(area, box)) {
      const margin = NEIGHBOURHOOD_DEG;
      area = [box[0] - margin, box[1] - margin, box[2] + margin, box[3] + margin];
      nearby = tree
        .search(...area)
        .sort((a, b) => a - b)
        .flatMap((index) => items[index] ?? []);
    }
    return nearby.filter((item) => touches(item.box, box));
  };
}
