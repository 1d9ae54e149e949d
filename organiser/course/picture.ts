import escapeHtml from "escape-html";

import { lengthOf, positionAtKm, verticesOf } from "../../src/domain/course/route";
import { projectionOf, wholeRoute } from "../../src/domain/course/viewport";
import type { Position } from "../../src/domain/records/fields";
import type { EventPlan } from "./plan";

const SIDE = 1000;

const STYLE = `
:root { color-scheme: light dark; --accent: light-dark(#006977, #3ddff2); }
body { font: 16px/1.5 system-ui, sans-serif; max-width: 60rem; margin: 2rem auto; padding: 0 1rem; }
svg { width: 100%; max-height: 80vh; }
polyline { fill: none; stroke: var(--accent); stroke-width: 2; stroke-linejoin: round; }
path { fill: #f5a80066; fill-rule: evenodd; stroke: #f5a800; stroke-width: 6; stroke-linejoin: round; }
circle { fill: var(--accent); }
text { fill: Canvas; font-size: 14px; font-weight: 700; text-anchor: middle; dominant-baseline: central; }`;

/** A page that needs no network: the route, its checkpoints and zones, and the warnings. */
export function coursePicture({ name, route, checkpoints, zones, warnings }: EventPlan): string {
  const { path } = projectionOf(wholeRoute(route), SIDE, SIDE);
  const pin = (place: Position, mark: string | number, title: string): string =>
    `<g transform="translate(${path([place])})"><title>${escapeHtml(title)}</title><circle r="14"/><text>${mark}</text></g>`;
  const list = (title: string, tag: string, items: string[]): string =>
    items.length === 0
      ? ""
      : `<h2>${title}</h2><${tag}>${items.map((item) => `<li>${escapeHtml(item)}</li>`).join("")}</${tag}>`;

  return `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${escapeHtml(name)}</title><style>${STYLE}</style>
<h1>${escapeHtml(name)}</h1><p>${lengthOf(route).toFixed(1)} km, from S to F</p>
<svg role="img" aria-label="The course" viewBox="0 0 ${SIDE} ${SIDE}">
${zones.map((zone) => `<path d="${zone.rings.map((ring) => `M${path(ring)}Z`).join("")}"><title>${escapeHtml(zone.name)}: ${zone.limitKmh} km/h</title></path>`).join("\n")}
<polyline points="${path(verticesOf(route))}"/>
${pin(positionAtKm(route, lengthOf(route)), "F", "Finish")}${pin(positionAtKm(route, 0), "S", "Start")}
${checkpoints.map((checkpoint) => pin(checkpoint, checkpoint.order, checkpoint.name)).join("\n")}
</svg>
${list("Warnings", "ul", warnings)}
${list(
  "Checkpoints",
  "ol",
  checkpoints.map((checkpoint) => `${checkpoint.name}, km ${checkpoint.kmMark.toFixed(1)}`),
)}
${list(
  "Speed zones",
  "ul",
  zones.map((zone) => `${zone.name}: ${zone.limitKmh} km/h`),
)}
</html>
`;
}
