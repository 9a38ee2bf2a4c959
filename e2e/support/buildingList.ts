import type { Locator, Page } from '@playwright/test';

import { DEMO_BUILDINGS, type DemoBuildingId } from '../../dev/demoBuildings';

/** The name is matched as visible text, which the row's delete button does not have. */
export function getBuildingRow(
  page: Page,
  id: DemoBuildingId,
  role: 'button' | 'checkbox' = 'button',
): Locator {
  return page.getByRole(role).filter({ hasText: DEMO_BUILDINGS[id].name });
}

/** Drags `row` toward the start side, as a thumb would. */
export async function swipeRow(page: Page, row: Locator, isRtl: boolean): Promise<void> {
  const box = await row.boundingBox();
  if (!box) throw new Error('swipeRow requires a visible row');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + (isRtl ? 130 : -130), y, { steps: 12 });
  await page.mouse.up();
}
