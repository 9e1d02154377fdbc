import { renderHook } from "@testing-library/react-native";
import { Dimensions, StatusBar } from "react-native";

import { useListPlacement } from "./use-list-placement";

function getPlacement(side, isSearchable) {
  return renderHook(() => useListPlacement(side, isSearchable)).result.current;
}

it.each(["top", "bottom"])("takes Android's status bar out of a list at the %s", (side) => {
  const statusBarHeight = jest.replaceProperty(StatusBar, "currentHeight", 24);

  const placement = getPlacement(side, false);
  statusBarHeight.restore();

  expect(placement.top).toBe(-24);
});

it("centres a searchable list, wherever its field is", () => {
  const { position, left, width } = getPlacement("top", true);

  expect([position, 2 * left + width]).toEqual(["absolute", Dimensions.get("window").width]);
});
