import type { ScreenDefinition } from "@/navigation/routes";

export const DATA_SCREENS: ScreenDefinition[] = [];
