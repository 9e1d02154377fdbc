import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { TabParams } from "@/navigation/routes";

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByRole>;

/** The tab navigator finishes a switch on a timer of 32 ms. */
const TAB_SWITCH_MS = 50;

export async function pressElement(element: Element) {
  await act(async () => fireEvent.press(element));
}

export async function press(name: Name, role = "button") {
  await pressElement(await screen.findByRole(role, { name }));
}

export async function pressInDialog(name: Name) {
  await pressElement(within(await screen.findByTestId("dialog")).getByRole("button", { name }));
}

export async function openTab(name: keyof TabParams) {
  await pressElement(await screen.findByTestId(`tab-${name}`));
  await act(() => new Promise((resolve) => setTimeout(resolve, TAB_SWITCH_MS)));
}

export async function fillField(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(fieldLabel: Name, optionLabel: string) {
  await press(fieldLabel, "combobox");
  await pressElement(await screen.findByTestId(optionLabel));
}

export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeListeners = calls
    .filter(
      ([event], index) =>
        event === "change" && results[index]?.value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener as (state: AppStateStatus) => void);
  await act(async () => activeListeners.forEach((listener) => listener("active")));
}
