const UUID_TEMPLATE = "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx";

/** Returns a version 4 UUID. `crypto.randomUUID` is missing on a plain-HTTP workshop network. */
export function generateId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(UUID_TEMPLATE.length));
  return UUID_TEMPLATE.replace(/x/g, (_, index: number) => (bytes[index]! % 16).toString(16));
}
