import type { Datasets } from '../src/datasets/types';
import { getSiteData } from '../src/datasets/siteData';
import type { Assessment } from '../src/risk/assessment';
import {
  type BuildingInput,
  IRREGULARITIES,
  MAX_FLOORS,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  WARNING_SIGNS,
} from '../src/risk/building';
import type { SiteData } from '../src/risk/site';
import { createAssessment, createBuildingInput, createNearbyFault } from './builders';

function createCase(
  datasets: Datasets,
  overrides: Partial<BuildingInput>,
  siteOverrides: Partial<SiteData> = {},
): Assessment {
  const input = createBuildingInput(overrides);
  const site = { ...getSiteData(datasets, input, input.countryCode), ...siteOverrides };
  return createAssessment({ input, site });
}

/** The least and the most that a report can hold, and two ordinary buildings. */
export function createPdfCases(datasets: Datasets) {
  return {
    shortest: createCase(datasets, {
      name: 'A',
      lat: 59.33,
      lon: 18.07,
      countryCode: 'SE',
      accuracyM: null,
      constructionYear: 2026,
      floors: 1,
      soilClass: 'ZA',
      structureType: 'TIMBER',
    }),
    typical: createCase(datasets, {
      name: 'Avcılar flat',
      constructionYear: 1994,
      floors: 6,
      soilClass: 'ZD',
      isSoilAssumed: true,
      irregularities: ['SOFT_STOREY', 'HEAVY_OVERHANGS'],
      notes: 'Shops on the ground floor.\nThe manager has the drawings.',
    }),
    mixedScripts: createCase(datasets, {
      name: '<b>برج النور</b> & "東京" 🏠',
      lat: 35.68,
      lon: 139.77,
      countryCode: 'JP',
      constructionYear: 1975,
      floors: 3,
      structureType: 'MASONRY_UNREINFORCED',
      notes: '🏠 地震 زلزال\n'.repeat(MAX_NOTES_LENGTH).slice(0, MAX_NOTES_LENGTH),
    }),
    longest: createCase(
      datasets,
      {
        name: 'W'.repeat(MAX_NAME_LENGTH),
        constructionYear: 1941,
        floors: MAX_FLOORS,
        soilClass: 'ZD',
        isSoilAssumed: true,
        irregularities: [...IRREGULARITIES],
        warningSigns: [...WARNING_SIGNS],
        notes: 'W'.repeat(MAX_NOTES_LENGTH),
      },
      {
        nearestFault: createNearbyFault({
          name: 'North Anatolian Fault Zone, Central Marmara and Princes’ Islands segments (northern branch)',
          slipType: 'OBLIQUE_STRIKE_SLIP',
          distanceKm: 0.05,
          closestPoint: { lat: 40.9786, lon: 28.722 },
        }),
        isNearSubductionZone: true,
        groundMotion: { pga475: 0.7, ss475: 1.7 },
      },
    ),
  };
}
