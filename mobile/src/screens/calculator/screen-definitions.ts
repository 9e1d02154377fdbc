import type { ScreenDefinition } from "@/navigation/routes";

export const CALCULATOR_SCREENS: ScreenDefinition[] = [];
