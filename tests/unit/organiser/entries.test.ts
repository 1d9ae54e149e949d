import { expect, test } from "vitest";
import writeWorkbook from "write-excel-file/node";

import { errorsOf, planOf } from "../../support/event-files";

const EXPECTED = [
  {
    carNumber: 7,
    displayName: "Zoë Müller",
    email: "zoe@example.org",
    vehicleModel: "Škoda Enyaq",
  },
  { carNumber: 12, displayName: "Lee, Sam", email: "sam@example.org", vehicleModel: "500" },
];
const entrantsOf = async (name, content) =>
  (await planOf(`route: road.json\nentries: ${name}`, { [name]: content })).entrants;

test.each([
  [
    "plain",
    'car,name,email,vehicle\n7,Zoë Müller,zoe@example.org,Škoda Enyaq\n12,"Lee, Sam",sam@example.org,500',
  ],
  [
    "from a European Excel",
    "\uFEFFEntries, final, really;;;\r\n;;;\r\nE-Mail; CAR No. ;Driver;Vehicle Model\r\n Zoe@Example.org ;#007;Zoë  Müller;Škoda Enyaq\r\n\r\nSam <sam@example.org>;12,0;Lee, Sam;500\r\n;;;\r\n",
  ],
  [
    "with tabs and decomposed accents",
    "car\tname\temail\tvehicle\tpaid\n7\tZoë\u00A0Müller\tzoe@example.org\tŠkoda Enyaq\tyes\n12\tLee, Sam\tsam@example.org\t500\t".normalize(
      "NFD",
    ),
  ],
])("a CSV list %s", async (_, content) => {
  expect(await entrantsOf("e.csv", content)).toEqual(EXPECTED);
});

test("an Excel workbook", async () => {
  const rows = [
    ["Entry list"],
    [],
    ["Car", "Name", "Email", "Vehicle"],
    ...EXPECTED.map(Object.values),
  ];
  expect(await entrantsOf("e.xlsx", await writeWorkbook(rows).toBuffer())).toEqual(EXPECTED);
});

test.each([
  ["car,name,vehicle\n1,A,V", 'e.csv, line 1: the header is missing the column "email"'],
  [
    "car,name,email,vehicle\n7a,A,a@x.org,V",
    'e.csv, row 2: the car number "7a" is not a whole number',
  ],
  ["car,name,email,vehicle\n\n1,A,a at x,V", 'e.csv, row 3: "a at x" is not an email address'],
  ["car,name,email,vehicle\n1,,a@x.org,V", "e.csv, row 2: the name is empty"],
  [
    'car,name,email,vehicle\n1,A,a@x.org,"V\n2,B,b@x.org,V',
    "e.csv, line 2: a quotation mark is not closed",
  ],
  [
    Buffer.from("car,name,email,vehicle\n1,Zoë,a@x.org,V", "latin1"),
    'e.csv: the text is not UTF-8. Save it as UTF-8 (in Excel, "CSV UTF-8")',
  ],
])("a bad list is refused: %#", async (content, message) => {
  expect(await errorsOf("route: road.json\nentries: e.csv", { "e.csv": content })).toEqual([
    message,
  ]);
});
