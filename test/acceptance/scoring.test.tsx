import { screen } from '@testing-library/react-native';

import { runAnalysis } from '../analysisSteps';
import { createFakeDatasetAssets } from '../fakes/datasetAssets';
import { createFakeLocation } from '../fakes/location';
import { renderApp } from '../renderApp';

const BERLIN_FIX = { lat: 52.52, lon: 13.405, accuracyM: 12 };
/** One degree of latitude at 41° N on the WGS84 ellipsoid. */
const KM_PER_DEGREE = 111.054;

function getDisplayedWeights(): number[] {
  return screen
    .getAllByText(/^weight /)
    .map((element) => Number(/[\d.]+/.exec(element.props.children)?.[0]));
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

describe('acceptance check 3: Türkiye scoring', () => {
  beforeEach(async () => {
    const datasetAssets = createFakeDatasetAssets({ pga475: 0.4 });
    await runAnalysis(await renderApp({ services: { datasetAssets } }));
  });

  it('includes the seismic zone with sub-score 67 at a PGA of 0.4 g', () => {
    expect(screen.getByLabelText(/^Seismic zone: 0\.40* g\. Sub-score 67 /)).toBeOnTheScreen();
  });

  it('shows eight weights that sum to 100%', () => {
    const weights = getDisplayedWeights();

    expect(weights).toHaveLength(8);
    expect(sumValues(weights)).toBe(100);
  });
});

describe('acceptance check 4: zone excluded outside Türkiye', () => {
  beforeEach(async () => {
    const location = createFakeLocation({ fix: BERLIN_FIX });
    await runAnalysis(await renderApp({ services: { location } }));
  });

  it('shows the seismic zone as excluded, with the reason', () => {
    expect(
      screen.getByLabelText(/^Seismic zone: not counted\. .*only in Türkiye/),
    ).toBeOnTheScreen();
  });

  it('divides the seven remaining weights by 0.9', () => {
    expect(getDisplayedWeights().sort((a, b) => b - a)).toEqual([
      22.2, 16.7, 16.7, 16.7, 11.1, 11.1, 5.6,
    ]);
  });
});

describe('acceptance check 5: fault distance', () => {
  it('shows 3 km and sub-score 80 for a trace that passes 3 km away', async () => {
    // Both vertices are over 5 km away, so only the distance to the segment gives 3 km.
    const traceLat = 40.979 + 3.02 / KM_PER_DEGREE;
    const datasetAssets = createFakeDatasetAssets({
      faults: [
        {
          coords: [
            [28.65, traceLat],
            [28.8, traceLat],
          ],
        },
      ],
    });

    await runAnalysis(await renderApp({ services: { datasetAssets } }));

    expect(screen.getByLabelText(/^Fault proximity: 3\.0\skm\. Sub-score 80 /)).toBeOnTheScreen();
  });
});
