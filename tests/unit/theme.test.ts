import { describe, expect, test } from "vitest";

import { PALETTES, TONES } from "../../src/theme/colors";

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

const grounds = ["ground", "surface", ...Object.values(TONES).map(({ wash }) => wash)];
const inks = ["text", ...Object.values(TONES).map(({ ink }) => ink)];
const pairs = [
  ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
  ["onAccentFill", "accentFill"],
  ["signText", "signFace"],
];

describe.each(Object.entries(PALETTES))("%s", (_, colors) => {
  test("every ink reaches 4.5:1 on every ground", () => {
    const weak = pairs.filter((pair) => {
      const [darker, lighter] = pair.map((role) => luminance(colors[role])).sort();
      return lighter / darker < 4.5;
    });
    expect(weak).toEqual([]);
  });
});
