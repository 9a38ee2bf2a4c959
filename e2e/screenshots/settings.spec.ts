import { test } from '../support/test';

test.beforeEach(async ({ page, t, openApp }) => {
  await openApp({ buildings: ['avcilar'] });
  await page.getByRole('tab', { name: t('common.tab.Settings') }).click();
});

test('settings', ({ capture }) => capture('settings', { isFullLength: true }));

test('language', async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture('settings-language');
});

test('appearance', async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('settings.appearance.title') }).click();
  await capture('settings-appearance');
});

test('method', async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('method.title') }).click();
  await page.getByRole('button', { name: t('terms.factor.FAULT') }).click();
  await page.getByRole('button', { name: t('terms.factor.SOIL') }).click();
  await capture('settings-method', { isFullLength: true });
});

test('about', async ({ page, t, capture }) => {
  await page.getByRole('button', { name: t('about.title') }).click();
  await capture('settings-about', { isFullLength: true });
});
