import type { Page } from '@playwright/test';

/** Longer than the app's transitions, which run in JavaScript and which Playwright cannot skip. */
const TRANSITION_TIMEOUT_MS = 600;

/** Returns how far the visible scroll view with the most hidden content can scroll. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

export async function captureScreen(
  page: Page,
  path: string,
  isFullLength: boolean,
): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('captureScreen requires a page with a fixed viewport');

  // A phone has no hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  if (isFullLength) {
    const height = viewport.height + (await measureOverflowHeight(page));
    await page.setViewportSize({ width: viewport.width, height });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  }
  await page.screenshot({ path });
  await page.setViewportSize(viewport);
}
