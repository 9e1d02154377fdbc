import type { ScreenDefinition } from "@/navigation/routes";

import { BackupScreen } from "./backup-screen";
import { ExportScreen } from "./export-screen";
import { SpreadsheetImportScreen } from "./spreadsheet-import-screen";

export const DATA_SCREENS: ScreenDefinition[] = [
  { name: "SpreadsheetImport", component: SpreadsheetImportScreen },
  { name: "Export", component: ExportScreen },
  { name: "Backup", component: BackupScreen },
];
