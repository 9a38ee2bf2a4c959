import { screen } from '@testing-library/react-native';

import {
  confirmLocation,
  fillForm,
  longPressMap,
  openLocate,
  pressButton,
  submitForm,
} from '../analysisSteps';
import { FakeTileMap } from '../fakes/FakeTileMap';
import { createFakeLocation } from '../fakes/location';
import { renderApp } from '../renderApp';

async function openLocateWithoutPermission() {
  const location = createFakeLocation({ permission: { status: 'denied', canAskAgain: false } });
  const app = await renderApp({ services: { location, TileMap: FakeTileMap } });
  await openLocate(app);
  return app;
}

describe('acceptance check 2: location permission denied', () => {
  it('explains why the location is needed and links to the system settings', async () => {
    const app = await openLocateWithoutPermission();

    expect(await screen.findByText(/needs the building’s location/)).toBeOnTheScreen();
    await pressButton(app, 'Open settings');

    expect(app.services.location.getOpenSettingsCount()).toBe(1);
  });

  it('continues to the report from a long-press pin', async () => {
    const app = await openLocateWithoutPermission();

    longPressMap({ lat: 38.42, lon: 27.14 });
    await confirmLocation(app);
    expect(screen.getByRole('button', { name: 'Location, 38.4200° N, 27.1400° E' })).toBeEnabled();
    await fillForm(app, { name: 'İzmir flat' });
    await submitForm(app);

    expect(screen.getByRole('heading', { name: 'İzmir flat' })).toBeOnTheScreen();
  });
});
