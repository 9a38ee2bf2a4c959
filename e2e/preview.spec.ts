import { DEMO_BUILDINGS } from '../dev/demoBuildings';
import { expect, test } from './support/test';

test('the controls load the demo buildings into the phone frame', async ({ page, t }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await expect(app.getByText(t('common.disclaimerTitle'))).toBeVisible();

  await page.getByRole('button', { name: 'Replace data with demo buildings' }).click();

  await expect(app.getByText(DEMO_BUILDINGS.avcilar.name)).toBeVisible();
});

test('a reload keeps the stored data and does not seed it again', async ({ page, openApp }) => {
  await openApp({ buildings: ['berlin'] });

  await page.reload();

  await expect(page.getByText(DEMO_BUILDINGS.berlin.name)).toHaveCount(1);
});
