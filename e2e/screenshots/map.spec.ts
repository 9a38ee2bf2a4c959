import { DEMO_BUILDINGS } from '../../dev/demoBuildings';
import type { PreviewState } from '../../dev/preview/previewState';
import type { MessageKey } from '../../src/i18n/messages';
import { pressButtonContaining } from '../support/buttons';
import { expect, test as base } from '../support/test';

const test = base.extend<{ openMap: (state: PreviewState) => Promise<void> }>({
  openMap: ({ page, t, openApp }, provide) =>
    provide(async (state) => {
      await openApp(state);
      await page.getByRole('tab', { name: t('common.tab.Map') }).click();
    }),
});

const STATES: Record<string, [state: PreviewState, expectedText: MessageKey]> = {
  location: [{}, 'map.fault.nearest'],
  approximate: [
    { permission: 'approximate', fix: { lat: 35.68, lon: 139.7, accuracyM: 5000 } },
    'map.fault.nearest',
  ],
  offline: [{ buildings: ['antakya'], permission: 'denied', isOnline: false }, 'map.fault.nearest'],
  'no-tiles': [{ buildings: ['lima'], permission: 'denied', tileMap: 'off' }, 'map.legend.title'],
  timeout: [{ tileMap: 'failing' }, 'map.notice.timeout'],
  hilo: [{ buildings: ['hilo'], permission: 'denied' }, 'map.fault.nearest'],
  antimeridian: [{ fix: { lat: 51, lon: 179.95, accuracyM: 18 } }, 'map.fault.nearest'],
  'long-name': [{ buildings: ['longName'], permission: 'denied' }, 'map.fault.nearest'],
  'no-fault': [{ buildings: ['berlin'], permission: 'denied' }, 'map.status.noFaultBody'],
  'no-permission': [{ permission: 'undetermined' }, 'map.status.allowLocation'],
  blocked: [{ permission: 'blocked' }, 'map.status.openSettings'],
  'location-off': [{ isLocationEnabled: false }, 'map.status.disabledTitle'],
  locating: [{ fix: null }, 'map.status.locating'],
  loading: [{ datasets: 'pending' }, 'map.status.loading'],
  failed: [{ datasets: 'failing' }, 'map.status.failed'],
};

for (const [name, [state, expectedText]] of Object.entries(STATES)) {
  test(`map: ${name}`, async ({ page, t, openMap, capture }) => {
    await openMap(state);
    const text = t(expectedText);
    await expect(
      page.getByText(text, { exact: true }).or(page.getByLabel(text)).first(),
    ).toBeVisible();
    if (!state.datasets) await expect(page.getByTestId('map-land').last()).toBeAttached();
    await capture(`map-${name}`);
  });
}

test('map: no fix', async ({ page, t, openMap, capture }) => {
  await openMap({ fix: null });
  await expect(page.getByText(t('map.status.noFixTitle'))).toBeVisible({ timeout: 30_000 });
  await capture('map-no-fix');
});

test('map: a building and its sheets', async ({ page, t, openMap, capture }) => {
  await openMap({ buildings: 'all' });
  await pressButtonContaining(page, t('map.currentLocation'));
  await capture('map-picker');

  await page.getByRole('radio', { name: DEMO_BUILDINGS.avcilar.name }).click();
  await expect(page.getByText(t('map.fault.nearest'), { exact: true })).toBeVisible();
  await capture('map-building');

  await pressButtonContaining(page, t('map.legend.title'));
  await capture('map-legend');
  await pressButtonContaining(page, t('common.close'));

  await pressButtonContaining(page, t('map.list.title'));
  await capture('map-fault-list');
  await page
    .getByRole('dialog')
    .getByRole('button')
    .filter({ hasText: /\d|[٠-٩]/ })
    .nth(1)
    .click();
  await capture('map-fault-selected');
});

test('map: a short screen', async ({ page, t, variant, openMap, capture }) => {
  await page.setViewportSize({ width: variant.width, height: 640 });
  await openMap({ buildings: ['avcilar'], permission: 'denied', isOnline: false });
  await expect(page.getByText(t('map.fault.nearest'), { exact: true })).toBeVisible();
  await capture('map-short-screen');
});

test('map: the mini map of a report', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: ['avcilar'], isOnline: false });
  await page.getByText(DEMO_BUILDINGS.avcilar.name, { exact: true }).click();
  await page.getByRole('button', { name: t('map.openMap') }).scrollIntoViewIfNeeded();
  await expect(page.getByTestId('map-land')).toBeAttached();
  await capture('map-mini');
});
