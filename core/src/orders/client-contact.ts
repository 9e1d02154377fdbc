const EMAIL_PATTERN = /^([^\s@]+)@([a-z0-9-]+(?:\.[a-z0-9-]+)+)$/i;
const PHONE_PATTERN = /^\+?[\d\s()./-]+$/;
/** In "+44 (0)20 …", the 0 is dialled only from within the country. */
const TRUNK_PREFIX = /^(\+\d+\s*)\(0\)/;
const PHONE_DIGIT_COUNT = { min: 6, max: 15 };

export interface ContactLink {
  kind: "email" | "call";
  url: string;
}

/** Returns a link when `contact` is exactly one e-mail address or one phone number. */
export function createContactLink(contact: string): ContactLink | null {
  const text = contact.trim();
  const [, localPart, domain] = EMAIL_PATTERN.exec(text) ?? [];
  if (localPart !== undefined) {
    return { kind: "email", url: `mailto:${encodeURIComponent(localPart)}@${domain}` };
  }
  if (!PHONE_PATTERN.test(text)) return null;
  const digits = text.replace(TRUNK_PREFIX, "$1").replace(/\D/g, "");
  if (digits.length < PHONE_DIGIT_COUNT.min || digits.length > PHONE_DIGIT_COUNT.max) return null;
  return { kind: "call", url: `tel:${text.startsWith("+") ? "+" : ""}${digits}` };
}
