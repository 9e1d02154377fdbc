import { buildNumberedJobs, buildSampleOrder } from "@layerworth/core/test/document-samples";
import { openDocument, readShownDocument, SAMPLE_ORDER } from "@test/document-helpers";
import { press } from "@test/interactions";
import { renderApp } from "@test/render-app";

async function openJobSheet(order = SAMPLE_ORDER) {
  const { services } = await renderApp({ records: { orders: [order] } });
  await openDocument("Job sheet");
  return { services, sheet: await readShownDocument(services) };
}

it("acceptance 7: lists printer, filament, grams, hours and deadline", async () => {
  const { sheet } = await openJobSheet();

  expect(sheet.text).toContain("Printer Bambu Lab P1S");
  expect(sheet.text).toContain("Matte Navy PLA 455 g Ivory PLA 60 g");
  expect(sheet.text).toContain("Weight 515 g");
  expect(sheet.text).toContain("Print time 7 h 30 min");
  expect(sheet.text).toContain("Deadline Mar 22, 2027");
});

it("prints the PDF that it shows", async () => {
  const { services, sheet } = await openJobSheet();

  await press("Print");

  expect(services.printService.printPdf).toHaveBeenCalledWith(sheet.uri);
});

it("shares the PDF under the order's number and client", async () => {
  const { services, sheet } = await openJobSheet();

  await press("Share");

  expect(services.shareService.shareFile).toHaveBeenCalledWith({
    fileName: "Job-sheet-0042-Harbour-Cafe.pdf",
    mimeType: "application/pdf",
    content: { uri: sheet.uri },
  });
});

it("is complete and has no watermark for a locked order on the free tier", async () => {
  const { sheet } = await openJobSheet(buildSampleOrder({ jobs: buildNumberedJobs(5) }));

  expect(sheet.text).toContain("Bracket type 5.");
  expect(sheet.text).not.toContain("Layerworth");
});
