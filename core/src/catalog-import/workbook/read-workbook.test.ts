import { strToU8, zipSync } from "fflate";
import { CFB, utils, write } from "xlsx";

import { buildXlsx, previewFile, readSheets } from "../../../test/spreadsheet-files";
import { readWorkbook } from "./read-workbook";
import { MAX_DATA_ROW_COUNT, MAX_FILE_BYTES } from "./spreadsheet-error";

const EXPECTED_VALUES = [
  { name: "Grüne Mutter, M3", unitCost: 0.08 },
  { name: "Magnet", unitCost: 1299.5 },
];

it.each([
  ["commas", 'name,cost\n"Grüne Mutter, M3",0.08\nMagnet,1299.5\n'],
  ["semicolons and decimal commas", "name;cost\nGrüne Mutter, M3;0,08\nMagnet;1.299,50"],
  ["tabs", "name\tcost\nGrüne Mutter, M3\t0.08\nMagnet\t1,299.50"],
  ["a byte-order mark and CRLF", "\ufeffname;cost\r\nGrüne Mutter, M3;0.08\r\nMagnet;1299.5\r\n"],
  ["CR line ends", "name;cost\rGrüne Mutter, M3;0.08\rMagnet;1299.5\r"],
  ["a sep= line", "sep=|\nname|cost\nGrüne Mutter, M3|0.08\nMagnet|1299.5"],
  ["an empty first line", "\nname;cost\nGrüne Mutter, M3;0.08\nMagnet;1299.5"],
  ["spaces around quotes", 'cost, name\n0.08, "Grüne Mutter, M3" \n1299.5, "Magnet"'],
  ["a title in capitals", "TABLE OF PARTS\nNAME;COST\nGrüne Mutter, M3;0.08\nMagnet;1299.5"],
  ["an ID column", "ID;name;cost\n1;Grüne Mutter, M3;0.08\n2;Magnet;1299.5"],
  ["empty rows", "name;cost\n;\nGrüne Mutter, M3;0.08\n  \nMagnet;1299.5\n;\n;\n"],
  ["decomposed accents", "name;cost\nGru\u0308ne\u00a0Mutter, M3;0.08\nMagnet;1299.5"],
  ["a totals row", "name;cost\nGrüne Mutter, M3;0.08\nMagnet;1299.5\nTotal:;1299.58"],
  ["a repeated header", "name;cost\nGrüne Mutter, M3;0.08\nname;cost\nMagnet;1299.5"],
  ["a row of units", "name;cost\n;€\nGrüne Mutter, M3;0.08\nMagnet;1299.5"],
  ["a line break in a comment", 'name;cost;note\nGrüne Mutter, M3;0.08;"a\r\nb"\nMagnet;1299.5;'],
])("reads a CSV file with %s", async (_, text) => {
  const { values, problems } = await previewFile(text, "hardware");

  expect(values).toEqual(EXPECTED_VALUES);
  expect(problems).toEqual([]);
});

it("keeps names that resemble numbers and dates", async () => {
  const { values } = await previewFile('name,cost\n1/2,1\n007,1\n3-4,1\n="008",1', "hardware");

  expect(values.map(({ name }) => name)).toEqual(["1/2", "007", "3-4", "008"]);
});

it("reports a decimal comma that splits a field instead of importing the whole part", async () => {
  const { values, problems } = await previewFile("name,cost\nMagnet,19,99\nNut,2", "hardware");

  expect(problems).toEqual([[2, "extraCells"]]);
  expect(values).toEqual([{ name: "Nut", unitCost: 2 }]);
});

it("reports a name that another program has garbled", async () => {
  const { problems } = await previewFile("name,cost\nGr\ufffdn,1", "hardware");

  expect(problems).toEqual([[2, "invalidCharacters"]]);
});

it("reads the stored number of a workbook cell, not its rounded display", async () => {
  const rows = [
    ["Name", "Cost"],
    [
      { t: "n", v: 7, z: "000" },
      { t: "n", v: 1.125, z: "0.0" },
    ],
  ];

  const { values } = await previewFile(buildXlsx({ Parts: rows }), "hardware");

  expect(values).toEqual([{ name: "007", unitCost: 1.125 }]);
});

