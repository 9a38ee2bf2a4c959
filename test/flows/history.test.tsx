import { screen } from '@testing-library/react-native';

import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { createFakeDatasetAssets } from '../fakes/datasetAssets';
import { createFakeServices } from '../fakes/services';
import { renderApp, type RenderedApp } from '../renderApp';
import { openReport } from '../reportSteps';
import { seedStorage } from '../seedStorage';

const HOME = createBuildingInput({ name: 'Home' });

function createServices(): RenderedApp['services'] {
  return createFakeServices({
    datasetAssets: createFakeDatasetAssets({ faults: [], pga475: 0.3 }),
  });
}

/** The first assessment scores 26 with no referral; the latest scores 34 and is urgent. */
async function openEditedReport(): Promise<RenderedApp> {
  jest.useRealTimers();
  const services = createServices();
  await seedStorage(services, {
    buildings: [
      [
        { input: { ...HOME, name: 'Old name' }, date: new Date('2027-01-03T12:00:00Z') },
        {
          input: { ...HOME, soilClass: 'ZE', warningSigns: ['TILT'] },
          date: new Date('2027-01-09T12:00:00Z'),
        },
      ],
    ],
  });
  const app = await renderApp({ services });
  await openReport(app, 'Home');
  return app;
}

async function openFirstAssessment(): Promise<RenderedApp> {
  const app = await openEditedReport();
  await pressButton(app, /^History/);
  await pressButton(app, /First assessment/);
  await screen.findByRole('heading', { name: 'Old name' });
  return app;
}

/** Saves a building, applies `update` to the services and opens its report after a restart. */
async function openReportAfter(
  update: (services: RenderedApp['services']) => void,
): Promise<RenderedApp> {
  const app = await renderApp({ services: createServices(), buildings: [HOME] });
  update(app.services);
  await app.restart();
  await openReport(app, 'Home');
  return app;
}

function openReportNextYear(): Promise<RenderedApp> {
  return openReportAfter((services) => services.setCurrentDate('2028-06-01T12:00:00Z'));
}

describe('History', () => {
  it('lists each assessment with its date, score and changes, newest first', async () => {
    const app = await openEditedReport();

    await pressButton(app, 'History, 2 assessments');

    const [latest, first] = await screen.findAllByRole('button', { name: /Risk score/ });
    expect(latest).toHaveAccessibleName(
      /^9 Jan 2027\. Latest\. Risk score 34 .*Engineer needed now\. Up 8 points\. Soil class: ZE \(was ZC\)/,
    );
    expect(first).toHaveAccessibleName(/^3 Jan 2027\. Risk score 26 .*First assessment$/);
  });

  it('returns to the report from the latest assessment', async () => {
    const app = await openEditedReport();
    await pressButton(app, /^History/);

    await pressButton(app, /Latest/);
    await pressButton(app, 'Back');

    expect(await screen.findByRole('heading', { name: 'Buildings' })).toBeOnTheScreen();
  });

  it('offers Retry when storage cannot be read', async () => {
    const app = await openEditedReport();
    jest.spyOn(app.services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('EIO'));

    await pressButton(app, /^History/);
    await screen.findByRole('heading', { name: 'Could not open the history' });
    await pressButton(app, 'Retry');

    expect(await screen.findByRole('button', { name: /First assessment/ })).toBeOnTheScreen();
  });
});

describe('an earlier assessment', () => {
  it('opens as it was', async () => {
    await openFirstAssessment();

    expect(screen.getByRole('img', { name: /^Risk score 26 / })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Soil class: ZC\./)).toBeOnTheScreen();
  });

  it('is marked as earlier, with the latest score and referral', async () => {
    await openFirstAssessment();

    expect(screen.getByText(/as it was on 3 Jan 2027\. The latest score is 34/)).toBeOnTheScreen();
    expect(screen.getByText('Engineer needed now')).toBeOnTheScreen();
  });

  it('cannot be edited or deleted', async () => {
    await openFirstAssessment();

    expect(screen.queryByRole('button', { name: /^(Edit|Delete)$/ })).not.toBeOnTheScreen();
  });

  it('leads to the latest report', async () => {
    const app = await openFirstAssessment();

    await pressButton(app, 'Open the latest report');

    expect(await screen.findByRole('img', { name: /^Risk score 34 / })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('says so when it is no longer stored', async () => {
    const app = await openEditedReport();
    await pressButton(app, /^History/);
    await screen.findByRole('button', { name: /First assessment/ });
    app.services.keyValueStorage.entries.clear();

    await pressButton(app, /First assessment/);

    expect(await screen.findByRole('heading', { name: /no longer here/ })).toBeOnTheScreen();
  });
});

describe('Re-run analysis', () => {
  it('is not offered for a current report', async () => {
    await openReportAfter((services) => services.setCurrentDate('2027-12-01T12:00:00Z'));

    expect(screen.queryByRole('button', { name: 'Re-run analysis' })).not.toBeOnTheScreen();
  });

  it('counts the age to the new year and keeps the earlier assessment', async () => {
    const app = await openReportNextYear();
    expect(screen.getByLabelText(/^Building age: 17 years/)).toBeOnTheScreen();

    await pressButton(app, 'Re-run analysis');

    expect(await screen.findByLabelText(/^Building age: 18 years/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'History, 2 assessments' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Re-run analysis' })).not.toBeOnTheScreen();
  });

  it('replaces the stored hazard with that of a new dataset version', async () => {
    const app = await openReportAfter((services) => {
      services.datasetAssets = createFakeDatasetAssets({ pga475: 0.5, version: 'next' });
    });
    expect(screen.getByLabelText(/^Seismic zone: 0\.300 g/)).toBeOnTheScreen();

    await pressButton(app, 'Re-run analysis');

    expect(await screen.findByLabelText(/^Seismic zone: 0\.500 g/)).toBeOnTheScreen();
    expect(screen.getByText('Data version next')).toBeOnTheScreen();
  });

  it('keeps the report after a failed write, and succeeds on Retry', async () => {
    const app = await openReportNextYear();
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValueOnce(new Error('EIO'));

    await pressButton(app, 'Re-run analysis');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not re-run the analysis/);
    expect(screen.getByRole('button', { name: 'History, 1 assessment' })).toBeOnTheScreen();
    await pressButton(app, 'Retry');

    expect(await screen.findByText(/^Analysis updated/)).toBeOnTheScreen();
  });
});
