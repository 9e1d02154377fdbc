/** At four UTF-8 bytes each, this keeps a name below the 255 bytes that file systems allow. */
const MAX_CLIENT_CODE_POINTS = 40;

function splitWords(text: string): string[] {
  const textWithoutApostrophes = text.normalize("NFC").replace(/['’]/g, "");
  return textWithoutApostrophes.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** Returns a name such as Quote-0042-Harbour-Cafe.pdf, of letters and digits in any script. */
export function buildPdfFileName(title: string, clientName: string): string {
  const clientPart = [...splitWords(clientName).join("-")].slice(0, MAX_CLIENT_CODE_POINTS);
  return `${splitWords(`${title} ${clientPart.join("")}`).join("-")}.pdf`;
}
