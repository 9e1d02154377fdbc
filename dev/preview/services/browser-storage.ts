import type { LogoStore } from "@layerworth/core/storage/logo-store";
import type { TokenStore } from "@layerworth/core/sync/token-store";

const TOKEN_KEY = "preview:token";

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export const logoStore: LogoStore = {
  saveLogo: async (bytes) => {
    const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", new Uint8Array(bytes)));
    const hash = Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
    const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
    localStorage.setItem(`preview:logo:${hash}`, btoa(binaryText));
    return hash;
  },
  readLogo: async (hash) => {
    const base64 = localStorage.getItem(`preview:logo:${hash}`);
    return base64 === null ? null : Uint8Array.from(atob(base64), (text) => text.charCodeAt(0));
  },
};
