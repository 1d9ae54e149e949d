/** Longwatt's mark on a 100-point square: a long road that spikes into a W, and the car at its end. */
export const EMBLEM = {
  path: "M10 38 H23 L36 72 L49 44 L62 72 L75 40",
  width: 9,
  dot: { cx: 82, cy: 23, r: 7 },
};
