/** Runs in the page. Applies a phone's text size setting, which react-native-web does not have. */
export function applyFontScale(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const measurements = [...document.querySelectorAll('[dir=auto], [dir=auto] *')].map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const scale = fontFamily.includes('MaterialSymbols')
      ? 1
      : Math.min(fontScale, getMaxScale(element));
    return { element, scale, fontSize, lineHeight };
  });
  for (const { element, scale, fontSize, lineHeight } of measurements) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
