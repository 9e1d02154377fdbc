import { NOW } from "@layerworth/core/test/builders";
import { buildMultiPlate3mf } from "@layerworth/core/test/fixtures/fdm-3mf";
import {
  buildFirmwareFlushGcode,
  buildMulticolourGcode,
} from "@layerworth/core/test/fixtures/fdm-gcode";
import { buildCubeStl } from "@layerworth/core/test/fixtures/mesh-stl";
import { buildEncryptedCtb } from "@layerworth/core/test/fixtures/resin-binaries";

import { createDemoRecords } from "../../dev/demo-data";
import { defineScene } from "../support/phone-screenshots";

const FILES = {
  multicolour: ["gym-keychains.gcode", buildMulticolourGcode()],
  plates: ["enclosure.gcode.3mf", buildMultiPlate3mf()],
  firmware: ["coasters.gcode", buildFirmwareFlushGcode()],
  mesh: ["miniature.stl", buildCubeStl(32)],
  encrypted: ["bust.ctb", buildEncryptedCtb()],
} as const;

defineScene("file import", async ({ phone, t, capture }) => {
  await phone.launch({ records: createDemoRecords(NOW) });
  for (const [name, [fileName, content]] of Object.entries(FILES)) {
    await phone.pickFile(t("calculator.import.title"), fileName, content);
    await capture(`import-${name}`, { isFullLength: true });
    await phone.press(t("common.close"));
  }
});

defineScene("file import of several runs", async ({ phone, t, capture }) => {
  await phone.launch({ records: createDemoRecords(NOW) });
  await phone.pickFile(t("calculator.import.title"), ...FILES.multicolour);
  await phone.fill(t("calculator.quantity"), "40");
  await phone.fill(t("fileImport.piecesPerPlate"), "12");
  await capture("import-runs", { isFullLength: true });
});

defineScene("file import without a price", async ({ phone, t, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await phone.pickFile(t("calculator.import.title"), ...FILES.mesh);
  await capture("import-price-needed", { isFullLength: true });
  await phone.press(t("fileImport.confirm"));
  await phone.press(t("calculator.saveAsOrder"));
  await capture("calculator-missing-price");
});

defineScene("file import on a fresh install", async ({ phone, t, capture }) => {
  await phone.launch({ billingScenario: "free" });
  await phone.pickFile(t("calculator.import.title"), ...FILES.multicolour);
  await capture("import-free", { isFullLength: true });
  await phone.press(t("fileImport.confirm"));
  await capture("calculator-imported");
});
