/** Runs in the page. Returns a description of each clipped text, overlap and undersized touch target on screen. */
export function findLayoutViolations() {
  const MIN_TARGET_SIZE = 48;
  const CHIP_COUNT = 8;
  const TOLERANCE = 1.5;
  /** Line boxes include leading, so stacked texts may share this much height without their glyphs touching. */
  const LEADING_TOLERANCE = 5;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

  const getLabel = (element) => `"${element.getAttribute('aria-label') ?? element.textContent}"`;
  const isIconGlyph = (element) => /^\p{Private_Use}$/u.test(element.textContent);

  function getAncestors(element) {
    const parent = element.parentElement;
    return parent.matches('.phone') ? [parent] : [parent, ...getAncestors(parent)];
  }

  function queryVisible(selector) {
    return [...document.querySelector('.phone').querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[data-testid=map]'),
    );
  }

  /** The element's bounding box, without the part that is scrolled out of view. */
  function getVisibleBox(element) {
    let { left, right, top, bottom } = element.getBoundingClientRect();
    for (const ancestor of getAncestors(element)) {
      if (getComputedStyle(ancestor).overflowY === 'visible') continue;
      top = Math.max(top, ancestor.getBoundingClientRect().top);
      bottom = Math.min(bottom, ancestor.getBoundingClientRect().bottom);
    }
    return { left, right, top, bottom };
  }

  function isClipped(text) {
    if (text.scrollWidth > text.clientWidth) return true;
    const box = text.getBoundingClientRect();
    let isInScrollView = false;
    return getAncestors(text).some((ancestor) => {
      const { overflowY } = getComputedStyle(ancestor);
      isInScrollView ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowY === 'visible' && !ancestor.matches(CONTROL_SELECTOR)) return false;
      const bounds = ancestor.getBoundingClientRect();
      const horizontalOverflow = Math.max(bounds.left - box.left, box.right - bounds.right);
      const verticalOverflow = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      return horizontalOverflow > TOLERANCE || (!isInScrollView && verticalOverflow > TOLERANCE);
    });
  }

  function hasBrokenWord(text) {
    const textNodes = [...text.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes.some((node) =>
      [...node.data.matchAll(/\p{Letter}+/gu)].some((word) => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return range.getClientRects().length > 1;
      }),
    );
  }

  function isUndersized(control) {
    const { width, height } = control.getBoundingClientRect();
    // The category chips divide the screen width equally when it is less than CHIP_COUNT full targets.
    const isChip = control.matches('[data-testid^=chip-]');
    const minWidth = isChip ? Math.min(MIN_TARGET_SIZE, innerWidth / CHIP_COUNT) : MIN_TARGET_SIZE;
    return Math.round(width) < minWidth || Math.round(height) < MIN_TARGET_SIZE;
  }

  /** A dialog or toast is meant to cover what is behind it, so only elements of one layer are compared. */
  function findOverlaps(elements, verticalTolerance) {
    const getLayer = (element) => element.closest('[role=dialog], [data-testid=toast]');
    const overlaps = [];
    for (const [index, first] of elements.entries()) {
      for (const second of elements.slice(index + 1)) {
        if (getLayer(first) !== getLayer(second) || first.contains(second)) continue;
        const [a, b] = [getVisibleBox(first), getVisibleBox(second)];
        const sharedWidth = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const sharedHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        if (sharedWidth > TOLERANCE && sharedHeight > verticalTolerance)
          overlaps.push(`${getLabel(first)} overlaps ${getLabel(second)}`);
      }
    }
    return overlaps;
  }

  const texts = queryVisible('[dir=auto]:not(input, textarea)').filter(
    (text) => text.textContent && !isIconGlyph(text),
  );
  const controls = queryVisible(CONTROL_SELECTOR).filter(
    (control) => !control.matches('[data-testid=modal-backdrop]'),
  );
  const uncoveredTexts = texts.filter((text) => !text.closest('[aria-hidden=true]'));
  const notices = queryVisible('[aria-live=polite]:not([dir=auto], :has([role=dialog]))');

  return [
    ...texts.filter(isClipped).map((text) => `${getLabel(text)} is clipped`),
    ...texts.filter(hasBrokenWord).map((text) => `${getLabel(text)} wraps inside a word`),
    ...controls.filter(isUndersized).map((control) => `${getLabel(control)} is under ${MIN_TARGET_SIZE} dp`),
    ...findOverlaps(uncoveredTexts, LEADING_TOLERANCE),
    ...findOverlaps([...notices, ...controls], TOLERANCE),
  ];
}
