import { ONBOARDING_TIMESTAMP } from "@layerworth/core/workshop/business-profile";
import { act, screen } from "@testing-library/react-native";
import { fillField, press } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { BackHandler } from "react-native";

async function openSetup() {
  const app = await renderApp({ isFirstLaunch: true });
  await press("Set up my workshop");
  return app;
}

it("keeps the defaults and the device's currency on Skip", async () => {
  const app = await renderApp({
    isFirstLaunch: true,
    locale: { languageTag: "en-GB", currencyCode: "GBP" },
  });

  await press("Skip");

  expect((await app.readStoredRecords()).profile).toMatchObject([
    { currency: "GBP", taxPct: 0, laborRate: 0, kwhPrice: 0 },
  ]);
});

it("stores the typed rates as older than any edit", async () => {
  const app = await openSetup();
  await fillField("Tax", "19");

  await press("Start pricing");

  expect((await app.readStoredRecords()).profile).toMatchObject([
    { taxPct: 19, updatedAt: ONBOARDING_TIMESTAMP },
  ]);
});

it("prices with the first printer", async () => {
  await openSetup();
  await press(/Add your first printer/);
  await fillField("Name", "Left bench");
  await press("Save");

  await press("Start pricing");

  expect(await screen.findByRole("combobox", { name: "Printer" })).toHaveTextContent("Left bench");
});

it("is not shown again after a restart", async () => {
  const app = await renderApp({ isFirstLaunch: true });
  await press("Skip");

  await app.restart();

  expect(screen.getByRole("heading", { name: "Calculator" })).toBeOnTheScreen();
});

it("returns to the welcome step on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openSetup();
  const [, handleBackPress] = addListener.mock.lastCall!;

  await act(async () => handleBackPress());

  expect(screen.getByRole("button", { name: "Set up my workshop" })).toBeOnTheScreen();
});
