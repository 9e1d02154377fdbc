import { screen } from "@testing-library/react-native";

import { openTab, press } from "@test/interactions";
import { renderApp } from "@test/render-app";

jest.mock("xlsx", () => {
  throw new Error("xlsx was evaluated before a spreadsheet was read or written");
});

it("starts and opens the import screen without evaluating SheetJS", async () => {
  await renderApp();

  await openTab("Workshop");
  await press(/^Import spreadsheet/);

  expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
});
