import { DEMO_BUILDINGS } from '../../dev/demoBuildings';
import { fillAvcilarForm, openNewForm } from '../support/analysisSteps';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/test';

const HELP_TOPIC_KEYS = {
  basics: 'form.basics.title',
  soil: 'terms.factor.SOIL',
  structure: 'terms.factor.STRUCTURE',
  regularity: 'terms.factor.REGULARITY',
} as const;

test('form: empty, invalid and filled', async ({ page, t, openApp, updateDevice, capture }) => {
  await openApp();
  await openNewForm(page, t);
  await expect(page.getByRole('button', { name: t('form.analyse'), exact: true })).toBeEnabled();
  await capture('form-empty');

  await page.getByRole('textbox', { name: t('form.year.label') }).fill('2099');
  await pressButton(page, t('form.analyse'));
  await capture('form-errors', { isFullLength: true });

  await fillAvcilarForm(page, t);
  await capture('form-filled', { isFullLength: true });

  await updateDevice({ storageWrite: 'failing' });
  await pressButton(page, t('form.analyse'));
  await expect(page.getByText(t('form.saveFailed'))).toBeInViewport();
  await capture('form-save-failed');

  await pressButton(page, t('common.back'));
  await capture('form-discard');
});

test('form: help sheets', async ({ page, t, openApp, capture }) => {
  await openApp();
  await openNewForm(page, t);
  for (const [name, key] of Object.entries(HELP_TOPIC_KEYS)) {
    await pressButton(page, t('form.helpLabel', { topic: t(key) }));
    await capture(`form-help-${name}`);
    await pressButton(page, t('common.close'));
  }
});

test('form: country at a border', async ({ page, t, openApp, capture }) => {
  await openApp({ fix: { lat: 37.0697, lon: 41.2139, accuracyM: 12 } });
  await openNewForm(page, t);
  await page.getByText(t('form.country.unresolved')).scrollIntoViewIfNeeded();
  await capture('form-country-unresolved');

  await page.getByRole('button', { name: t('form.country.choose') }).click();
  await capture('form-country-picker');
  await page.getByRole('searchbox').fill('Atlantis');
  await capture('form-country-no-match');
});

for (const datasets of ['pending', 'failing'] as const) {
  test(`form: datasets ${datasets}`, async ({ page, t, openApp, capture }) => {
    await openApp({ datasets });
    await openNewForm(page, t);
    const buttonName = t(datasets === 'pending' ? 'form.preparingData' : 'common.retry');
    await page.getByRole('button', { name: buttonName }).scrollIntoViewIfNeeded();
    await capture(`form-datasets-${datasets}`);
  });
}

test('form: edit and move', async ({ page, t, openApp, capture }) => {
  await openApp({ buildings: ['basaksehir'] });
  await page.getByRole('button', { name: `${DEMO_BUILDINGS.basaksehir.name},` }).click();
  await pressButton(page, t('common.edit'));
  await expect(page.getByRole('button', { name: t('form.saveAndAnalyse') })).toBeEnabled();
  await capture('form-edit');

  await page.getByRole('button', { name: `${t('form.location.label')},` }).click();
  await capture('locate-move');
});
