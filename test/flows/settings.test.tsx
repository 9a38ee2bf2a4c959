import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '../../src/theme/colors';
import { renderApp } from '../renderApp';
import { chooseOption, openSettings } from '../settingsSteps';

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openSettings(app);
  return app;
}

describe('Settings', () => {
  it('keeps the units after a restart', async () => {
    const app = await renderSettings();
    await app.user.press(screen.getByRole('radio', { name: 'mi' }));

    await app.restart();
    await openSettings(app);

    expect(screen.getByRole('radio', { name: 'mi' })).toBeChecked();
  });

  it('applies the dark theme', async () => {
    const app = await renderSettings();

    await chooseOption(app, 'Appearance', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it('changes the ad consent', async () => {
    const app = await renderSettings({ settings: { adConsent: null } });

    await chooseOption(app, 'Ad personalisation', 'Allow personalised ads');

    expect(screen.getByRole('button', { name: 'Ad personalisation, On' })).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the previous choice', async () => {
    const { user, services } = await renderSettings();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('I/O error'));

    await user.press(screen.getByRole('radio', { name: 'mi' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
  });

  it('explains the fault thresholds in the chosen units', async () => {
    const { user } = await renderSettings({ settings: { units: 'MI' } });

    await user.press(screen.getByRole('button', { name: 'How the score works' }));
    await user.press(await screen.findByRole('button', { name: 'Fault proximity, weight 20%' }));

    expect(screen.getByText('under 3.1 mi')).toBeOnTheScreen();
  });

  it('credits the fault data with a link to its licence', async () => {
    const { user } = await renderSettings();

    await user.press(screen.getByRole('button', { name: 'About and data sources' }));

    expect(await screen.findByText(/GEM Global Active Faults/)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /CC BY-SA 4.0/ })).toBeOnTheScreen();
  });

  it('shows the dataset version', async () => {
    const { user, services } = await renderSettings();

    await user.press(screen.getByRole('button', { name: 'About and data sources' }));

    expect(await screen.findByText(`Dataset ${services.datasetAssets.version}`)).toBeOnTheScreen();
  });
});
