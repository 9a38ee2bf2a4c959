import { screen } from '@testing-library/react-native';

import { advanceTime, type RenderedApp } from './renderApp';

export async function openSettings({ user, t }: RenderedApp) {
  await user.press(await screen.findByRole('tab', { name: t('common.tab.Settings') }));
}

/** Opens the sheet of the row whose label starts with `rowTitle`, and picks `optionLabel`. */
export async function chooseOption({ user }: RenderedApp, rowTitle: string, optionLabel: string) {
  await user.press(await screen.findByRole('button', { name: new RegExp(`^${rowTitle}`) }));
  await user.press(await screen.findByRole('radio', { name: optionLabel }));
  await advanceTime(0);
}
