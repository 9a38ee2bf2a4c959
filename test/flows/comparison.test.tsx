import { screen } from '@testing-library/react-native';

import { createBuildingInput } from '../builders';
import { renderApp } from '../renderApp';

const BUILDINGS = [
  createBuildingInput({ name: 'Rock', soilClass: 'ZA' }),
  createBuildingInput({ name: 'Clay', soilClass: 'ZE', irregularities: ['SOFT_STOREY'] }),
  ...['Third', 'Fourth', 'Fifth'].map((name) => createBuildingInput({ name })),
];

async function selectBuildings(names: string[]) {
  const app = await renderApp({ buildings: BUILDINGS });
  await app.user.press(screen.getByRole('button', { name: 'Compare' }));
  for (const name of names) {
    await app.user.press(screen.getByRole('checkbox', { name: new RegExp(`^${name},`) }));
  }
  return app;
}

async function openComparison() {
  const app = await selectBuildings(['Rock', 'Clay']);
  await app.user.press(screen.getByRole('button', { name: 'Compare (2)' }));
  return app;
}

describe('comparison', () => {
  it('needs two buildings', async () => {
    await selectBuildings(['Rock']);

    expect(screen.getByRole('button', { name: 'Compare (1)' })).toBeDisabled();
  });

  it('takes no fifth building', async () => {
    await selectBuildings(['Rock', 'Clay', 'Third', 'Fourth']);

    expect(screen.getByRole('checkbox', { name: /^Fifth,/ })).toBeDisabled();
  });

  it('calls out the largest difference', async () => {
    await openComparison();

    expect(await screen.findByText('Scores highest: Clay (ZE)')).toBeOnTheScreen();
  });

  it('shows a referral with its score', async () => {
    await openComparison();

    expect(
      await screen.findByRole('button', { name: /^Clay, Risk score.*Engineer advised$/ }),
    ).toBeOnTheScreen();
  });

  it('says so when a deletion leaves one building', async () => {
    const { user } = await openComparison();

    await user.press(await screen.findByRole('button', { name: /^Clay,/ }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));
    await user.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByRole('heading', { name: 'Nothing to compare' })).toBeOnTheScreen();
  });
});
