import { getBuildingRow, swipeRow } from '../support/buildingList';
import { test } from '../support/test';

test('onboarding', async ({ page, t, openApp, capture }) => {
  await openApp({ disclaimerAccepted: false });
  await capture('onboarding', { isFullLength: true });
  await page.getByRole('button', { name: t('onboarding.accept') }).click();
  await capture('buildings-empty');
});

test('list and search', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: 'all' });
  await capture('buildings-list');
  await capture('buildings-list-full', { isFullLength: true });
  await page.getByLabel(t('buildings.search')).fill('Kadıköy');
  await capture('buildings-no-match');
});

test('deletion', async ({ page, t, translator, openApp, updateDevice, capture }) => {
  await openApp({ buildings: ['avcilar', 'berlin'] });
  await swipeRow(page, getBuildingRow(page, 'avcilar'), translator.isRtl);
  await page.getByRole('dialog').waitFor();
  await capture('buildings-delete');
  await updateDevice({ storageWrite: 'failing' });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.delete') })
    .click();
  await capture('buildings-delete-failed');
});

test('unreadable record', async ({ page, openApp, capture }) => {
  await openApp({ buildings: ['avcilar'] });
  await page.evaluate(() => localStorage.setItem('building:corrupt', '{'));
  await page.reload();
  await getBuildingRow(page, 'avcilar').waitFor();
  await capture('buildings-unreadable');
});

for (const storageRead of ['pending', 'failing'] as const) {
  test(`list while the read is ${storageRead}`, async ({ openApp, capture }) => {
    await openApp({ storageRead });
    await capture(`buildings-read-${storageRead}`);
  });
}

test('settings that cannot be read', async ({ page, openApp, capture }) => {
  await openApp();
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'settings') throw new Error('Simulated read failure');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await page.getByRole('heading').waitFor();
  await capture('startup-failed');
});

const COMPARISONS = [
  ['avcilar', 'basaksehir'],
  ['avcilar', 'antakya', 'berlin'],
  ['antakya', 'berlin', 'lima', 'longName'],
] as const;

for (const ids of COMPARISONS) {
  test(`comparison of ${ids.length}`, async ({ page, t, openApp, capture }) => {
    await openApp({ buildings: [...ids] });
    await page.getByRole('button', { name: t('buildings.compare.start') }).click();
    for (const id of ids) await getBuildingRow(page, id, 'checkbox').click();
    if (ids.length === 4) await capture('comparison-selection');
    await page
      .getByRole('button', { name: t('buildings.compare.open', { selected: ids.length }) })
      .click();
    await capture(`comparison-${ids.length}`, { isFullLength: true });
  });
}
