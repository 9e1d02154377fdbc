export type SheetJs = typeof import("xlsx");

/** SheetJS is about 1 MB of code, so it is evaluated on first use and not at start-up. */
export function loadSheetJs(): Promise<SheetJs> {
  return import("xlsx");
}
