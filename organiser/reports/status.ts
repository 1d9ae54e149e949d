import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import type { RallyEvent } from "../../src/domain/records/event";
import { startWindow, windowClosesAt } from "../../src/domain/trip/phase";
import type { Car } from "../server/cars";

export function startRemark(event: RallyEvent, { trip }: Car): string {
  if (!trip) return "";
  switch (startWindow(event, trip.startedAt)) {
    case "early":
      return `started ${formatDistanceStrict(trip.startedAt, event.startAt)} before the window`;
    case "closed":
      return `started ${formatDistanceStrict(trip.startedAt, windowClosesAt(event))} after the window`;
    case "open":
      return "";
  }
}

export function statusTable(event: RallyEvent, cars: readonly Car[], now: number): string {
  const header = ["Car", "Name", "Status", "Checklist", "km", "Last point", "Remark"];
  const rows = cars.map((car) => [
    String(car.carNumber),
    car.displayName,
    car.status,
    car.checklistDoneAt ? "done" : "not done",
    (car.row?.kmDone ?? 0).toFixed(1),
    car.row?.lastPointAt
      ? formatDistanceStrict(car.row.lastPointAt, now, { addSuffix: true })
      : "none",
    startRemark(event, car),
  ]);
  const widths = header.map((title, column) =>
    Math.max(title.length, ...rows.map((row) => row[column]?.length ?? 0)),
  );
  return [header, ...rows]
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}
