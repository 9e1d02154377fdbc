import type { ScreenDefinition } from "@/navigation/routes";

import { JobFormScreen } from "./job-form-screen";
import { QuickResultScreen } from "./quick-result-screen";

export const CALCULATOR_SCREENS: ScreenDefinition[] = [
  { name: "JobForm", component: JobFormScreen, isModal: true },
  { name: "QuickResult", component: QuickResultScreen, isModal: true },
];
