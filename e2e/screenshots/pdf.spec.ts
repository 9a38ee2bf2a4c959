import { DEMO_BUILDINGS } from '../../dev/demoBuildings';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ buildings: ['avcilar'] });
  await page.getByText(DEMO_BUILDINGS.avcilar.name, { exact: true }).click();
});

test('creating a PDF', async ({ page, t, updateDevice, capture }) => {
  await updateDevice({ pdf: 'pending' });
  await page.getByRole('button', { name: t('pdf.share') }).click();
  await expect(page.getByRole('button', { name: t('pdf.creating') })).toBeVisible();
  await capture('pdf-creating');
});

test('a failed PDF and its retry', async ({ page, t, updateDevice, capture }) => {
  await updateDevice({ pdf: 'failing' });
  await page.getByRole('button', { name: t('pdf.share') }).click();
  await expect(page.getByText(t('pdf.failed.title'))).toBeVisible();
  await capture('pdf-failed');

  await updateDevice({ pdf: 'working' });
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect((await popupPromise).getByText(t('pdf.questionsTitle'))).toBeVisible();
});
