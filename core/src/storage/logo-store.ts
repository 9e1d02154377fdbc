/** Logos on this device, addressed by the SHA-256 of their bytes in lower-case hexadecimal. */
export interface LogoStore {
  /** Resolves with the hash of `bytes`. */
  saveLogo(bytes: Uint8Array): Promise<string>;
  readLogo(hash: string): Promise<Uint8Array | null>;
}
