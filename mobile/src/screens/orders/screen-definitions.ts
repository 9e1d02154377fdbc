import type { ScreenDefinition } from "@/navigation/routes";

export const ORDER_SCREENS: ScreenDefinition[] = [];
