import { notificationAsync } from "expo-haptics";

import { playHaptic } from "./haptics";

it.each(["success", "warning"])("plays the system's %s feedback", (kind) => {
  playHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});

it("handles the rejection of a device without a vibration motor", () => {
  const rejection = Promise.reject(new Error("no vibrator"));
  const handleRejection = jest.spyOn(rejection, "catch");
  jest.mocked(notificationAsync).mockReturnValueOnce(rejection);

  playHaptic("success");

  expect(handleRejection).toHaveBeenCalled();
});
