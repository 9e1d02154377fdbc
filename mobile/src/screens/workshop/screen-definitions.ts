import type { ScreenDefinition } from "@/navigation/routes";

export const WORKSHOP_SCREENS: ScreenDefinition[] = [];
