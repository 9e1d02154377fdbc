/** Lists every key of a translation tree with its placeholders, such as "a.b {{count}}". */
export function listTranslationSignatures(tree: object, prefix = ""): string[] {
  return Object.entries(tree)
    .flatMap(([key, value]) => {
      if (typeof value !== "string") return listTranslationSignatures(value, `${prefix}${key}.`);
      const placeholders = [...new Set(value.match(/{{\w+}}/g))].sort();
      return [[`${prefix}${key}`, ...placeholders].join(" ")];
    })
    .sort();
}
