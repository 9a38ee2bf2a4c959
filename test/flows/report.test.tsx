import { screen } from '@testing-library/react-native';

import type { BuildingInput } from '../../src/risk/building';
import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { FAKE_AD_TEXT } from '../fakes/adSlot';
import { createFakeDatasetAssets } from '../fakes/datasetAssets';
import type { FakeServices } from '../fakes/services';
import { renderApp, type RenderedApp } from '../renderApp';
import { openReport } from '../reportSteps';

const BERLIN: Partial<BuildingInput> = {
  lat: 52.52,
  lon: 13.4,
  countryCode: 'DE',
  constructionYear: 2015,
};

async function renderReport(
  input: Partial<BuildingInput> = {},
  services: Partial<FakeServices> = { datasetAssets: createFakeDatasetAssets({ faults: [] }) },
): Promise<RenderedApp> {
  const app = await renderApp({
    services,
    buildings: [createBuildingInput({ name: 'Home', ...input })],
  });
  await openReport(app, 'Home');
  return app;
}

describe('the report of a low-scoring building with a soft storey', () => {
  const input: Partial<BuildingInput> = { ...BERLIN, irregularities: ['SOFT_STOREY'] };

  it('advises an engineer beside the low score', async () => {
    await renderReport(input);

    expect(screen.getByRole('img', { name: 'Risk score 24 out of 100: Low' })).toBeOnTheScreen();
    expect(screen.getByText(/^Do not rely on this score/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Have an engineer check it' })).toBeOnTheScreen();
  });

  it('shows the soft-storey actions first', async () => {
    await renderReport(input);

    expect(screen.getByText('Remove no ground-floor walls')).toBeOnTheScreen();
    expect(screen.getByText('Strengthen the ground floor')).toBeOnTheScreen();
  });

  it('shows the other actions on request, without repeating the first', async () => {
    const app = await renderReport(input);
    expect(screen.queryByText('Fix tall furniture to the wall')).not.toBeOnTheScreen();

    await pressButton(app, '7 more actions');

    expect(screen.getByText('Fix tall furniture to the wall')).toBeOnTheScreen();
    expect(screen.getAllByText('Get a structural assessment')).toHaveLength(1);
  });
});

describe('the report', () => {
  it('tells the user to act now for structural cracks', async () => {
    await renderReport({ warningSigns: ['STRUCTURAL_CRACKS'] });

    expect(screen.getByRole('heading', { name: /look at it now/ })).toBeOnTheScreen();
  });

  it('does not rule out hidden defects when there is no referral', async () => {
    await renderReport(BERLIN);

    expect(screen.getByRole('heading', { name: /defects are not ruled out/ })).toBeOnTheScreen();
  });

  it('speaks a factor as one item with its value, sub-score and weight', async () => {
    await renderReport(BERLIN);

    expect(
      screen.getByLabelText(/^Soil class: ZC\. Sub-score 40 out of 100, weight 16\.7%/),
    ).toBeOnTheScreen();
  });

  it('shows the answers and notes on request', async () => {
    const app = await renderReport({ notes: '<b>Ask</b> about {{name}}' });

    await pressButton(app, 'Answers given');

    expect(screen.getByText('<b>Ask</b> about {{name}}')).toBeOnTheScreen();
  });

  it('ends with the disclaimer, the fault data credit and the ad', async () => {
    await renderReport();

    expect(screen.getByText(/does not replace an assessment/)).toBeOnTheScreen();
    expect(screen.getByText(/GEM Global Active Faults.*CC BY-SA 4\.0/)).toBeOnTheScreen();
    expect(screen.getByText(FAKE_AD_TEXT)).toBeOnTheScreen();
  });

  it('opens the Map tab on the building from the mini map', async () => {
    const app = await renderReport();

    await pressButton(app, 'Open the fault map');

    expect(await screen.findByRole('button', { name: /^Home.*within 100 km/ })).toBeOnTheScreen();
  });

  it('returns to the empty list after Delete is confirmed', async () => {
    const app = await renderReport();

    await pressButton(app, 'Delete');
    await screen.findByText('Delete this building?');
    await app.user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);

    expect(await screen.findByRole('heading', { name: 'No buildings yet' })).toBeOnTheScreen();
  });

  it('stays open when Delete is cancelled', async () => {
    const app = await renderReport();

    await pressButton(app, 'Delete');
    await pressButton(app, 'Cancel');

    expect(screen.queryByText('Delete this building?')).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'What to do first' })).toBeOnTheScreen();
  });
});
