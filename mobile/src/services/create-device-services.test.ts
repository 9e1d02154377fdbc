import { createDeviceServices } from "./create-device-services";

jest.mock("react-native-pdf", () => "Pdf");

afterEach(() => jest.restoreAllMocks());

it("removes a trailing slash from the server's address", () => {
  expect(createDeviceServices("https://sync.example.com/").apiUrl).toBe("https://sync.example.com");
});

it("sends requests to the server's address", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("offline"));
  const { apiClient } = createDeviceServices("https://sync.example.com/");

  await expect(apiClient.GET("/auth/account")).rejects.toThrow("offline");

  expect(fetch.mock.calls[0][0].url).toBe("https://sync.example.com/auth/account");
});
