import { screen } from '@testing-library/react-native';

import { chooseSoil, openEditForm, submitForm } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { renderApp } from '../renderApp';

async function changeSoilFromZcToZe() {
  const app = await renderApp({
    buildings: [createBuildingInput({ name: 'Home', soilClass: 'ZC' })],
  });
  await openEditForm(app, 'Home');
  await chooseSoil(app, 'ZE');
  await submitForm(app, 'form.saveAndAnalyse');
  return app;
}

function getDisplayedScore(): number {
  const [summary] = screen.getAllByLabelText(/Risk score \d+ out of 100/);
  return Number(/Risk score (\d+)/.exec(summary?.props['aria-label'])?.[1]);
}

describe('acceptance check 7: edit and re-score', () => {
  it('raises the score when the soil changes from ZC to ZE', async () => {
    const { buildings } = await changeSoilFromZcToZe();

    expect(getDisplayedScore()).toBeGreaterThan(buildings[0]!.latestAssessment.score);
  });

  it('keeps both assessments of the building', async () => {
    await changeSoilFromZcToZe();

    expect(screen.getByRole('button', { name: 'History, 2 assessments' })).toBeOnTheScreen();
  });
});
