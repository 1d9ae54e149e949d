import { chromium } from "@playwright/test";

import { PALETTES } from "../../src/theme/colors";
import { EMBLEM } from "../../src/theme/emblem";
import { chromiumOptions } from "../browser/stage";

const { dark, light } = PALETTES;

function emblem(colour: string, scale: number): string {
  const { path, width, dot } = EMBLEM;
  return `<g transform="translate(50 50) scale(${scale}) translate(-47 -47)">
    <path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${colour}"/></g>`;
}

const disc = (radius: number, fill: string, edge = "none"): string =>
  `<circle cx="50" cy="50" r="${radius}" fill="${fill}" stroke="${edge}" stroke-width="7"/>`;
const mark = (path: string, colour: string): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>`;

const MARKERS = {
  checkpoint: disc(42, dark.accentFill, dark.onAccentFill) + disc(12, dark.onAccentFill),
  reached: disc(42, dark.outline, dark.raised) + mark("M32 52 L45 64 L68 38", dark.text),
  finish: disc(42, dark.text, dark.ground) + mark("M38 72 V30 H68 L60 41 L68 52 H38", dark.ground),
  car: disc(50, dark.glow) + disc(24, light.accent, dark.signFace),
};

const PICTURES: [name: string, pixels: number, drawing: string][] = [
  [
    "icon",
    1024,
    `<rect width="100" height="100" fill="${dark.ground}"/>${emblem(dark.accent, 0.76)}`,
  ],
  ["adaptive-icon", 1024, emblem(dark.accent, 0.54)],
  ["splash-dark", 512, emblem(dark.accent, 0.8)],
  ["splash-light", 512, emblem(light.accent, 0.8)],
  ["notification-icon", 96, emblem("white", 1.05)],
  ...Object.entries(MARKERS).flatMap(([name, drawing]) =>
    [1, 2, 3].map((scale): [string, number, string] => [
      `markers/${name}${scale > 1 ? `@${scale}x` : ""}`,
      36 * scale,
      drawing,
    ]),
  ),
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [name, pixels, drawing] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
  }
  await browser.close();
}

void draw();
