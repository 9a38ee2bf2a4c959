import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses the first visible button whose name includes `text`. */
export async function pressButtonContaining(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: text }).filter({ visible: true }).first().click();
}
