import type { Page } from '@playwright/test';

import { CONTROL_SELECTOR, findTopLayer } from '../support/controls';

/** Runs in the page. */
function listSmallTargets(controls: Element[]) {
  const MIN_TARGET_SIZE = 44;
  return controls.flatMap((control) => {
    const bounds = control.getBoundingClientRect();
    const [width, height] = [Math.round(bounds.width), Math.round(bounds.height)];
    if (!control.checkVisibility() || Math.min(width, height) >= MIN_TARGET_SIZE) return [];
    return [`target is ${width}×${height}: ${control.ariaLabel ?? control.textContent}`];
  });
}

/** Runs in the page. */
function listTextViolations(layer: Element) {
  const TOLERANCE = 1.5;
  /** A longer word can be wider than the screen at double size, so it may wrap. */
  const WORD_PATTERN = /(?<![\p{L}\d])(\p{L}{2,10}|\d[\d.,:]{0,6}\d)(?![\p{L}\d])/gu;

  function listLineBounds(node: Node, start = 0, end = node.textContent!.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function listMatchBounds(node: Node, pattern: RegExp) {
    return [...node.textContent!.matchAll(pattern)].map(({ 0: text, index }) => ({
      text,
      lines: listLineBounds(node, index, index + text.length),
    }));
  }

  /** Returns whether `bounds` extends past the screen, or an ancestor that clips or is filled. */
  function isOverflowing(bounds: DOMRect, element: Element) {
    // A font's bounds are taller than its glyphs.
    const verticalTolerance = bounds.height / 5;
    let scrollsHorizontally = false;
    let scrollsVertically = false;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(ancestor);
      scrollsHorizontally ||= overflowX === 'auto' && overflowY === 'hidden';
      scrollsVertically ||= overflowY === 'auto' || overflowY === 'scroll';
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const { left, right, top, bottom } = ancestor.getBoundingClientRect();
      const horizontalExcess = Math.max(left - bounds.left, bounds.right - right);
      const verticalExcess = Math.max(top - bounds.top, bounds.bottom - bottom);
      if (!scrollsHorizontally && horizontalExcess > TOLERANCE) return true;
      if (!scrollsVertically && verticalExcess > verticalTolerance) return true;
    }
    return false;
  }

  function isOnInactiveTab(element: Element) {
    return inactiveTabs.some((tab) => tab.contains(element));
  }

  const inactiveTabs = [...layer.querySelectorAll('[aria-hidden="true"]:has(h1)')];
  const violations: string[] = [];
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!element.checkVisibility({ opacityProperty: true }) || isOnInactiveTab(element)) continue;
    const wordBounds = listMatchBounds(node, /\S+/g).flatMap(({ lines }) => lines);
    if (wordBounds.some((bounds) => isOverflowing(bounds, element))) {
      violations.push(`text overflows: ${element.textContent}`);
    }
    for (const { text, lines } of listMatchBounds(node, WORD_PATTERN)) {
      if (lines.length > 1) violations.push(`"${text}" wraps mid-word: ${element.textContent}`);
    }
  }
  return violations;
}

/** Lists the small press targets and the cut-off text of the dialog, sheet or screen on top. */
export async function listLayoutViolations(page: Page) {
  const layer = await findTopLayer(page);
  const smallTargets = await layer.locator(CONTROL_SELECTOR).evaluateAll(listSmallTargets);
  return [...new Set([...smallTargets, ...(await layer.evaluate(listTextViolations))])];
}
