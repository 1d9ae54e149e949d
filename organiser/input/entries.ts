import { basename, extname } from "node:path";

import readWorkbook from "read-excel-file/node";
import { z } from "zod";

import { unpack } from "./files";
import { causeOf, InputError, type Problems } from "./problems";
import { csvGrids, rowsUnderHeader } from "./table";

export interface Entrant {
  carNumber: number;
  displayName: string;
  email: string;
  vehicleModel: string;
}

const NUMBER = ["number", "no", "nr", "#"];
const HEADINGS = {
  car: [
    ...["car", "start", "race"].flatMap((kind) => NUMBER.map((word) => `${kind} ${word}`)),
    "bib",
    "car",
    ...NUMBER,
  ],
  name: ["display name", "name", "driver name", "driver", "full name", "team name", "team"],
  email: ["email", "email address", "mail"],
  vehicle: ["vehicle", "vehicle model", "car model", "model"],
};

async function gridsOf(path: string): Promise<string[][][]> {
  const kind = extname(path).toLowerCase();
  if ([".xls", ".ods", ".numbers"].includes(kind))
    throw new InputError(`${basename(path)}: save it as .xlsx or CSV`);
  if (kind !== ".xlsx") return csvGrids(path);
  unpack(path, () => false);
  try {
    return (await readWorkbook(path)).map(({ data }) =>
      data.map((row) => row.map((cell) => String(cell ?? ""))),
    );
  } catch (error) {
    throw new InputError(
      `${basename(path)}: this cannot be read as an Excel workbook: ${causeOf(error)}`,
    );
  }
}

export async function readEntries(path: string, problems: Problems): Promise<Entrant[]> {
  const firstRow = new Map<string, number>();
  return rowsUnderHeader(path, await gridsOf(path), HEADINGS).map(({ number, cell }) => {
    const refuse = (cause: string): void =>
      problems.error(`${basename(path)}, row ${number}`, cause);
    function once(what: string): void {
      if (firstRow.has(what)) refuse(`${what} is already in row ${firstRow.get(what)}`);
      else firstRow.set(what, number);
    }

    const carNumber = Number(/^#? ?(\d{1,6})([.,]00?)?$/.exec(cell("car"))?.[1]);
    if (Number.isNaN(carNumber)) refuse(`the car number "${cell("car")}" is not a whole number`);
    else once(`car number ${carNumber}`);

    // As copied from a mail program: "Ada <ada@example.org>" or "mailto:ada@example.org".
    const email = cell("email")
      .replace(/^.*<|^mailto:|>$/gi, "")
      .toLowerCase();
    if (z.email().safeParse(email).success) once(`the email ${email}`);
    else refuse(`"${cell("email")}" is not an email address`);

    if (cell("name") === "") refuse("the name is empty");
    return { carNumber, displayName: cell("name"), email, vehicleModel: cell("vehicle") };
  });
}
