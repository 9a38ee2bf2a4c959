import { assessBuilding } from '../src/risk/assessBuilding';
import type { Assessment } from '../src/risk/assessment';
import type { BuildingInput } from '../src/risk/building';
import type { NearbyFault, SiteData } from '../src/risk/site';

/** With the default site, a MODERATE building with no referral and no factor at 60 or more. */
export function createBuildingInput(overrides: Partial<BuildingInput> = {}): BuildingInput {
  return {
    name: 'Test building',
    lat: 40.979,
    lon: 28.722,
    accuracyM: 18,
    countryCode: 'TR',
    constructionYear: 2010,
    floors: 5,
    soilClass: 'ZC',
    isSoilAssumed: false,
    structureType: 'RC_FRAME',
    irregularities: [],
    warningSigns: [],
    notes: '',
    ...overrides,
  };
}

export function createNearbyFault(overrides: Partial<NearbyFault> = {}): NearbyFault {
  return {
    id: 'f0',
    name: 'Test Fault',
    slipType: 'DEXTRAL',
    slipRateMmPerYear: 20,
    distanceKm: 20,
    closestPoint: { lat: 40.799, lon: 28.722 },
    ...overrides,
  };
}

/** An invented site in Türkiye. */
export function createSiteData(overrides: Partial<SiteData> = {}): SiteData {
  return {
    datasetVersion: 'test',
    nearestFault: createNearbyFault(),
    isNearSubductionZone: false,
    groundMotion: { pga475: 0.3, ss475: 0.7 },
    earthquakes: {
      count: 4,
      largest: [
        { year: 1990, magnitude: 7.4, distanceKm: 90 },
        { year: 1925, magnitude: 7, distanceKm: 130 },
        { year: 1960, magnitude: 6.4, distanceKm: 45 },
      ],
      catalogStartYear: 1900,
      catalogEndYear: 2023,
    },
    codeMilestones: [
      { year: 1850, level: 'NONE', codeName: null },
      { year: 1940, level: 'EARLY', codeName: '1940 Zelzele Talimatnamesi' },
      { year: 1975, level: 'EARLY', codeName: 'ABYYHY 1975' },
      { year: 1998, level: 'MODERN', codeName: 'ABYYHY 1998' },
      { year: 2019, level: 'MODERN', codeName: 'TBDY 2018' },
    ],
    ...overrides,
  };
}

interface AssessmentOptions extends Partial<
  Pick<Assessment, 'id' | 'buildingId' | 'createdAt' | 'assessmentYear'>
> {
  input?: Partial<BuildingInput>;
  site?: Partial<SiteData>;
}

/** Runs the real engine, so the score, referral and recommendations agree with the input. */
export function createAssessment({
  input,
  site,
  id = 'assessment-1',
  buildingId = 'building-1',
  createdAt = '2027-01-10T12:00:00.000Z',
  assessmentYear = 2027,
}: AssessmentOptions = {}): Assessment {
  const result = assessBuilding(createBuildingInput(input), createSiteData(site), assessmentYear);
  return { ...result, id, buildingId, createdAt };
}
