// Playwright serialises this function, so it declares everything that it uses.
const inspectDocument = () => {
  const TOLERANCE = 2;
  const MIN_SCROLL_AREA_HEIGHT = 120;

  const isDisplayed = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');

  const isScrollArea = (element) => /auto|scroll/.test(getComputedStyle(element).overflow);

  const hasVisibleEdge = (element) => {
    const { backgroundColor, overflow } = getComputedStyle(element);
    return backgroundColor !== 'rgba(0, 0, 0, 0)' || overflow === 'hidden';
  };

  const listLineBoxes = (node, start, end) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  const isEmailAddress = (word) => word.includes('@');

  const listBrokenWords = (element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/[^\s/–-]+/g)]
          .filter(([word]) => !isEmailAddress(word))
          .filter(({ 0: word, index }) => {
            const boxes = listLineBoxes(node, index, index + word.length);
            return boxes.some(({ top }) => top - boxes[0].top > TOLERANCE);
          })
          .map(([word]) => word),
      );

  // A name or a message preview is limited to one line on purpose; a tab's label must fit.
  const isTruncated = (element) =>
    element.closest('[role=tab]')
      ? element.scrollWidth > element.clientWidth
      : getComputedStyle(element).webkitLineClamp !== 'none' &&
        element.scrollHeight > element.clientHeight + TOLERANCE;

  const overflowsAncestor = (element) => {
    const box = element.getBoundingClientRect();
    let ancestor = element.parentElement;
    while (ancestor && !isScrollArea(ancestor)) {
      const { left, right, bottom } = ancestor.getBoundingClientRect();
      const excess = Math.max(left - box.left, box.right - right, box.bottom - bottom);
      if (hasVisibleEdge(ancestor) && excess > TOLERANCE) return true;
      ancestor = ancestor.parentElement;
    }
    return false;
  };

  const isClipped = (input) => input.scrollWidth > input.clientWidth + TOLERANCE;

  const isCollapsed = (element) =>
    isScrollArea(element) &&
    element.scrollHeight > element.clientHeight + TOLERANCE &&
    element.clientHeight < MIN_SCROLL_AREA_HEIGHT;

  const texts = [...document.querySelectorAll(':is(div, h1)[dir=auto]')].filter(isDisplayed);
  const inputs = [...document.querySelectorAll('input')].filter(isDisplayed);
  const views = [...document.querySelectorAll('div')].filter(isDisplayed);
  return [
    ...texts.flatMap(listBrokenWords).map((word) => `broken word: ${word}`),
    ...texts.filter(isTruncated).map(({ textContent }) => `truncated text: ${textContent}`),
    ...texts.filter(overflowsAncestor).map(({ textContent }) => `overflowing text: ${textContent}`),
    ...inputs.filter(isClipped).map(({ value }) => `clipped input: ${value}`),
    ...views.filter(isCollapsed).map(({ clientHeight }) => `scroll area height: ${clientHeight}`),
  ];
};

/** Returns a description of each text or scroll area on `page` that does not fit. */
export const findLayoutFaults = (page) => page.evaluate(inspectDocument);
