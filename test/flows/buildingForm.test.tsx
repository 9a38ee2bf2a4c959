import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import * as drawingViewModule from '../../src/components/DrawingView';
import { IRREGULARITIES, SOIL_CLASSES, STRUCTURE_TYPES } from '../../src/risk/building';
import {
  chooseSoil,
  enterText,
  fillForm,
  openNewForm,
  pressButton,
  submitForm,
} from '../analysisSteps';
import { createFakeLocation } from '../fakes/location';
import { renderApp, type RenderedApp } from '../renderApp';

const NUSAYBIN = { lat: 37.0697, lon: 41.2139 };
const ULAANBAATAR = { lat: 47.92, lon: 106.92 };

async function renderForm(point = { lat: 40.979, lon: 28.722 }): Promise<RenderedApp> {
  const location = createFakeLocation({ fix: { ...point, accuracyM: 10 } });
  const app = await renderApp({ services: { location } });
  await openNewForm(app);
  return app;
}

function getCountryOptionNames(): string[] {
  return screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel);
}

beforeEach(() => jest.clearAllMocks());

describe('an empty form', () => {
  it('has no preselected answer', async () => {
    await renderForm();

    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
    expect(screen.getByLabelText('Floors')).toHaveDisplayValue('');
  });

  it('shows an error for each required question on submit', async () => {
    const app = await renderForm();

    await pressButton(app, 'Analyse');

    expect(await screen.findAllByRole('alert')).toHaveLength(6);
  });

  it('scrolls to the topmost error and announces it', async () => {
    const app = await renderForm();
    await enterText(app, 'Name', 'Home');
    await enterText(app, 'Construction year', '1994');
    await enterText(app, 'Floors', '6');
    const measureLayout = jest.mocked(View.prototype.measureLayout);
    measureLayout.mockImplementationOnce((_parent, onSuccess) => onSuccess(0, 420, 358, 200));

    await pressButton(app, 'Analyse');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 420, animated: true });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Choose a soil class, or “Not sure”.',
    );
  });
});

