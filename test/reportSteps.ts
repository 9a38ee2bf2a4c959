import { screen } from '@testing-library/react-native';

import { pressButton } from './analysisSteps';
import type { RenderedApp } from './renderApp';

/** Opens the report of `buildingName` from the Buildings list. */
export async function openReport(app: RenderedApp, buildingName: string): Promise<void> {
  await pressButton(app, new RegExp(`^${buildingName},`));
  await screen.findByRole('heading', { name: app.t('report.actions.first') });
}
