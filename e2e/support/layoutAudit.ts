// Playwright serialises the `find…` functions and runs them in the page, so each is self-contained.
import type { Page } from '@playwright/test';

import { DEMO_BUILDINGS } from '../../dev/demoBuildings';
import { MIN_TARGET_SIZE } from '../../src/theme/layout';

/** `userTexts` may be truncated or broken, because the app does not control their length. */
function findTextDefects(userTexts: string[]): string[] {
  const TOLERANCE_PX = 1.5;

  function getRects(node: Node, match: RegExpExecArray): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isTruncated(box: Element): boolean {
    const { textOverflow, whiteSpace } = getComputedStyle(box);
    if (textOverflow !== 'ellipsis') return false;
    return whiteSpace === 'nowrap'
      ? box.scrollWidth > box.clientWidth
      : box.scrollHeight > box.clientHeight * 1.2;
  }

  function isOverflowing(box: Element, rects: DOMRect[]): boolean {
    for (let element: Element | null = box; element; element = element.parentElement) {
      const { overflowX, transform, position, display } = getComputedStyle(element);
      if (/auto|scroll/.test(overflowX)) return false;
      const { left, right } = element.getBoundingClientRect();
      const isOutside = (rect: DOMRect): boolean =>
        rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
      if (display !== 'contents' && rects.some(isOutside)) return true;
      // Swiped rows and map markers leave their containers by design.
      if (new DOMMatrix(transform).e !== 0 || (position === 'absolute' && element === box)) {
        return false;
      }
    }
    return false;
  }

  function findBrokenWord(node: Node, text: string): string | undefined {
    const words = text.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}\d]{2,}/gu);
    const getLineCount = (word: RegExpExecArray): number =>
      new Set(getRects(node, word).map((rect) => Math.round(rect.top / 8))).size;
    return [...words].find((word) => getLineCount(word) > 1)?.[0];
  }

  const defects: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent ?? '';
    // react-native-web renders each outermost Text as a div with a `dir` attribute.
    const box = node.parentElement?.closest('div[dir]');
    const isVisible = box?.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!box || !isVisible || !text.trim() || node.parentElement?.closest('svg, textarea'))
      continue;

    const isUserText = userTexts.some((userText) => text.includes(userText));
    if (isTruncated(box)) {
      if (!isUserText) defects.push(`Text is truncated: "${text}"`);
      continue;
    }
    const rects = [...text.matchAll(/\S+/g)].flatMap((match) => getRects(node, match));
    if (isOverflowing(box, rects)) defects.push(`Text overflows horizontally: "${text}"`);
    const brokenWord = isUserText ? undefined : findBrokenWord(node, text);
    if (brokenWord) defects.push(`"${brokenWord}" is broken across lines in "${text}"`);
  }
  return defects;
}

function findControlDefects(minSize: number): string[] {
  const selector = ['button', 'radio', 'checkbox', 'switch', 'tab', 'link']
    .map((role) => `[role="${role}"]`)
    .join();

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const { role, ariaLabel, textContent, offsetWidth, offsetHeight } = control;
      // Icon glyphs are private-use characters, which a screen reader cannot speak.
      const name = (ariaLabel || textContent || '').replace(/\p{Co}/gu, '').trim();
      if (!name) return [`A ${role} has no accessible name: ${control.outerHTML.slice(0, 200)}`];
      if (Math.min(offsetWidth, offsetHeight) >= minSize) return [];
      return [`The ${role} "${name}" measures only ${offsetWidth}x${offsetHeight}`];
    });
}

/** Describes each clipped, overflowing or broken text and each unnamed or undersized control. */
export async function auditLayout(page: Page): Promise<string[]> {
  const userTexts = Object.values(DEMO_BUILDINGS).map(({ name }) => name);
  const textDefects = await page.evaluate(findTextDefects, userTexts);
  const controlDefects = await page.evaluate(findControlDefects, MIN_TARGET_SIZE);
  return [...new Set([...textDefects, ...controlDefects])];
}
