import type { WorkScheduler } from "../../work-scheduler";

/** A key ends at the first separator. Simplify3D separates with a comma. */
const KEY_VALUE_PATTERN = /^[; \t-]{0,32}([^=:,;]{1,64})([=:,])/;
/** Some slicers omit the line break after a number, so that the next key follows on its line. */
const JOINED_VALUE_PATTERN = /^[\d .,dhms]{1,512}(?=; )/;
const MAX_KEYS_PER_LINE = 8;
const BLOCK_LENGTH = 16 * 1024;

const LINE_PATTERNS = { gcode: /^[ \t]*;.*/gm, ini: /.+/g };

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

  /** Adds the pairs in the comments of G-code, or in every line of INI text. */
  async addText(text: string, syntax: "gcode" | "ini", scheduler: WorkScheduler): Promise<void> {
    for (let start = 0; start < text.length;) {
      const end = text.indexOf("\n", start + BLOCK_LENGTH) + 1 || text.length;
      for (const line of text.slice(start, end).match(LINE_PATTERNS[syntax]) ?? []) {
        this.addLine(line);
      }
      start = end;
      await scheduler.yieldIfDue(0);
    }
  }

  /** In file order. `key = value` hides `key: value`, which some slicers use for a total. */
  getAll(key: string): string[] {
    return this.assignments.get(key) ?? this.labels.get(key) ?? [];
  }

  /** Returns the first non-empty value of the first key that has one, else "". */
  get(...keys: string[]): string {
    return keys.flatMap((key) => this.getAll(key)).find((value) => value !== "") ?? "";
  }

  private addLine(line: string): void {
    let remainder = line;
    for (let keyCount = 0; keyCount < MAX_KEYS_PER_LINE; keyCount += 1) {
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
