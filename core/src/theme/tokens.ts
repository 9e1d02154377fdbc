/** The design tokens of the phone app and the dashboard. LOOK.md explains them. */

const DARK_COLOURS = {
  background: "#0b1326",
  card: "#171f33",
  raised: "#222a3d",
  border: "#2a3247",
  inputBorder: "#6b7288",
  text: "#dae2fd",
  mutedText: "#9ba1b4",
  primary: "#adc6ff",
  onPrimary: "#002e6a",
  success: "#34d399",
  warning: "#ffb786",
  danger: "#ffb4ab",
  backdrop: "#020611b3",
};

export type Colours = typeof DARK_COLOURS;
export type ColourScheme = "dark" | "light";

const LIGHT_COLOURS: Colours = {
  background: "#f4f6fb",
  card: "#ffffff",
  raised: "#e9edf6",
  border: "#d8deeb",
  inputBorder: "#7d869b",
  text: "#111a2e",
  mutedText: "#555e73",
  primary: "#005ac2",
  onPrimary: "#ffffff",
  success: "#066b4a",
  warning: "#8f4700",
  danger: "#b3261e",
  backdrop: "#111a2e80",
};

export const COLOURS: Record<ColourScheme, Colours> = { dark: DARK_COLOURS, light: LIGHT_COLOURS };

const DARK_CHART_COLOURS = {
  material: "#6ea8ff",
  purge: "#f472b6",
  machine: "#a99bff",
  power: "#facc15",
  buffer: "#fb923c",
  labor: "#22d3ee",
  hardware: "#d6b48c",
  shipping: "#a3e635",
  fees: "#c3c9dc",
  tax: "#6b7288",
  net: "#34d399",
};

export type ChartColours = typeof DARK_CHART_COLOURS;

/** One colour for each line of a price breakdown. */
export const CHART_COLOURS: Record<ColourScheme, ChartColours> = {
  dark: DARK_CHART_COLOURS,
  light: {
    material: "#2570e0",
    purge: "#db2777",
    machine: "#7355dd",
    power: "#c99700",
    buffer: "#ea6a12",
    labor: "#0896b5",
    hardware: "#94683a",
    shipping: "#65a30d",
    fees: "#48516a",
    tax: "#9aa3b8",
    net: "#0c9668",
  },
};

export type Tone = "neutral" | "primary" | "success" | "warning" | "danger";

export function getToneColour(colours: Colours, tone: Tone): string {
  return tone === "neutral" ? colours.mutedText : colours[tone];
}

/** Appends an alpha channel to a #rrggbb colour. `opacity` is from 0 to 1. */
export function applyOpacity(colour: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${colour}${alpha.toString(16).padStart(2, "0")}`;
}

export const RADIUS = { control: 4, card: 6 } as const;
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const ICON_SIZE = 20;
export const MIN_TOUCH_SIZE = 44;
