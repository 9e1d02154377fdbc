import type { ScreenDefinition } from "@/navigation/routes";

export const SYNC_SCREENS: ScreenDefinition[] = [];
