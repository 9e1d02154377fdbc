import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { renderApp } from "@test/render-app";

const setSelection = jest.fn();

// React Native's mock of TextInput lacks this method.
beforeAll(() => Object.assign(TextInput.prototype, { setSelection }));

async function focusQuantity(languageTag = "en-US") {
  await renderApp({ locale: { languageTag, currencyCode: "EUR" } });
  const [input] = await screen.findAllByDisplayValue("1");
  fireEvent(input, "focus");
  return input;
}

it("selects a prefilled number when iOS moves the focus to it", async () => {
  await focusQuantity();

  expect(setSelection).toHaveBeenLastCalledWith(0, 1);
});

it("keeps Android from selecting a number again while it is typed", async () => {
  expect(await focusQuantity()).toHaveProp("selectTextOnFocus", false);
});

it("labels the key above the iOS number pad in the owner's language", async () => {
  expect(await focusQuantity("de-DE")).toHaveProp("inputAccessoryViewButtonLabel", "Weiter");
});
