import { Formatter } from "@layerworth/core/formatting/formatter";
import { screen } from "@testing-library/react-native";
import { fillField, openTab, press } from "@test/interactions";
import { renderApp } from "@test/render-app";

it("starts on the calculator", async () => {
  await renderApp();

  expect(screen.getByRole("heading", { name: "Calculator" })).toBeOnTheScreen();
});

it("asks for an update when a newer release stored the data", async () => {
  await renderApp({ prepare: ({ storage }) => storage.setItem("formatVersion", "99") });

  expect(screen.getByText("Update Layerworth")).toBeOnTheScreen();
});

it("offers a retry when the storage cannot be opened", async () => {
  const { services } = await renderApp({ prepare: ({ storage }) => (storage.isFull = true) });
  services.storage.isFull = false;

  await press("Try again");

  expect(await screen.findByRole("heading", { name: "Calculator" })).toBeOnTheScreen();
});

it("offers a retry when a screen fails to render, and keeps the draft", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderApp();
  await fillField("Weight", "77");
  const formatRate = jest.spyOn(Formatter.prototype, "formatRate").mockImplementation(() => {
    throw new Error("formatRate failed");
  });
  await openTab("Workshop");
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  formatRate.mockRestore();
  consoleError.mockRestore();

  await press("Try again");

  expect(await screen.findByLabelText("Weight")).toHaveDisplayValue("77");
});
