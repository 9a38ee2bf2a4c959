import { screen } from '@testing-library/react-native';

import { createTranslator } from '../../src/i18n/translator';
import { createFakeLayoutDirection } from '../fakes/layoutDirection';
import { renderApp } from '../renderApp';
import { chooseOption, openSettings } from '../settingsSteps';

const arabic = createTranslator('ar', 'KM');

describe('layout direction', () => {
  it('makes English left-to-right on a right-to-left device', async () => {
    const layoutDirection = createFakeLayoutDirection(true);
    const { restart } = await renderApp({ services: { layoutDirection } });

    await restart();

    expect(layoutDirection.isRtl()).toBe(false);
  });

  it('does not reload again when the host ignores the preference', async () => {
    const layoutDirection = createFakeLayoutDirection(false);
    layoutDirection.setRtl.mockImplementation();
    const { restart } = await renderApp({
      services: { layoutDirection },
      settings: { language: 'ar' },
    });

    await restart();
    await restart();

    expect(layoutDirection.reloadApp).toHaveBeenCalledTimes(1);
  });

  it('does not reload between two left-to-right languages', async () => {
    const app = await renderApp();
    await openSettings(app);

    await chooseOption(app, 'Language', 'Türkçe');

    expect(app.services.layoutDirection.reloadApp).not.toHaveBeenCalled();
  });

  it('comes back to onboarding when Arabic was chosen there', async () => {
    const app = await renderApp({ settings: null });
    await chooseOption(app, 'Language', 'العربية');

    await app.restart();

    expect(
      await screen.findByRole('button', { name: arabic.t('onboarding.accept') }),
    ).toBeOnTheScreen();
  });

  it('opens Buildings at the launch after the reload', async () => {
    const app = await renderApp();
    await openSettings(app);
    await chooseOption(app, 'Language', 'العربية');
    await app.restart();

    await app.restart();

    expect(
      await screen.findByRole('tab', { name: arabic.t('common.tab.Buildings') }),
    ).toBeSelected();
  });
});
