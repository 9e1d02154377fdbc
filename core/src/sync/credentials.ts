import { z } from "zod";

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Catches typing mistakes only. The server decides whether it can send to an address. */
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/ }).max(MAX_EMAIL_LENGTH);

/** Addresses are case-insensitive. */
export function normalizeEmail(typedEmail: string): string {
  return typedEmail.trim().toLowerCase();
}

export function isValidEmail(typedEmail: string): boolean {
  return emailSchema.safeParse(normalizeEmail(typedEmail)).success;
}

/** Returns the digits typed so far, or the code within pasted text such as "Code: 123 456". */
export function extractSignInCode(text: string): string {
  const pastedCode = /(?:^|\D)(\d{3}[\s-]?\d{3})(?!\d)/.exec(text)?.[1];
  return (pastedCode ?? text).replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