it.each([
  ["a date", { t: "n", v: 45413, z: "dd\\.mm\\.yyyy" }],
  ["an error", { t: "e", v: 0x07 }],
  ["a boolean", true],
])("does not take %s in a workbook for a price", async (_, cell) => {
  const file = buildXlsx({
    Parts: [
      ["Name", "Cost"],
      ["Magnet", cell],
    ],
  });

  expect((await previewFile(file, "hardware")).problems).toEqual([[2, "notNumber"]]);
});

it("applies a unit that a number format shows", async () => {
  const rows = [
    ["Name", "Price", "Weight"],
    ["Gold", 18, { t: "n", v: 0.75, z: '0.00 "kg"' }],
  ];

  const { values } = await previewFile(buildXlsx({ Spools: rows }), "materials");

  expect(values).toMatchObject([{ pricePerKg: 24 }]);
});

it("repeats a cell that is merged over several rows", async () => {
  const rows = [
    ["Type", "Name", "Price"],
    ["PETG", "Clear", 20],
    [null, "Smoke", 21],
  ];
  const file = buildXlsx({ Spools: rows }, { "!merges": [utils.decode_range("A2:A3")] });

  const { values } = await previewFile(file, "materials");

  expect(values).toMatchObject([{ type: "PETG" }, { type: "PETG" }]);
});

it("offers neither hidden nor empty sheets", async () => {
  const workbook = utils.book_new();
  for (const name of ["Lookup", "Parts"])
    utils.book_append_sheet(workbook, utils.aoa_to_sheet([["a"]]), name);
  utils.book_append_sheet(workbook, utils.aoa_to_sheet([]), "Blank");
  workbook.Workbook = { Sheets: [{ Hidden: 1 }, {}, {}] };

  const sheets = await readSheets(new Uint8Array(write(workbook, { type: "array" })));

  expect(sheets.map(({ name }) => name)).toEqual(["Parts"]);
});

function buildEncryptedWorkbook() {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "/encryption", [0]);
  return new Uint8Array(CFB.write(container, { type: "array" }));
}

it.each([
  ["Windows-1252 text", "notUtf8", Buffer.from("name,cost\nGrün,1", "latin1")],
  ["UTF-16 text", "notUtf8", Buffer.from("\ufeffname,cost\nGrün,1", "utf16le")],
  ["an empty file", "empty", ""],
  ["a file of separators", "empty", ",,\n,,\n"],
  ["a truncated workbook", "corrupt", buildXlsx({ Parts: [["a"]] }).subarray(0, 900)],
  ["another ZIP file", "corrupt", zipSync({ "notes.txt": strToU8("notes") })],
  ["a workbook with a password", "encrypted", buildEncryptedWorkbook()],
])("refuses %s as %s", async (_, code, content) => {
  await expect(readSheets(content)).rejects.toMatchObject({ code });
});

it("names the line of a quote that would swallow the following rows", async () => {
  const text = 'name,cost,note\nNut,1,"loose\nMagnet,2,\nBolt,3,"long"';

  await expect(readSheets(text)).rejects.toMatchObject({ code: "unclosedQuote", lineNumber: 2 });
});

it("refuses a file over the size limit without reading it", async () => {
  const source = { size: MAX_FILE_BYTES + 1, read: jest.fn() };

  await expect(readWorkbook(source)).rejects.toMatchObject({ code: "tooLarge" });
  expect(source.read).not.toHaveBeenCalled();
});

it("refuses a workbook that would inflate past the limit", async () => {
  const bytes = zipSync({ "xl/worksheets/sheet1.xml": strToU8("<worksheet/>") }, { level: 0 });
  const directoryOffset = Buffer.from(bytes).indexOf("PK\x01\x02", 0, "latin1");
  new DataView(bytes.buffer).setUint32(directoryOffset + 24, 2 ** 30, true);

  await expect(readSheets(bytes)).rejects.toMatchObject({ code: "tooLarge" });
});

it("accepts the largest row count", async () => {
  const text = `name,cost\n${"Nut,1\n".repeat(MAX_DATA_ROW_COUNT)}`;

  const { items } = await previewFile(text, "hardware");

  expect(items[0].row.mergedRowNumbers).toHaveLength(MAX_DATA_ROW_COUNT - 1);
});

it.each([MAX_DATA_ROW_COUNT + 1, 4 * MAX_DATA_ROW_COUNT])("refuses %i rows", async (rowCount) => {
  const preview = previewFile(`name,cost\n${"Nut,1\n".repeat(rowCount)}`, "hardware");

  await expect(preview).rejects.toMatchObject({ code: "tooManyRows" });
});
