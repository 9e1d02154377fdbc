/** A key ends at the first separator. Simplify3D separates with a comma. */
const KEY_VALUE_PATTERN = /^[; \t-]*([^=:,;]{1,64})([=:,])/;
/** Some slicers omit the line break after a number, so that the next key follows on its line. */
const JOINED_VALUE_PATTERN = /^[\d .,dhms]{1,512}(?=; )/;
const COMMENT_LINE_PATTERN = /^[ \t]*;.*/gm;

/** The `key = value` and `key: value` pairs of a file's comments or metadata. */
export class CommentIndex {
  private readonly assignments = new Map<string, string[]>();
  private readonly labels = new Map<string, string[]>();

  add(key: string, value: string, separator: string = "="): void {
    const valuesByKey = separator === "=" ? this.assignments : this.labels;
    const values = valuesByKey.get(key);
    if (values) values.push(value);
    else valuesByKey.set(key, [value]);
  }

  addGcodeComments(text: string): void {
    for (const line of text.match(COMMENT_LINE_PATTERN) ?? []) this.addCommentLine(line);
  }

  /** In file order. `key = value` hides `key: value`, which some slicers use for a total. */
  getAll(key: string): string[] {
    return this.assignments.get(key) ?? this.labels.get(key) ?? [];
  }

  /** Returns the first non-empty value of the first key that has one, else "". */
  get(...keys: string[]): string {
    return keys.flatMap((key) => this.getAll(key)).find((value) => value !== "") ?? "";
  }

  private addCommentLine(line: string): void {
    let remainder = line;
    while (remainder !== "") {
      const match = KEY_VALUE_PATTERN.exec(remainder);
      if (!match) return;
      const [prefix, key = "", separator] = match;
      const text = remainder.slice(prefix.length);
      const value = JOINED_VALUE_PATTERN.exec(text)?.[0] ?? text;
      this.add(key.trim(), value.trim(), separator);
      remainder = text.slice(value.length);
    }
  }
}
