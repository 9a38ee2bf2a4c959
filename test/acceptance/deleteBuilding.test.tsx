import { screen } from '@testing-library/react-native';

import { createBuildingInput } from '../builders';
import { renderApp } from '../renderApp';

// Jest presses the row's delete button; the swipe is performed in e2e/buildings.spec.ts.
async function requestDeletion() {
  const app = await renderApp({ buildings: [createBuildingInput({ name: 'Home' })] });
  await app.user.press(await screen.findByRole('button', { name: 'Delete Home' }));
  return app;
}

describe('acceptance check 8: delete', () => {
  it('returns to the empty state after the confirmation', async () => {
    const { user } = await requestDeletion();

    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByRole('heading', { name: 'No buildings yet' })).toBeOnTheScreen();
  });

  it('keeps the building when the confirmation is cancelled', async () => {
    const { user } = await requestDeletion();

    await user.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(await screen.findByRole('button', { name: /^Home,/ })).toBeOnTheScreen();
  });
});
