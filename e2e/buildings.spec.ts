import { createTranslator } from '../src/i18n/translator';
import { getBuildingRow, swipeRow } from './support/buildingList';
import { expect, test } from './support/test';

for (const language of ['en', 'ar'] as const) {
  test(`a swipe and a confirmation delete the only building in ${language}`, async ({
    page,
    openApp,
  }) => {
    const { t, isRtl } = createTranslator(language, 'KM');
    await openApp({ language, buildings: ['berlin'] });

    await swipeRow(page, getBuildingRow(page, 'berlin'), isRtl);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.delete') })
      .click();

    await expect(page.getByRole('heading', { name: t('buildings.empty.title') })).toBeVisible();
  });
}

test('sorting by risk moves the urgent building to the top', async ({ page, t, openApp }) => {
  await openApp({ buildings: ['berlin', 'antakya', 'basaksehir'] });

  await page.getByRole('radio', { name: t('buildings.sort.RISK') }).click();

  const getRowTop = async (id: 'antakya' | 'berlin' | 'basaksehir') =>
    (await getBuildingRow(page, id).boundingBox())!.y;
  await expect
    .poll(
      async () =>
        (await getRowTop('antakya')) <
        Math.min(await getRowTop('berlin'), await getRowTop('basaksehir')),
    )
    .toBe(true);
});

test('choosing Arabic mirrors the layout and returns to Settings', async ({ page, t, openApp }) => {
  const arabic = createTranslator('ar', 'KM');
  await openApp();
  await page.getByRole('tab', { name: t('common.tab.Settings') }).click();
  await page.getByRole('button', { name: t('settings.language') }).click();

  const reload = page.waitForEvent('load');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await reload;

  const settingsTab = page.getByRole('tab', {
    name: arabic.t('common.tab.Settings'),
    selected: true,
  });
  expect((await settingsTab.boundingBox())!.x).toBeLessThan(page.viewportSize()!.width / 4);
});
