import type { Tone } from "@layerworth/core/theme/tokens";

export const TONE_TEXT: Record<Tone, string> = {
  neutral: "text-muted",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
};

/** A tinted surface with text and border in the tone's colour. */
export function getTintClasses(tone: Tone): string {
  return `${TONE_TEXT[tone]} border border-current/25 bg-[color-mix(in_srgb,currentColor_10%,var(--colour-card))]`;
}
