import { createFakeDatasets } from '../../test/fakes/datasetAssets';
import { getSiteData } from './siteData';

const ANKARA = { lat: 39.92, lon: 32.85 };

function createSubductionDatasets(lat: number) {
  return createFakeDatasets({
    faults: [
      {
        slipType: 'SUBDUCTION_THRUST',
        coords: [
          [-0.1, lat],
          [0.1, lat],
        ],
      },
    ],
  });
}

describe('getSiteData', () => {
  it('gives the ground motion in Türkiye', () => {
    const siteData = getSiteData(createFakeDatasets({ pga475: 0.4 }), ANKARA, 'TR');
    expect(siteData.groundMotion?.pga475).toBe(0.4);
  });

  it('gives no ground motion in another country that the grid covers', () => {
    expect(getSiteData(createFakeDatasets(), ANKARA, 'GR').groundMotion).toBeNull();
  });

  it('gives no ground motion when Türkiye is chosen outside the grid', () => {
    expect(
      getSiteData(createFakeDatasets(), { lat: 52.5, lon: 13.4 }, 'TR').groundMotion,
    ).toBeNull();
  });

  it.each([
    { distanceKm: 221, lat: 2, hasFault: true, isNearSubductionZone: true },
    { distanceKm: 223, lat: 2.02, hasFault: false, isNearSubductionZone: true },
    { distanceKm: 301, lat: 2.72, hasFault: false, isNearSubductionZone: false },
  ])('applies both search radii to a trench $distanceKm km away', (expected) => {
    const siteData = getSiteData(createSubductionDatasets(expected.lat), { lat: 0, lon: 0 }, 'GH');
    expect(siteData.nearestFault !== null).toBe(expected.hasFault);
    expect(siteData.isNearSubductionZone).toBe(expected.isNearSubductionZone);
  });
});
