import type { Page } from '@playwright/test';

import { DEMO_BUILDING_IDS, DEMO_BUILDINGS, type DemoBuildingId } from '../../dev/demoBuildings';
import { pressButtonContaining } from '../support/buttons';
import { expect, test } from '../support/test';

function openReport(page: Page, id: DemoBuildingId): Promise<void> {
  return page.getByText(DEMO_BUILDINGS[id].name, { exact: true }).click();
}

for (const id of DEMO_BUILDING_IDS) {
  test(`report of ${id}`, async ({ page, t, openApp, capture }) => {
    await openApp({ buildings: [id] });
    await openReport(page, id);
    await expect(page.getByRole('heading', { name: t('report.actions.first') })).toBeVisible();
    await capture(`report-${id}`, { isFullLength: true });
  });
}

test('report with every section expanded', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await openReport(page, 'avcilar');
  await capture('report-top');

  const collapsedSections = page.locator('[aria-expanded="false"]');
  await pressButtonContaining(page, t('report.contacts'));
  while ((await collapsedSections.count()) > 0) await collapsedSections.first().click();
  await capture('report-expanded', { isFullLength: true });
});

test('delete from the report', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: ['antakya'] });
  await openReport(page, 'antakya');
  await pressButtonContaining(page, t('common.delete'));
  await expect(page.getByText(t('buildings.delete.title'))).toBeVisible();
  await capture('report-delete');
});

test('re-run', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp({ buildings: ['basaksehir'] });
  await updateDevice({ date: '2028-03-01', storageWrite: 'failing' });
  await openReport(page, 'basaksehir');
  await page.getByRole('button', { name: t('history.rerun.action') }).scrollIntoViewIfNeeded();
  await capture('report-rerun');

  await pressButtonContaining(page, t('history.rerun.action'));
  await expect(page.getByText(t('history.rerun.failed'))).toBeVisible();
  await capture('report-rerun-failed');

  await updateDevice({ storageWrite: 'working' });
  await pressButtonContaining(page, t('common.retry'));
  await expect(page.getByText(t('history.rerun.done'))).toBeVisible();
  await capture('report-rerun-done');
});

test('history and an earlier assessment', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await openReport(page, 'avcilar');
  await pressButtonContaining(page, t('history.title'));
  await expect(page.getByText(t('history.change.first'))).toBeVisible();
  await capture('history');

  await pressButtonContaining(page, t('history.change.first'));
  await expect(page.getByRole('button', { name: t('history.earlier.open') })).toBeVisible();
  await capture('report-earlier');
});

test('history while loading', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await openReport(page, 'avcilar');
  await updateDevice({ storageRead: 'pending' });
  await pressButtonContaining(page, t('history.title'));
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('history-loading');
});

test('history after a failed read', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await openReport(page, 'avcilar');
  await updateDevice({ storageRead: 'failing' });
  await pressButtonContaining(page, t('history.title'));
  await expect(page.getByText(t('report.loadFailed'))).toBeVisible();
  await capture('history-failed');
});

test('an assessment that is no longer stored', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await openReport(page, 'avcilar');
  await pressButtonContaining(page, t('history.title'));
  await expect(page.getByText(t('history.change.first'))).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await pressButtonContaining(page, t('history.change.first'));
  await expect(page.getByText(t('report.missing.title'))).toBeVisible();
  await capture('report-missing');
});
