import { setItemAsync } from "expo-secure-store";

import { tokenStore } from "./token-store";

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(() => tokenStore.setToken("token"));

it("returns the stored token", async () => {
  expect(await tokenStore.getToken()).toBe("token");
});

it("returns null after the token is deleted", async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it("keeps the token out of backups to another phone", () => {
  expect(jest.mocked(setItemAsync).mock.lastCall[2]).toEqual({
    keychainAccessible: "thisDeviceOnly",
  });
});
