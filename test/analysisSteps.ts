import { fireEvent, screen } from '@testing-library/react-native';

import type { Coordinates } from '../src/geo/types';
import {
  ASSUMED_SOIL_CLASS,
  type Irregularity,
  type SoilClass,
  type StructureType,
  type WarningSign,
} from '../src/risk/building';
import type { RenderedApp } from './renderApp';

/** Every step finds its elements through `t`, so it works in any language. */
type App = Pick<RenderedApp, 'user' | 't'>;

export interface FormAnswers {
  name: string;
  year: string;
  floors: string;
  soil: SoilClass | 'UNSURE';
  structureType: StructureType;
  /** An empty array ticks "None of these". */
  irregularities: Irregularity[];
  warningSigns: WarningSign[];
}

const DEFAULT_ANSWERS: FormAnswers = {
  name: 'Avcılar flat',
  year: '1994',
  floors: '6',
  soil: 'ZC',
  structureType: 'RC_FRAME',
  irregularities: [],
  warningSigns: [],
};

export async function pressButton({ user }: App, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function enterText({ user }: App, label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Starts on the Buildings tab. */
export async function openLocate(app: App): Promise<void> {
  await pressButton(app, app.t('common.newAnalysis'));
  await screen.findByRole('button', { name: app.t('locate.coordinates.title') });
}

/** Requires `FakeTileMap` as the `TileMap` service. */
export function longPressMap(coordinates: Coordinates): void {
  fireEvent(screen.getByTestId('tile-map'), 'longPress', coordinates);
}

export async function enterCoordinates(app: App, text: string): Promise<void> {
  await pressButton(app, app.t('locate.coordinates.title'));
  await enterText(app, app.t('locate.coordinates.label'), text);
  await pressButton(app, app.t('locate.coordinates.submit'));
}

export async function confirmLocation(app: App): Promise<void> {
  const name = app.t('locate.useLocation');
  await app.user.press(await screen.findByRole('button', { name, disabled: false }));
  await screen.findByLabelText(app.t('form.name.label'));
}

/** Starts on the Buildings tab, and ends once the datasets are loaded. */
export async function openNewForm(app: App): Promise<void> {
  await openLocate(app);
  await confirmLocation(app);
  await screen.findByRole('button', { name: app.t('form.analyse') });
}

/** Starts on the Buildings tab, and ends once the datasets are loaded. */
export async function openEditForm(app: App, buildingName: string): Promise<void> {
  await pressButton(app, new RegExp(`^${buildingName},`));
  await pressButton(app, app.t('common.edit'));
  await screen.findByRole('button', { name: app.t('form.saveAndAnalyse') });
}

export async function chooseSoil({ user, t }: App, soil: FormAnswers['soil']): Promise<void> {
  const name = soil === 'UNSURE' ? t('form.soil.unsure', { soilClass: ASSUMED_SOIL_CLASS }) : soil;
  await user.press(screen.getByRole('radio', { name }));
}

/** Answers every required question of an empty form. */
export async function fillForm(app: App, overrides: Partial<FormAnswers> = {}): Promise<void> {
  const { user, t } = app;
  const answers = { ...DEFAULT_ANSWERS, ...overrides };
  await enterText(app, t('form.name.label'), answers.name);
  await enterText(app, t('form.year.label'), answers.year);
  await enterText(app, t('terms.factor.FLOORS'), answers.floors);
  await chooseSoil(app, answers.soil);
  await user.press(
    screen.getByRole('radio', { name: t(`terms.structure.${answers.structureType}`) }),
  );

  const checkboxNames = [
    ...answers.irregularities.map((irregularity) => t(`terms.irregularity.${irregularity}`)),
    ...(answers.irregularities.length === 0 ? [t('form.regularity.none')] : []),
    ...answers.warningSigns.map((warningSign) => t(`terms.warningSign.${warningSign}`)),
  ];
  for (const name of checkboxNames) await user.press(screen.getByRole('checkbox', { name }));
}

/** Ends on the report. */
export async function submitForm(
  app: App,
  labelKey: 'form.analyse' | 'form.saveAndAnalyse' = 'form.analyse',
): Promise<void> {
  await pressButton(app, app.t(labelKey));
  await screen.findByRole('button', { name: app.t('common.edit') });
}

/** Goes from the Buildings tab to the report of a new building at the device's fix. */
export async function runAnalysis(app: App, overrides: Partial<FormAnswers> = {}): Promise<void> {
  await openNewForm(app);
  await fillForm(app, overrides);
  await submitForm(app);
}
