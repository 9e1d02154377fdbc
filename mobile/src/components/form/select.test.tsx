import { buildPrinter } from "@layerworth/core/test/builders";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { press } from "@test/interactions";
import { renderApp } from "@test/render-app";

it("gives VoiceOver a button for each option", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderApp({ records: { printers: [buildPrinter()] } });

  await press("Printer", "combobox");
  await press("No printer");

  expect(screen.getByRole("combobox", { name: "Printer" })).toHaveAccessibilityValue({
    text: "No printer",
  });
});
