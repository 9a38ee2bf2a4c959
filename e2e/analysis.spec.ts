import { fillAvcilarForm, longPressAt, openLocate, openNewForm } from './support/analysisSteps';
import { pressButton } from './support/buttons';
import { expect, test } from './support/test';

test('the Avcılar building scores 59 on the real data and survives a reload', async ({
  page,
  t,
  openApp,
}) => {
  await openApp({ fix: { lat: 40.979, lon: 28.722, accuracyM: 18 } });

  await openNewForm(page, t);
  await fillAvcilarForm(page, t);
  await pressButton(page, 'Analyse');

  await expect(page.getByLabel(/^Fault proximity: 11\.8\skm\./)).toBeVisible();
  await expect(page.getByLabel(/^Seismic zone: 0\.537\sg\./)).toBeVisible();
  await page.reload();
  await expect(
    page.getByRole('button', {
      name: /^Avcılar flat, Risk score 59 out of 100: High, Engineer advised/,
    }),
  ).toBeVisible();
});

test('a long press drops a pin in airplane mode, without the permission', async ({
  page,
  translator,
  openApp,
}) => {
  await openApp({ permission: 'blocked', isOnline: false });
  await openLocate(page, translator);
  await expect(page.getByText('Location access is off')).toBeVisible();

  await longPressAt(page, 220, 300);

  await expect(page.getByText('Pin dropped')).toBeVisible();
  await pressButton(page, 'Use this location');
  await expect(page.getByRole('button', { name: /^Location, \d/ })).toBeVisible();
});

test('a long press north-east of the fix drops the pin there', async ({
  page,
  translator,
  openApp,
}) => {
  await openApp({ fix: { lat: 40.979, lon: 28.722, accuracyM: 18 } });
  await openLocate(page, translator);
  await expect(page.getByText('Accurate to 18 m')).toBeVisible();

  await longPressAt(page, 330, 220);

  await expect(page.getByText(/^40\.979[3-9]° N, 28\.72(2[3-9]|3\d)° E/)).toBeVisible();
});

test('a failed submit scrolls to the first error', async ({ page, openApp, t }) => {
  await openApp();
  await openNewForm(page, t);
  await fillAvcilarForm(page, t);
  await page.getByRole('checkbox', { name: 'Soft storey' }).click();
  await page.getByRole('checkbox', { name: 'Heavy overhangs' }).click();

  await pressButton(page, 'Analyse');

  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByRole('alert')).toHaveText(/None of these/);
});
