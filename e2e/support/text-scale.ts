/**
 * Runs in the page. A browser has no text size setting, so this enlarges text as a phone would,
 * within the limits that each Text component sets in its props.
 */
export function scaleText(fontScale: number) {
  function findScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"))!;
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = document.querySelectorAll<HTMLElement>(
    "#root :is([dir], span, input, textarea)",
  );
  // Nested text inherits its size, so every size is read before any is changed.
  const sizes = [...elements]
    .filter((element) => !element.dataset.isScaled)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: findScale(element) };
    });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    element.dataset.isScaled = "true";
    if (scale === 1) continue;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
