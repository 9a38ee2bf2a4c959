import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { chooseOption, openSettings } from '../settingsSteps';

async function chooseArabic() {
  const app = await renderApp();
  await openSettings(app);
  await chooseOption(app, 'Language', 'العربية');
  return app;
}

describe('acceptance check 10: Arabic layout', () => {
  it('switches all text at once', async () => {
    await chooseArabic();

    expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/[A-Za-z]{3}/)).toEqual([]);
  });

  it('is right-to-left after one reload', async () => {
    const { services, restart } = await chooseArabic();

    await restart();

    expect(services.layoutDirection.isRtl()).toBe(true);
    expect(services.layoutDirection.reloadApp).toHaveBeenCalledTimes(1);
  });

  it('comes back to Settings after the reload', async () => {
    const { restart } = await chooseArabic();

    await restart();

    expect(await screen.findByRole('tab', { name: 'الإعدادات' })).toBeSelected();
  });
});
