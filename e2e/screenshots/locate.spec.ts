import type { PreviewState } from '../../dev/preview/previewState';
import { longPressAt, openLocate } from '../support/analysisSteps';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/test';

const AVCILAR = { lat: 40.979, lon: 28.722 };
const FIX_TIMEOUT_MS = 20_000;

const IMMEDIATE_STATES: Record<string, PreviewState> = {
  accurate: {},
  offline: { isOnline: false },
  asking: { permission: 'undetermined', promptResult: 'undetermined' },
  denied: { permission: 'denied' },
  blocked: { permission: 'blocked' },
  'switched-off': { isLocationEnabled: false },
  approximate: { permission: 'approximate', fix: { ...AVCILAR, accuracyM: 2000 } },
  searching: { fix: null },
  improving: { fix: { ...AVCILAR, accuracyM: 140 } },
};

const TIMED_OUT_STATES = [
  ['low-accuracy', { ...AVCILAR, accuracyM: 140 }, 'locate.lowAccuracy.title'],
  ['unknown-accuracy', { ...AVCILAR, accuracyM: null }, 'locate.lowAccuracy.title'],
  ['no-fix', null, 'locate.status.noFix.title'],
] as const;

for (const [name, state] of Object.entries(IMMEDIATE_STATES)) {
  test(`locate: ${name}`, async ({ page, translator, openApp, capture }) => {
    await openApp(state);
    await openLocate(page, translator);
    await capture(`locate-${name}`);
  });
}

for (const [name, fix, titleKey] of TIMED_OUT_STATES) {
  test(`locate: ${name}`, async ({ page, t, translator, openApp, capture }) => {
    await page.clock.install();
    await openApp({ fix });
    await openLocate(page, translator);
    await expect(async () => {
      await page.clock.fastForward(FIX_TIMEOUT_MS);
      expect(await page.getByText(t(titleKey), { exact: true }).isVisible()).toBe(true);
    }).toPass();
    await capture(`locate-${name}`);
  });
}

test('locate: pin and coordinates', async ({ page, t, translator, openApp, capture }) => {
  await openApp();
  await openLocate(page, translator);
  await longPressAt(page, 250, 280);
  await expect(page.getByText(t('locate.status.pin.title'))).toBeVisible();
  await capture('locate-pin');

  await pressButton(page, t('locate.coordinates.title'));
  await capture('locate-coordinates');
  await page.getByRole('textbox', { name: t('locate.coordinates.label') }).fill('40,28,7');
  await pressButton(page, t('locate.coordinates.submit'));
  await capture('locate-coordinates-error');
});
