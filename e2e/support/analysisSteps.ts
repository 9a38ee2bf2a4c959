import type { Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translate';
import type { Translator } from '../../src/i18n/translator';
import { pressButton } from './buttons';

const LONG_PRESS_DURATION_MS = 900;

export async function longPressAt(page: Page, x: number, y: number): Promise<void> {
  await page.mouse.click(x, y, { delay: LONG_PRESS_DURATION_MS });
}

/**
 * Starts on the Buildings tab, with a fix in Türkiye or none. Ends once the datasets are loaded,
 * which the screen shows as the name of the country or as land on the world view.
 */
export async function openLocate(page: Page, { t, getCountryName }: Translator): Promise<void> {
  await pressButton(page, t('common.newAnalysis'));
  const loadedContent = page.getByText(getCountryName('TR')).or(page.getByTestId('map-land'));
  await loadedContent.first().waitFor();
}

/** Starts on the Buildings tab. */
export async function openNewForm(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('common.newAnalysis'));
  await pressButton(page, t('locate.useLocation'));
}

/** A 1994 six-floor concrete frame on unknown soil, with a soft storey and heavy overhangs. */
export async function fillAvcilarForm(page: Page, t: Translate): Promise<void> {
  const fields = [
    [t('form.name.label'), 'Avcılar flat'],
    [t('form.year.label'), '1994'],
    [t('terms.factor.FLOORS'), '6'],
  ] as const;
  for (const [name, text] of fields) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  const options = [
    ['radio', t('form.soil.unsure', { soilClass: 'ZD' })],
    ['radio', t('terms.structure.RC_FRAME')],
    ['checkbox', t('terms.irregularity.SOFT_STOREY')],
    ['checkbox', t('terms.irregularity.HEAVY_OVERHANGS')],
  ] as const;
  for (const [role, name] of options) await page.getByRole(role, { name, exact: true }).click();
}
