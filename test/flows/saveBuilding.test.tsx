import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import {
  confirmLocation,
  enterCoordinates,
  enterText,
  fillForm,
  openEditForm,
  openLocate,
  openNewForm,
  pressButton,
  runAnalysis,
  submitForm,
} from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { createFakeLocation } from '../fakes/location';
import { renderApp, type RenderedApp } from '../renderApp';

jest.mock('expo-haptics');

const SAVED_INPUT = createBuildingInput({
  name: 'Home',
  soilClass: 'ZD',
  isSoilAssumed: true,
  irregularities: ['TORSION'],
  warningSigns: ['CORROSION'],
  notes: 'Flat 4',
});

async function renderEditForm(input = SAVED_INPUT): Promise<RenderedApp> {
  const app = await renderApp({ buildings: [input] });
  await openEditForm(app, input.name);
  return app;
}

async function moveToBerlin(app: RenderedApp): Promise<void> {
  await pressButton(app, /^Location, /);
  await enterCoordinates(app, '52.52, 13.405');
  await confirmLocation(app);
}

beforeEach(() => jest.clearAllMocks());

describe('saving', () => {
  it('keeps the building across a restart', async () => {
    const app = await renderApp();
    await runAnalysis(app);

    await app.restart();

    expect(await screen.findByRole('button', { name: /^Avcılar flat,/ })).toBeOnTheScreen();
  });

  it('gives success feedback', async () => {
    await runAnalysis(await renderApp());

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(
      Haptics.NotificationFeedbackType.Success,
    );
  });

  it('makes Back from the report lead to the list', async () => {
    const app = await renderApp();
    await runAnalysis(app);

    await pressButton(app, 'Back');

    expect(screen.getByRole('button', { name: /^Avcılar flat,/ })).toBeOnTheScreen();
  });

  it('stores one building after a double tap', async () => {
    const app = await renderApp();
    await openNewForm(app);
    await fillForm(app);
    const button = screen.getByRole('button', { name: 'Analyse' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByRole('button', { name: 'Edit' });
    await app.restart();

    expect(await screen.findAllByRole('button', { name: /^Avcılar flat,/ })).toHaveLength(1);
  });

  it('shows a write failure, keeps the answers and succeeds on the next attempt', async () => {
    const app = await renderApp();
    await openNewForm(app);
    await fillForm(app);
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('EIO'));

    await pressButton(app, 'Analyse');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not save/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Avcılar flat');
    await submitForm(app);
    expect(screen.getByRole('heading', { name: 'Avcılar flat' })).toBeOnTheScreen();
  });

  it('shows a dataset failure, keeps the answers and succeeds after Retry', async () => {
    const app = await renderApp();
    const write = jest.spyOn(app.services.files, 'write').mockRejectedValue(new Error('ENOSPC'));
    await openLocate(app);
    await confirmLocation(app);
    await fillForm(app);
    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);

    write.mockRestore();
    await pressButton(app, 'Retry');
    await submitForm(app);

    expect(screen.getByRole('heading', { name: 'Avcılar flat' })).toBeOnTheScreen();
  });

  it('finds the datasets already loading, since Locate starts the load', async () => {
    const app = await renderApp({ services: { location: createFakeLocation({ fix: null }) } });
    const readCompressed = jest.spyOn(app.services.datasetAssets, 'readCompressed');

    await openLocate(app);

    expect(readCompressed).toHaveBeenCalledWith('faults');
  });
});

describe('editing', () => {
  it('opens with the saved answers', async () => {
    await renderEditForm();

    expect(screen.getByLabelText('Floors')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Flat 4');
    const checkedOptions = [
      ...screen.getAllByRole('radio', { checked: true }),
      ...screen.getAllByRole('checkbox', { checked: true }),
    ];
    expect(checkedOptions.map((option) => option.props.accessibilityLabel)).toEqual([
      'Not sure: assume ZD',
      'Concrete frame',
      'Torsion',
      'Rust, rot or flaking concrete',
    ]);
  });

  it('keeps a hand-picked country when the same location is confirmed again', async () => {
    const app = await renderEditForm({ ...SAVED_INPUT, countryCode: 'GR' });

    await pressButton(app, /^Location, /);
    await confirmLocation(app);

    expect(screen.getByRole('button', { name: 'Country, Greece' })).toBeOnTheScreen();
  });

  it('does not start the GPS in order to move a building', async () => {
    const app = await renderEditForm();

    await pressButton(app, /^Location, /);

    expect(await screen.findByText('Chosen location')).toBeOnTheScreen();
    expect(app.services.location.getActiveWatchCount()).toBe(0);
  });

  it('saves a move with the typed values and the new country', async () => {
    const app = await renderEditForm();
    await enterText(app, 'Name', 'Office');

    await moveToBerlin(app);
    await submitForm(app, 'form.saveAndAnalyse');

    expect(screen.getByRole('heading', { name: 'Office' })).toBeOnTheScreen();
    expect(screen.getByText(/^Germany · /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'History, 2 assessments' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('an untouched form asks nothing', async () => {
    const app = await renderApp();
    await openNewForm(app);

    await pressButton(app, 'Back');

    expect(await screen.findByText('Locate the building')).toBeOnTheScreen();
  });

  it('a new form with answers asks first, and "Keep editing" keeps them', async () => {
    const app = await renderApp();
    await openNewForm(app);
    await enterText(app, 'Name', 'Home');

    await pressButton(app, 'Back');
    await pressButton(app, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  it('a new form to change its location keeps the answers', async () => {
    const app = await renderApp();
    await openNewForm(app);
    await enterText(app, 'Name', 'Home');

    await moveToBerlin(app);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
    expect(screen.getByRole('button', { name: 'Country, Germany' })).toBeOnTheScreen();
  });

  it('after only a move asks first, and "Discard" leaves the building as it was', async () => {
    const app = await renderEditForm();
    await moveToBerlin(app);

    await pressButton(app, 'Back');
    await pressButton(app, 'Discard');

    expect(await screen.findByText(/^Türkiye · /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'History, 1 assessment' })).toBeOnTheScreen();
  });
});
