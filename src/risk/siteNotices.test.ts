import { createNearbyFault, createSiteData } from '../../test/builders';
import { getSiteNotices } from './siteNotices';

describe('getSiteNotices', () => {
  it.each([
    [0.99, ['ON_FAULT']],
    [1, []],
    [59.99, []],
    [60, ['NO_MAPPED_FAULT']],
  ])('with a fault at %d km gives %j', (distanceKm, expectedNotices) => {
    const site = createSiteData({ nearestFault: createNearbyFault({ distanceKm }) });

    expect(getSiteNotices(site)).toEqual(expectedNotices);
  });

  it('gives NO_MAPPED_FAULT when no fault is in range', () => {
    expect(getSiteNotices(createSiteData({ nearestFault: null }))).toEqual(['NO_MAPPED_FAULT']);
  });

  it('gives SUBDUCTION_ZONE whatever the nearest fault is', () => {
    const site = createSiteData({ isNearSubductionZone: true });

    expect(getSiteNotices(site)).toEqual(['SUBDUCTION_ZONE']);
  });
});
