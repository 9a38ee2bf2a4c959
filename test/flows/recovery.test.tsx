import { screen } from '@testing-library/react-native';

import { createBuildingInput } from '../builders';
import { renderApp } from '../renderApp';

const HOME = createBuildingInput({ name: 'Home' });

async function restartWithFailedRead(method: 'getAllKeys' | 'getItem') {
  const app = await renderApp({ buildings: [HOME] });
  jest.spyOn(app.services.keyValueStorage, method).mockRejectedValueOnce(new Error('I/O error'));
  await app.restart();
  return app;
}

describe('recovery', () => {
  it('does not take a failed read for an empty list', async () => {
    await restartWithFailedRead('getAllKeys');

    expect(
      await screen.findByRole('heading', { name: 'Could not open your buildings' }),
    ).toBeOnTheScreen();
  });

  it('does not take unread settings for a fresh install', async () => {
    await restartWithFailedRead('getItem');

    expect(
      await screen.findByRole('heading', { name: 'Could not open your settings' }),
    ).toBeOnTheScreen();
  });

  it.each(['getAllKeys', 'getItem'] as const)('loads on Retry after %s failed', async (method) => {
    const { user } = await restartWithFailedRead(method);

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByRole('button', { name: /^Home,/ })).toBeOnTheScreen();
  });

  it('reports a corrupt record and lists the others', async () => {
    const { services, restart } = await renderApp({ buildings: [HOME] });
    await services.keyValueStorage.setItem('building:corrupt', '{"schemaVersion":');

    await restart();

    expect(await screen.findByText(/1 saved building could not be opened/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Home,/ })).toBeOnTheScreen();
  });

  it('leads back to the list after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { user, services } = await renderApp({ buildings: [HOME] });
    services.adSlot.show.mockImplementation(() => {
      throw new Error('Render error');
    });
    await user.press(screen.getByRole('button', { name: /^Home,/ }));

    await user.press(await screen.findByRole('button', { name: 'Back to the start' }));

    expect(await screen.findByRole('button', { name: /^Home,/ })).toBeOnTheScreen();
  });
});
