/**
 * Runs in the page. Emulates the phone's font scale setting, which react-native-web ignores: multiplies each text's
 * font size and line height by `fontScale`, limited by its `maxFontSizeMultiplier` and `allowFontScaling` props.
 */
export function emulateFontScale(fontScale) {
  const classNameWhenScaled = new WeakMap();

  /** react-native-web drops both props before they reach the DOM, so they are read from the React fiber. */
  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // A fiber whose type is a tag name belongs to the parent DOM element.
    for (let fiber = element[fiberKey].return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleChangedElements() {
    for (const element of document.querySelectorAll('.phone [dir=auto], .phone [dir=auto] > span')) {
      if (classNameWhenScaled.get(element) === element.className) continue;
      if (classNameWhenScaled.has(element)) Object.assign(element.style, { fontSize: '', lineHeight: '' });
      classNameWhenScaled.set(element, element.className);
      const multiplier = getMultiplier(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }

  new MutationObserver(scaleChangedElements).observe(document, {
    childList: true,
    subtree: true,
    attributeFilter: ['class'],
  });
}
