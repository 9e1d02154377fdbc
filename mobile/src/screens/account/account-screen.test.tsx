import { screen } from "@testing-library/react-native";
import { fillField, openTab, selectOption } from "@test/interactions";
import { renderApp } from "@test/render-app";

it("follows the device's language and number format", async () => {
  await renderApp({ locale: { languageTag: "pt-BR", currencyCode: "BRL" } });

  await fillField("Peso", "100000");
  await fillField("Preço por kg", "12,5");

  expect(screen.getByTestId("summary-price")).toHaveTextContent(/1\.250,00/);
});

it("switches to the chosen language at once", async () => {
  await renderApp();
  await openTab("Account");

  await selectOption("Language", "Deutsch");

  expect(screen.getByRole("heading", { name: "Konto" })).toBeOnTheScreen();
});

it("keeps the chosen language after a restart", async () => {
  const app = await renderApp();
  await openTab("Account");
  await selectOption("Language", "Español");

  await app.restart();

  expect(screen.getByRole("heading", { name: "Calculadora" })).toBeOnTheScreen();
});
