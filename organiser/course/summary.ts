import { lengthOf } from "../../src/domain/course/route";
import { isoTime } from "../../src/domain/exports/csv";
import type { EventPlan } from "./plan";

export function summaryJson({ route, checkpoints, zones, entrants, warnings }: EventPlan): string {
  return JSON.stringify({
    routeLengthKm: lengthOf(route),
    checkpoints: checkpoints.map(({ name, kmMark }) => ({ name, kmMark })),
    speedZones: zones.map(({ limitKmh }) => ({ limitKmh })),
    participants: entrants ?? [],
    warnings,
  });
}

export function summaryText({
  id,
  name,
  startAt,
  startWindowMin,
  route,
  checkpoints,
  zones,
  entrants,
  warnings,
}: EventPlan): string {
  const limits = [...new Set(zones.map(({ limitKmh }) => limitKmh))].sort((a, b) => a - b);
  return [
    `${name} (${id})`,
    `Start        ${isoTime(startAt)}, open for ${startWindowMin} min`,
    `Route        ${lengthOf(route).toFixed(2)} km in ${route.kmMark.length} points`,
    `Checkpoints  ${checkpoints.length}`,
    ...checkpoints.map(
      (checkpoint) =>
        `  ${checkpoint.order}. ${checkpoint.name}, km ${checkpoint.kmMark.toFixed(1)}`,
    ),
    `Speed zones  ${zones.length}${limits.length > 0 ? ` (${limits.join(", ")} km/h)` : ""}`,
    `Cars         ${entrants?.length ?? "no entry list"}`,
    ...warnings.map((warning) => `Warning: ${warning}`),
  ].join("\n");
}
