import fc from "fast-check";

import { buildPdfFileName } from "./file-name";

it.each([
  ["Harbour Cafe", "Quote-0042-Harbour-Cafe.pdf"],
  ["", "Quote-0042.pdf"],
  ["../../a/b\\c: *?", "Quote-0042-a-b-c.pdf"],
  ["Baker's 100% #1", "Quote-0042-Bakers-100-1.pdf"],
  ["Cafe\u0301 Gru\u0308n", "Quote-0042-Café-Grün.pdf"],
  ["港のカフェ ☕️", "Quote-0042-港のカフェ.pdf"],
  ["हार्बर कैफ़े", "Quote-0042-हार्बर-कैफ़े.pdf".normalize("NFC")],
  ["a\u202eexe.b\nc", "Quote-0042-a-exe-b-c.pdf"],
])("names the file for client %j", (clientName, expected) => {
  expect(buildPdfFileName("Quote #0042", clientName)).toBe(expected);
});

it("stays below 255 bytes for the longest client name", () => {
  const fileName = buildPdfFileName("Ficha de produção #999999999", "𠮷".repeat(100));

  expect(new TextEncoder().encode(fileName).length).toBeLessThan(255);
});

it("has only letters, digits and hyphens for any client name", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 100 }), (clientName) => {
      const fileName = buildPdfFileName("Quote #0042", clientName);

      expect(fileName).toMatch(/^Quote-0042(-[\p{L}\p{M}\p{N}]+)*\.pdf$/u);
    }),
  );
});
