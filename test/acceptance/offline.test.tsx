import { screen } from '@testing-library/react-native';

import { pressButton, runAnalysis } from '../analysisSteps';
import { FakeTileMap } from '../fakes/FakeTileMap';
import { createFakeNetwork } from '../fakes/network';
import { renderApp, type RenderedApp } from '../renderApp';

describe('acceptance check 11: offline use', () => {
  let app: RenderedApp;

  // With a Maps key and ad consent, only the missing connection can hide the tiles and the ad.
  beforeEach(async () => {
    app = await renderApp({
      services: { network: createFakeNetwork(false), TileMap: FakeTileMap },
      settings: { adConsent: true },
    });
    await runAnalysis(app);
  });

  it('produces the report', () => {
    expect(screen.getByLabelText(/^Risk score \d+ out of 100/)).toBeOnTheScreen();
  });

  it('shows the offline notice on the map', async () => {
    await pressButton(app, /^Open the fault map/);

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
    expect(screen.getByText('Offline: simplified map')).toBeOnTheScreen();
  });

  it('requests no ad', () => {
    expect(app.services.adSlot.show).not.toHaveBeenCalled();
  });
});
