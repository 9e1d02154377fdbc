import { createHash } from "node:crypto";

import { digest, randomUUID } from "expo-crypto";
import { File } from "expo-file-system";

import { logoStore } from "./logo-store";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: jest.fn(),
  randomUUID: jest.fn(),
}));

function calculateSha256(bytes: Uint8Array) {
  return createHash("sha256").update(bytes).digest();
}

beforeAll(() => {
  let fileCount = 0;
  jest.mocked(randomUUID).mockImplementation(() => `temporary-${(fileCount += 1)}`);
  jest
    .mocked(digest)
    .mockImplementation(
      async (_, data) => new Uint8Array(calculateSha256(data as Uint8Array)).buffer,
    );
});

it("returns the SHA-256 of the bytes in hexadecimal", async () => {
  await expect(logoStore.saveLogo(new TextEncoder().encode("abc"))).resolves.toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

it("still reads an earlier logo after another was saved", async () => {
  const hash = await logoStore.saveLogo(Uint8Array.of(1, 2, 3));
  await logoStore.saveLogo(Uint8Array.of(4));

  await expect(logoStore.readLogo(hash)).resolves.toEqual(Uint8Array.of(1, 2, 3));
});

it("saves the same logo twice", async () => {
  const hash = await logoStore.saveLogo(Uint8Array.of(5));

  await expect(logoStore.saveLogo(Uint8Array.of(5))).resolves.toBe(hash);
});

it("returns null for an unknown hash", async () => {
  await expect(logoStore.readLogo("0".repeat(64))).resolves.toBeNull();
});

it("leaves no logo behind when the write fails", async () => {
  const bytes = Uint8Array.of(6);
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });

  await expect(logoStore.saveLogo(bytes)).rejects.toThrow("No space left");

  await expect(logoStore.readLogo(calculateSha256(bytes).toString("hex"))).resolves.toBeNull();
});
