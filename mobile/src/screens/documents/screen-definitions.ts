import type { ScreenDefinition } from "@/navigation/routes";

export const DOCUMENT_SCREENS: ScreenDefinition[] = [];
