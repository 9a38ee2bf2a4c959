import type { Locator, Page } from '@playwright/test';

import { getBuildingRow } from '../support/buildingList';
import { expect, test } from '../support/test';

async function scrollToEnd(page: Page, element: Locator): Promise<void> {
  await element.hover();
  await page.mouse.wheel(0, 1000);
}

test('ad consent and banners', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp({ buildings: ['berlin'], adConsent: null });
  await getBuildingRow(page, 'berlin').click();
  const declineOption = page.getByRole('radio', { name: t('ads.consent.decline') });
  await scrollToEnd(page, declineOption);
  await capture('ads-consent');

  await updateDevice({ storageWrite: 'failing' });
  await declineOption.click();
  await scrollToEnd(page, page.getByRole('alert'));
  await capture('ads-consent-failed');

  await updateDevice({ storageWrite: 'working' });
  await declineOption.click();
  await scrollToEnd(page, page.getByText(t('ads.tips.cover.title'), { exact: true }));
  await capture('ads-house-banner');

  const placeholder = page.getByText('Ad placeholder');
  await updateDevice({ ad: 'placeholder' });
  await expect(placeholder).toBeVisible();
  await capture('ads-placeholder');

  await updateDevice({ ad: 'failing' });
  await expect(placeholder).toBeHidden();
  await capture('ads-hidden');
});
