import type { ScreenDefinition } from "@/navigation/routes";

import { FileImportScreen } from "./file-import-screen";
import { JobFormScreen } from "./job-form-screen";
import { QuickResultScreen } from "./quick-result-screen";

export const CALCULATOR_SCREENS: ScreenDefinition[] = [
  { name: "FileImport", component: FileImportScreen, isModal: true },
  { name: "JobForm", component: JobFormScreen, isModal: true },
  { name: "QuickResult", component: QuickResultScreen, isModal: true },
];
