function containsPhrase(text: string, phrase: string): boolean {
  return ` ${text.toLowerCase()} `.includes(` ${phrase.toLowerCase()} `);
}

/** Puts `prefixes` and `suffix` around `name`, leaving out each part that the name already has. */
export function composeName(
  prefixes: readonly (string | undefined)[],
  name: string = "",
  suffix?: string,
): string {
  const isNew = (part: string | undefined): boolean =>
    part !== undefined && !containsPhrase(name, part);
  return [...prefixes.filter(isNew), name, isNew(suffix) ? suffix : ""].filter(Boolean).join(" ");
}
