/** Runs in the page. Lists raw keys, text that is tiny, cut short or overlaps, and targets too small for a thumb. */
function findPageFaults() {
  const TOLERANCE = 1.5;
  const MARGIN = 4;
  const faults = new Set();
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[inert]');
  const findScroller = (element) => {
    let parent = element.parentElement;
    while (parent && !/auto|scroll/.test(getComputedStyle(parent).overflow)) parent = parent.parentElement;
    return parent;
  };
  const isCovered = (element) => {
    const hidden = element.closest('[aria-hidden="true"]');
    return hidden !== null && hidden.getBoundingClientRect().height > innerHeight / 2;
  };

  function checkRawText(text) {
    if (/{{|\b[a-z]+:[a-z]+[.A-Z]|^[a-z]+(\.[a-zA-Z_]{4,})+$|\bundefined\b|\bNaN\b|Infinity/.test(text)) {
      faults.add(`raw: ${text}`);
    }
  }

  function checkClipping(element, rects, text) {
    for (let box = element; box && box !== document.documentElement; box = box.parentElement) {
      const { overflowX, overflowY, display, borderLeftWidth, borderRightWidth } = getComputedStyle(box);
      if (/auto|scroll/.test(overflowX)) return;
      if (display === 'inline' || display === 'contents') continue;
      const edge = box.getBoundingClientRect();
      if (box === document.body && rects.some((rect) => rect.right > edge.right - MARGIN)) {
        faults.add(`at the screen's edge: ${text}`);
      }
      const isFramed = overflowX !== 'visible' || (borderLeftWidth !== '0px' && borderRightWidth !== '0px');
      const sticksOut = rects.some(
        (rect) => rect.left < edge.left - TOLERANCE || rect.right > edge.right + TOLERANCE,
      );
      if (isFramed && sticksOut) faults.add(`clipped: ${text}`);
      if (box === element && overflowY === 'hidden' && box.scrollHeight > box.clientHeight + TOLERANCE)
        faults.add(`clipped: ${text}`);
    }
  }

  function checkBrokenWords(node) {
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+|[\d:.,]+\d/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      // A word of 14 letters or more cannot fit on one line at 200%, so it may break.
      if (lines.size > 1 && word.length < 14) faults.add(`broken over two lines: ${word}`);
    }
  }

  const texts = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    const text = node.data.trim();
    if (!text || !isShown(element) || isCovered(element)) continue;
    const range = new Range();
    // Word by word, since white space at the end of a line hangs outside its box.
    const words = [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()];
    });
    checkRawText(text);
    // Only a chart's ticks and a route's marks, which are SVG, may be smaller.
    if (parseFloat(getComputedStyle(element).fontSize) < 12 && !element.closest('svg'))
      faults.add(`under 12 px: ${text}`);
    checkClipping(element, words, text);
    checkBrokenWords(node);
    if (!element.closest('[role="alert"]')) texts.push({ text, words, scroller: findScroller(element) });
  }

  // A line's box is taller than its letters, so only its middle half counts.
  const overlaps = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE &&
    Math.abs(a.top + a.height / 2 - (b.top + b.height / 2)) < (a.height + b.height) / 4;
  texts.forEach((one, index) => {
    for (const other of texts.slice(index + 1)) {
      if (one.scroller === other.scroller && one.words.some((a) => other.words.some((b) => overlaps(a, b)))) {
        faults.add(`overlap: ${one.text} / ${other.text}`);
      }
    }
  });

  for (const element of root.querySelectorAll('[aria-label]')) checkRawText(element.ariaLabel);

  const roles = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem', 'slider'];
  for (const control of root.querySelectorAll(`button, input, ${roles.map((role) => `[role="${role}"]`)}`)) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && !isCovered(control) && Math.min(width, height) < 43.5) {
      faults.add(
        `small target (${Math.round(width)} × ${Math.round(height)}): ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }
  return [...faults];
}

module.exports = { findPageFaults };
