import Papa from "papaparse";

export type CsvCell = string | number | null | undefined;

export function isoTime(ms: number): string {
  return new Date(ms).toISOString();
}

/** The byte-order mark makes Excel read accents, and no text can be taken for a formula. */
export function toCsv<Column extends string>(
  columns: readonly Column[],
  rows: readonly Partial<Record<NoInfer<Column>, CsvCell>>[],
): string {
  const table = [[...columns], ...rows.map((row) => columns.map((column) => row[column]))];
  return `\uFEFF${Papa.unparse(table, { escapeFormulae: /^\s*[=+\-@\t\r]/ })}\r\n`;
}