describe('typing', () => {
  it('renders no drawing again', async () => {
    const drawingView = jest.spyOn(drawingViewModule, 'DrawingView');
    const { user } = await renderForm();
    expect(drawingView.mock.calls.length).toBeGreaterThanOrEqual(17);
    drawingView.mockClear();

    await user.type(screen.getByLabelText('Name'), 'Home');
    await user.type(screen.getByLabelText('Construction year'), '1994');
    await user.type(screen.getByLabelText('Floors'), '12');

    expect(drawingView).not.toHaveBeenCalled();
    drawingView.mockRestore();
  });

  it.each([
    ['1994', /an early seismic code, from 1975/],
    ['2012', /a modern seismic code, from 2007/],
    ['1999', /The rules had just changed/],
    ['١٩٠٠', /no effective seismic code/],
  ])('the year %s shows its code era', async (year, expectedText) => {
    const { user } = await renderForm();

    await user.type(screen.getByLabelText('Construction year'), year, { skipBlur: true });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('a year says so when the country has no code timeline', async () => {
    const app = await renderForm(ULAANBAATAR);

    await enterText(app, 'Construction year', '1994');

    expect(screen.getByText(/no seismic code timeline/)).toBeOnTheScreen();
  });

  it('part of a year shows no error yet', async () => {
    const { user } = await renderForm();

    await user.type(screen.getByLabelText('Construction year'), '199', { skipBlur: true });

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the options', () => {
  it('step the floors, down to one', async () => {
    const app = await renderForm();

    await pressButton(app, 'One floor more');
    await pressButton(app, 'One floor more');
    await pressButton(app, 'One floor fewer');

    expect(screen.getByLabelText('Floors')).toHaveDisplayValue('1');
    expect(screen.getByRole('button', { name: 'One floor fewer' })).toBeDisabled();
  });

  it('say how to tell the selected soil class and structure type', async () => {
    const app = await renderForm();

    await chooseSoil(app, 'ZE');
    await app.user.press(screen.getByRole('radio', { name: 'Concrete shear wall' }));

    expect(screen.getByText(/shores, river mouths/)).toBeOnTheScreen();
    expect(screen.getByText(/A lift shaft alone does not count/)).toBeOnTheScreen();
  });

  it('clear "None of these" when an irregularity is ticked, and do not restore it', async () => {
    const { user } = await renderForm();

    await user.press(screen.getByRole('checkbox', { name: 'None of these' }));
    await user.press(screen.getByRole('checkbox', { name: 'Soft storey' }));
    await user.press(screen.getByRole('checkbox', { name: 'Soft storey' }));

    expect(screen.queryAllByRole('checkbox', { checked: true })).toEqual([]);
  });

  it('score "Not sure" as ZD and flag it in the report', async () => {
    const app = await renderForm();

    await fillForm(app, { soil: 'UNSURE' });
    await submitForm(app);

    expect(screen.getByLabelText(/^Soil class: ZD, assumed\. Sub-score 70 /)).toBeOnTheScreen();
  });

  it('carry a warning sign into the referral', async () => {
    const app = await renderForm();

    await fillForm(app, { warningSigns: ['TILT'] });
    await submitForm(app);

    expect(screen.getByText(app.t('report.referral.URGENT.title'))).toBeOnTheScreen();
  });
});

describe('the help sheets', () => {
  it('explain how to find the year and count floors', async () => {
    await pressButton(await renderForm(), 'Help: The building');

    expect(await screen.findByText(/year on the building permit/)).toBeOnTheScreen();
    expect(screen.getByText(/Count the ground floor/)).toBeOnTheScreen();
  });

  it('describe each soil class and the letters of other countries', async () => {
    const app = await renderForm();

    await pressButton(app, 'Help: Soil class');

    expect(await screen.findByText(/Eurocode/)).toBeOnTheScreen();
    for (const soilClass of SOIL_CLASSES) {
      expect(screen.getByText(app.t(`form.soil.hints.${soilClass}`))).toBeOnTheScreen();
    }
  });

  it('let an unsure user choose a structure type from its description', async () => {
    const app = await renderForm();
    await pressButton(app, 'Not sure? See how to tell');
    for (const structureType of STRUCTURE_TYPES) {
      expect(screen.getByText(app.t(`form.structure.hints.${structureType}`))).toBeOnTheScreen();
    }

    await app.user.press(screen.getByRole('radio', { name: 'Timber' }));

    expect(screen.queryByText('If you are not sure')).toBeNull();
    expect(screen.getByRole('radio', { name: 'Timber' })).toBeChecked();
  });

  it('say what does not count as an irregularity', async () => {
    const app = await renderForm();

    await pressButton(app, 'Help: Regularity');

    for (const irregularity of IRREGULARITIES) {
      const exclusion = app.t(`form.regularity.exclusions.${irregularity}`);
      expect(screen.getByText(exclusion)).toBeOnTheScreen();
    }
  });
});

describe('the country', () => {
  it('must be chosen at a border', async () => {
    const app = await renderForm(NUSAYBIN);
    await fillForm(app);

    await pressButton(app, 'Analyse');

    expect(screen.getByText(/near a border/)).toBeOnTheScreen();
    expect(await screen.findByRole('alert')).toHaveTextContent(/Choose the country/);
  });

  it('is picked from a list that starts with the likely ones', async () => {
    const app = await renderForm(NUSAYBIN);

    await pressButton(app, 'Country, Choose the country');

    expect(getCountryOptionNames().slice(0, 3)).toEqual(['Syria', 'Türkiye', 'Afghanistan']);
  });

  it('is searched for without case or accents', async () => {
    const app = await renderForm(ULAANBAATAR);
    await pressButton(app, 'Country, Mongolia');

    await enterText(app, 'Search countries', 'turki');

    expect(getCountryOptionNames()).toEqual(['Türkiye']);
  });

  it('says so when the search matches nothing', async () => {
    const app = await renderForm();
    await pressButton(app, 'Country, Türkiye');

    await enterText(app, 'Search countries', 'Atlantis');

    expect(screen.getByText(/No country matches/)).toBeOnTheScreen();
  });

  it('that the user chooses replaces the resolved one in the analysis', async () => {
    const app = await renderForm();
    await pressButton(app, 'Country, Türkiye');
    await enterText(app, 'Search countries', 'Greece');
    await app.user.press(screen.getByRole('radio', { name: 'Greece' }));

    await fillForm(app);
    await submitForm(app);

    expect(screen.getByText(/^Greece · /)).toBeOnTheScreen();
  });
});
