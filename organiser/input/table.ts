import { basename } from "node:path";

import Papa from "papaparse";

import { readText } from "./files";
import { InputError } from "./problems";

/** Each wanted column, and the headings it may go by, best first. */
type Headings<Column extends string> = Record<Column, readonly string[]>;

interface TableRow<Column extends string> {
  /** Counted from 1, as an editor or a spreadsheet shows it. */
  number: number;
  cell: (column: Column) => string;
}

function plain(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}#]/gu, "");
}

/** A title above the header misleads guessing, so the file is split each way and the header decides. */
export function csvGrids(path: string): string[][][] {
  const text = readText(path).replace(/\r\n?/g, "\n");
  return [",", ";", "\t"].map((delimiter) => Papa.parse<string[]>(text, { delimiter }).data);
}

/** Finds the header in any of the grids, wherever it stands, and gives the filled rows below it. */
export function rowsUnderHeader<Column extends string>(
  path: string,
  grids: readonly string[][][],
  headings: Headings<Column>,
): TableRow<Column>[] {
  const wanted = Object.entries<readonly string[]>(headings);
  let missing = wanted.map(([column]) => column);
  let closestLine = 1;

  for (const grid of grids) {
    for (const [at, row] of grid.slice(0, 50).entries()) {
      const cells = row.map(plain);
      const places = new Map(
        wanted.map(([column, names]) => [
          column,
          names.map((name) => cells.indexOf(plain(name))).find((place) => place >= 0),
        ]),
      );
      const absent = [...places].flatMap(([column, place]) => (place === undefined ? column : []));
      if (absent.length === 0) {
        const rows = filledRows(path, grid, at, places);
        if (rows.length > 0) return rows;
        throw new InputError(`${basename(path)}: there are no lines below the header`);
      }
      if (absent.length < missing.length) [missing, closestLine] = [absent, at + 1];
    }
  }
  const names = missing.map((column) => `"${column}"`).join(", ");
  throw new InputError(
    `${basename(path)}, line ${closestLine}: the header is missing the column ${names}`,
  );
}

function filledRows(
  path: string,
  grid: string[][],
  headerAt: number,
  places: Map<string, number | undefined>,
): TableRow<string>[] {
  const header = grid[headerAt] ?? [];
  const headerText = header.join();
  return grid.flatMap((row, at) => {
    const filled = row.findLastIndex((cell) => cell.trim() !== "") + 1;
    if (at <= headerAt || filled === 0 || row.join() === headerText) return [];
    if (filled > header.length) {
      throw new InputError(
        `${basename(path)}, line ${at + 1}: ${filled} values under ${header.length} headings`,
      );
    }
    // A quotation mark that is never closed swallows the rows below it.
    if (row.some((cell) => /\n.*[,;\t].*[,;\t].*[,;\t]/.test(cell))) {
      throw new InputError(`${basename(path)}, line ${at + 1}: a quotation mark is not closed`);
    }
    const cell = (column: string): string =>
      (row[places.get(column) ?? -1] ?? "").replace(/\s+/g, " ").trim().normalize();
    return { number: at + 1, cell };
  });
}
