import { openDocument, SAMPLE_ORDER, silenceNextWarning } from "@test/document-helpers";
import { press } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

const records = { orders: [SAMPLE_ORDER] };

function createPendingPromise<T>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

async function openRenderedQuote() {
  const app = await renderApp({ records });
  await openDocument("PDF quote");
  await screen.findByTestId("pdf-viewer");
  return app;
}

it("cannot share while the PDF is being rendered", async () => {
  const { services } = await renderApp({ records });
  services.printService.renderPdf.mockReturnValue(createPendingPromise<string>().promise);

  await openDocument("PDF quote");

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

it("ignores an outdated PDF that finishes after the current one", async () => {
  const { services } = await renderApp({ records });
  const outdatedPdf = createPendingPromise<string>();
  services.printService.renderPdf
    .mockReturnValueOnce(outdatedPdf.promise)
    .mockResolvedValueOnce("file:///cache/current.pdf");
  await openDocument("PDF quote");
  await press("Language of the quote");
  await press("Español", "radio");

  await act(async () => outdatedPdf.resolve("file:///cache/outdated.pdf"));

  expect(await screen.findByLabelText("file:///cache/current.pdf")).toBeVisible();
});

it("shows a failed render and recovers on a retry", async () => {
  silenceNextWarning();
  const { services } = await renderApp({ records });
  services.printService.renderPdf.mockRejectedValueOnce(new Error("No space left on device"));
  await openDocument("PDF quote");
  await screen.findByText("Could not create the PDF");

  await press("Try again");

  expect(await screen.findByTestId("pdf-viewer")).toBeVisible();
});

it("does not offer a PDF that the viewer cannot read", async () => {
  await openRenderedQuote();

  fireEvent(screen.getByTestId("pdf-viewer"), "error");

  expect(screen.getByText("Could not create the PDF")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

it("shows a failed share and changes nothing", async () => {
  silenceNextWarning();
  const { services, readStoredRecords } = await openRenderedQuote();
  services.shareService.shareFile.mockRejectedValueOnce(new Error("No space left on device"));

  await press("Share");

  expect(await screen.findByText(/Could not share the PDF/)).toBeOnTheScreen();
  expect((await readStoredRecords()).orders).toEqual([SAMPLE_ORDER]);
});

it("shows a failed print", async () => {
  silenceNextWarning();
  const { services } = await openRenderedQuote();
  services.printService.printPdf.mockRejectedValueOnce(new Error("Printer is offline"));

  await press("Print");

  expect(await screen.findByText(/Could not print/)).toBeOnTheScreen();
});

it("opens one share sheet for a double tap", async () => {
  const { services } = await openRenderedQuote();
  const shareButton = screen.getByRole("button", { name: "Share" });

  await act(async () => {
    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
  });

  expect(services.shareService.shareFile).toHaveBeenCalledTimes(1);
});
