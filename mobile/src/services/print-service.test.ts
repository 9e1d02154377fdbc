import { printAsync, printToFileAsync } from "expo-print";

import { printService, RENDER_TIMEOUT_MS } from "./print-service";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PDF_URI = "file:///cache/Print/1.pdf";

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => jest.useRealTimers());

it("renders at A4 with margins, whatever the phone's text size", async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });

  await expect(printService.renderPdf("<p>Quote</p>")).resolves.toBe(PDF_URI);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>Quote</p>",
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 48, left: 42 },
    textZoom: 100,
  });
});

it("rejects when rendering fails", async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(createCodedError("ERR_PDF_SAVING"));

  await expect(printService.renderPdf("")).rejects.toThrow("ERR_PDF_SAVING");
});

it("rejects when rendering never finishes", async () => {
  jest.useFakeTimers();
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => undefined));

  const rendering = printService.renderPdf("");
  jest.advanceTimersByTime(RENDER_TIMEOUT_MS);

  await expect(rendering).rejects.toThrow("RENDER_TIMEOUT_MS");
});

it("prints the rendered file", async () => {
  await printService.printPdf(PDF_URI);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

it("treats a closed print dialog as no failure", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createCodedError("ERR_PRINT_INCOMPLETE"));

  await expect(printService.printPdf(PDF_URI)).resolves.toBeUndefined();
});

it("rejects when the print job fails", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createCodedError("ERR_PRINTING_JOB_FAILED"));

  await expect(printService.printPdf(PDF_URI)).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});
