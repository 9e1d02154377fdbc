import "@test/mock-sheetjs-loader";

import { buildMaterial, buildOrder } from "@layerworth/core/test/builders";
import { previewFile } from "@layerworth/core/test/spreadsheet-files";
import { screen } from "@testing-library/react-native";

import { openTab, press, pressElement, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";

const orders = [
  buildOrder({ title: "March signs", status: "done", priceOverride: 80 }),
  buildOrder({ title: "January hooks", status: "done", completedAt: "2027-01-15T12:00:00.000Z" }),
];

async function openExport(records = {}) {
  const { services } = await renderApp({ records });
  await openTab("Account");
  await press(/^Export/);
  const getSharedFile = () => {
    const { fileName, content } = services.shareService.shareFile.mock.calls[0]![0];
    return { fileName, bytes: content as Uint8Array };
  };
  return { services, getSharedFile };
}

it("shares the latest month's orders as a workbook on the free plan", async () => {
  const { getSharedFile } = await openExport({ orders });

  await press("Export orders");

  expect(screen.getByLabelText("Revenue: $80.00")).toBeOnTheScreen();
  expect(getSharedFile().fileName).toBe("layerworth-orders-2027-03.xlsx");
});

it.each([
  ["January 2027", ["January hooks"]],
  ["All time", ["March signs", "January hooks"]],
])("shares the orders of %s as CSV", async (period, expectedTitles) => {
  const { getSharedFile } = await openExport({ orders });

  await press("CSV (.csv)", "radio");
  await selectOption("Period", period);
  await press("Export orders");

  const text = new TextDecoder().decode(getSharedFile().bytes);
  expect(text.match(/March signs|January hooks/g)).toEqual(expectedTitles);
});

it("shares a catalogue that the import reads back", async () => {
  const { getSharedFile } = await openExport({ materials: [buildMaterial()] });

  await press("Export catalogue");

  const { values } = await previewFile(getSharedFile().bytes, "mixed");
  expect(values).toMatchObject([{ name: "Jet Black", pricePerKg: 20 }]);
});

it("offers a template and no order export to an empty workshop", async () => {
  await openExport();

  expect(await screen.findByRole("button", { name: "Export a blank template" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Export orders" })).toBeNull();
});

it("reports a share that fails", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  const { services } = await openExport({ orders });
  services.shareService.shareFile.mockRejectedValue(new Error("storage is full"));

  await press("Export orders");

  expect(await screen.findByText(/Could not share the file/)).toBeOnTheScreen();
});

it("starts on the month that the report shows", async () => {
  await renderApp({ records: { orders } });
  await openTab("Orders");
  await pressElement(await screen.findByTestId("metric-strip"));
  await press("Previous month");
  await press("Previous month");

  await press("Export to a spreadsheet");

  const period = await screen.findByRole("combobox", { name: "Period" });
  expect(period).toHaveAccessibilityValue({ text: "January 2027" });
});
