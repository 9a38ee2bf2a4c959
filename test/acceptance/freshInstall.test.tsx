import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';

describe('acceptance check 1: fresh install', () => {
  it('shows the disclaimer before anything else', async () => {
    await renderApp({ settings: null });

    expect(await screen.findByText(/does not replace an assessment/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('shows the empty list with New analysis after Accept', async () => {
    const { user } = await renderApp({ settings: null });

    await user.press(await screen.findByRole('button', { name: 'Accept' }));

    expect(await screen.findByRole('heading', { name: 'No buildings yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New analysis' })).toBeOnTheScreen();
  });

  it('does not ask again after a restart', async () => {
    const { user, restart } = await renderApp({ settings: null });
    await user.press(await screen.findByRole('button', { name: 'Accept' }));

    await restart();

    expect(await screen.findByRole('heading', { name: 'No buildings yet' })).toBeOnTheScreen();
  });
});
