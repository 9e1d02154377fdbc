import "@layerworth/core/test/setup";

import { act, configure } from "@testing-library/react-native";
import { View } from "react-native";
import { toast } from "sonner-native";

configure({ asyncUtilTimeout: 15_000 });

// A dropdown opens only after it has measured its position.
beforeEach(() => {
  jest
    .spyOn(View.prototype, "measureInWindow")
    .mockImplementation((callback) => callback(0, 0, 300, 48));
});

// Ends the toasts' timers, and lets queued storage writes finish while the app is still mounted.
afterEach(() => act(async () => toast.dismiss()));
