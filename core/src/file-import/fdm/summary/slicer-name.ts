const GENERATOR_PATTERNS = [
  /^; ?((?:Bambu|QIDI)Studio \d.*)/m,
  /^;(Creality Print) GCode Generated/m,
  /^;Sliced by (.+)/m,
  /^; (KISSlicer) -/m,
  /^;GENERATOR\.NAME:(.+)/m,
  /^; ?(?:G-Code )?[Gg]enerated (?:by|with) (.+)/m,
];

const PRODUCT_NAMES: [RegExp, string][] = [
  [/^Cura_SteamEngine/, "Cura"],
  [/^ffslicer/, "FlashPrint"],
  [/^(Bambu|QIDI)Studio/, "$1 Studio"],
  [/\(R\) Version/, ""],
  [/_/g, " "],
];

const MAX_GENERATOR_LENGTH = 80;

/** Shortens "PrusaSlicer 2.7.4+win64 on 2024-05-05" to "PrusaSlicer 2.7.4". */
export function formatSlicerName(generator: string): string | null {
  const text = PRODUCT_NAMES.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    generator.slice(0, MAX_GENERATOR_LENGTH),
  );
  const [, name, version] = /^(.+?)[ -]+[Vv]?(\d+(?:\.\d+){1,2})/.exec(text) ?? [];
  if (version === undefined) return text.replace(/ on \d.*/, "").trim() || null;
  return `${name} ${version.split(".").map(Number).join(".")}`;
}

export function findSlicerName(text: string): string | null {
  for (const pattern of GENERATOR_PATTERNS) {
    const generator = pattern.exec(text)?.[1];
    if (generator !== undefined) return formatSlicerName(generator);
  }
  return null;
}
