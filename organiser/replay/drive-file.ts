import { basename } from "node:path";

import { parseISO } from "date-fns/parseISO";

import type { Fix } from "../../src/domain/drive/fix";
import { InputError } from "../input/problems";
import { csvGrids, rowsUnderHeader } from "../input/table";

const HEADINGS = {
  ts: ["ts"],
  lat: ["lat"],
  lng: ["lng"],
  speedKmh: ["speedKmh"],
  accuracyM: ["accuracyM"],
};
const ASSUMED_ACCURACY_M = 10;

/** A recording's rows, in the order they were delivered. */
export function readDriveFile(path: string): Fix[] {
  return rowsUnderHeader(path, csvGrids(path), HEADINGS).map(({ number, cell }): Fix => {
    function refuse(column: keyof typeof HEADINGS, expected: string): never {
      throw new InputError(
        `${basename(path)}, line ${number}: ${column} is "${cell(column)}", not ${expected}`,
      );
    }

    function optional(column: keyof typeof HEADINGS): number | null {
      if (cell(column) === "") return null;
      const value = Number(cell(column).replace(",", "."));
      return Number.isFinite(value) ? value : refuse(column, "a number");
    }

    function degrees(column: "lat" | "lng", most: number): number {
      const value = optional(column);
      return value !== null && Math.abs(value) <= most
        ? value
        : refuse(column, `a number from -${most} to ${most}`);
    }

    // A time with no offset would be read differently on each reader's machine.
    const ts = /[T ].*(Z|[+-]\d\d(:?\d\d)?)$/.test(cell("ts"))
      ? parseISO(cell("ts")).getTime()
      : NaN;
    if (Number.isNaN(ts))
      refuse("ts", "an ISO 8601 time with its offset, such as 2027-06-12T08:00:00Z");
    return {
      ts,
      lat: degrees("lat", 90),
      lng: degrees("lng", 180),
      speedKmh: optional("speedKmh"),
      accuracyM: optional("accuracyM") ?? ASSUMED_ACCURACY_M,
    };
  });
}
