import { act, render, screen } from "@testing-library/react-native";
import { BackHandler, Dimensions, Keyboard } from "react-native";
import { PaperProvider } from "react-native-paper";

import { Overlay } from "./overlay";
import { Text } from "./text";

jest.mock("react-i18next", () => ({ useTranslation: () => ({ t: (key) => key }) }));

async function renderOverlay(onDismiss = jest.fn()) {
  render(
    <Overlay position="center" onDismiss={onDismiss}>
      <Text>Discard changes?</Text>
    </Overlay>,
    { wrapper: PaperProvider },
  );
  await act(async () => undefined);
}

it("limits its height by the window and not by a percentage", async () => {
  await renderOverlay();

  expect(screen.getByTestId("overlay").props.style.maxHeight).toBeLessThan(
    Dimensions.get("window").height,
  );
});

it("closes the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderOverlay();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("takes Android's back button from the screen below", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onDismiss = jest.fn();
  await renderOverlay(onDismiss);

  const isHandled = addListener.mock.lastCall[1]();

  expect([isHandled, onDismiss.mock.calls.length]).toEqual([true, 1]);
});
