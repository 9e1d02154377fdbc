import type { TokenStore } from "../../src/sync/token-store";

export function createMemoryTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}
