const GENERATOR_PATTERN =
  /^; ?(?:(?:Sliced|(?:G-Code )?[Gg]enerated) (?:by|with) |(?=\w+Studio \d|KISSlicer|Creality Print))(.+)/m;

const NAME_REPLACEMENTS: [RegExp, string][] = [
  [/^Cura_SteamEngine/, "Cura"],
  [/^ffslicer/, "FlashPrint"],
  [/^(KISSlicer|Creality Print(?= GCode)).*/, "$1"],
  [/^(\w+)Studio/, "$1 Studio"],
  [/\(R\) Version|[<>]/g, ""],
  [/_/g, " "],
];

const MAX_GENERATOR_LENGTH = 80;

/** Shortens "PrusaSlicer 2.7.4+win64 on 2024-05-05" to "PrusaSlicer 2.7.4". */
export function formatSlicerName(generator: string): string | null {
  const text = NAME_REPLACEMENTS.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    generator.slice(0, MAX_GENERATOR_LENGTH),
  );
  const [, name, version] = /^(.+?)[ -]+[Vv]?(\d+(?:\.\d+){1,2})/.exec(text) ?? [];
  if (version === undefined) return text.replace(/ on \d.*/, "").trim() || null;
  return `${name} ${version.split(".").map(Number).join(".")}`;
}

/** The first generator line counts: OrcaSlicer 1.5 adds a second one that names SuperSlicer. */
export function findSlicerName(text: string): string | null {
  return formatSlicerName(GENERATOR_PATTERN.exec(text)?.[1] ?? "");
}
