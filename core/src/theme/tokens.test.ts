import { COLOURS } from "./tokens";

function calculateLuminance(colour) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(colour.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first, second) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLOURS))("the %s colours", (_scheme, colours) => {
  it.each(["text", "mutedText", "primary", "success", "warning", "danger"])(
    "give %s a contrast of 4.5 on every surface",
    (role) => {
      const contrasts = [colours.background, colours.card, colours.raised].map((surface) =>
        calculateContrast(colours[role], surface),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it("give a primary button's label a contrast of 4.5", () => {
    expect(calculateContrast(colours.onPrimary, colours.primary)).toBeGreaterThanOrEqual(4.5);
  });
});
