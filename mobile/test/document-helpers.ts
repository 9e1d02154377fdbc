import { buildSampleOrder } from "@layerworth/core/test/document-samples";
import { extractDocumentText } from "@layerworth/core/test/document-text";
import { screen } from "@testing-library/react-native";

import { openTab, press } from "./interactions";
import type { TestServices } from "./test-services";

export const SAMPLE_ORDER = buildSampleOrder();

export async function openSampleOrder() {
  await openTab("Orders");
  await press(new RegExp(SAMPLE_ORDER.title));
}

export async function openDocument(buttonName: "PDF quote" | "Job sheet") {
  await openSampleOrder();
  await press(buttonName);
}

/** Waits for the viewer, and returns the document that it shows. */
export async function readShownDocument({ printService }: TestServices) {
  const uri = (await screen.findByTestId("pdf-viewer")).props["aria-label"];
  const [html] = printService.renderPdf.mock.lastCall!;
  return { uri, html, text: extractDocumentText(html) };
}

/** For a test that expects a failure, which the app logs. */
export function silenceNextWarning() {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
}
