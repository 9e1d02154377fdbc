import fc from "fast-check";

import { buildBackupFile } from "../../test/backup-files";
import { buildMaterial, buildOrder, generateId, OTHER_DEVICE_ID } from "../../test/builders";
import { createMemoryByteSource } from "../file-import/byte-source";
import { BACKUP_VERSION, MAX_BACKUP_BYTES } from "./backup-format";
import { readBackup } from "./read-backup";

const DEVICE_ID = generateId();
const RECORDS = { materials: [buildMaterial()], orders: [buildOrder()] };

function readBytes(bytes) {
  return readBackup(createMemoryByteSource(bytes), DEVICE_ID);
}

async function readEditedBackup(edit) {
  const text = new TextDecoder().decode(await buildBackupFile(RECORDS));
  return readBytes(new TextEncoder().encode(edit(text)));
}

it("holds records and a logo only, and no device id", async () => {
  const text = new TextDecoder().decode(await buildBackupFile(RECORDS));

  expect(Object.keys(JSON.parse(text).content)).toEqual(["createdAt", "records", "logo"]);
  expect(text).not.toContain(OTHER_DEVICE_ID);
});

it("reads a backup that an editor has indented and given a byte-order mark", async () => {
  const backup = await readEditedBackup(
    (text) => `\ufeff${JSON.stringify(JSON.parse(text), null, 2)}`,
  );

  expect(backup.records.materials).toEqual([{ ...RECORDS.materials[0], updatedBy: DEVICE_ID }]);
});

it.each([
  ["another file", "notBackup", () => "name,price\nNut,1"],
  ["an empty file", "notBackup", () => ""],
  ["a truncated backup", "corrupt", (text) => text.slice(0, -40)],
  ["a changed digit", "corrupt", (text) => text.replace('"pricePerKg":20', '"pricePerKg":90')],
  [
    "a newer version",
    "newerVersion",
    (text) => text.replace(/"version":\d+/, `"version":${BACKUP_VERSION + 1}`),
  ],
])("refuses %s as %s", async (_, code, edit) => {
  await expect(readEditedBackup(edit)).rejects.toMatchObject({ code });
});

it.each([
  ["an invalid record", [buildMaterial({ pricePerKg: -1 })]],
  ["a repeated id", [RECORDS.materials[0], RECORDS.materials[0]]],
])("refuses a backup with %s", async (_, materials) => {
  const reading = readBytes(await buildBackupFile({ materials }));

  await expect(reading).rejects.toMatchObject({ code: "corrupt" });
});

it("refuses a backup with any one bit flipped", async () => {
  const bytes = await buildBackupFile(RECORDS);
  const indexArbitrary = fc.noBias(fc.nat(bytes.length - 1));
  await fc.assert(
    fc.asyncProperty(indexArbitrary, fc.nat(7), async (index, bit) => {
      const damagedBytes = bytes.slice();
      damagedBytes[index] ^= 1 << bit;

      await expect(readBytes(damagedBytes)).rejects.toMatchObject({ name: "BackupError" });
    }),
  );
});

it("refuses a backup over the size limit", async () => {
  const source = createMemoryByteSource(await buildBackupFile(RECORDS));

  const reading = readBackup({ ...source, size: MAX_BACKUP_BYTES + 1 }, DEVICE_ID);

  await expect(reading).rejects.toMatchObject({ code: "tooLarge" });
});
