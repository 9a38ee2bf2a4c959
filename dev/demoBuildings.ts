import type { BuildingInput } from '../src/risk/building';

const DEFAULTS = {
  accuracyM: 18,
  isSoilAssumed: false,
  irregularities: [],
  warningSigns: [],
  notes: '',
} satisfies Partial<BuildingInput>;

/** Invented buildings at real locations, newest first. They cover every band and referral level. */
export const DEMO_BUILDINGS = {
  avcilar: {
    ...DEFAULTS,
    name: 'Avcılar flat',
    lat: 40.979,
    lon: 28.722,
    countryCode: 'TR',
    constructionYear: 1994,
    floors: 6,
    soilClass: 'ZD',
    isSoilAssumed: true,
    structureType: 'RC_FRAME',
    irregularities: ['SOFT_STOREY', 'HEAVY_OVERHANGS'],
    notes: 'Shops on the ground floor. Ask the manager for the building permit.',
  },
  antakya: {
    ...DEFAULTS,
    name: 'Family house, Antakya',
    lat: 36.215,
    lon: 36.17,
    countryCode: 'TR',
    constructionYear: 1938,
    floors: 2,
    soilClass: 'ZE',
    structureType: 'MASONRY_UNREINFORCED',
    irregularities: ['HEAVY_OVERHANGS', 'PLAN_IRREGULARITY'],
    warningSigns: ['STRUCTURAL_CRACKS', 'PREVIOUS_DAMAGE'],
  },
  basaksehir: {
    ...DEFAULTS,
    name: 'Başakşehir viewing',
    lat: 41.105,
    lon: 28.79,
    accuracyM: null,
    countryCode: 'TR',
    constructionYear: 2021,
    floors: 12,
    soilClass: 'ZC',
    structureType: 'RC_SHEAR_WALL',
  },
  berlin: {
    ...DEFAULTS,
    name: 'Berlin office',
    lat: 52.52,
    lon: 13.405,
    countryCode: 'DE',
    constructionYear: 2016,
    floors: 3,
    soilClass: 'ZC',
    structureType: 'STEEL',
  },
  lima: {
    ...DEFAULTS,
    name: 'Lima, Miraflores',
    lat: -12.12,
    lon: -77.03,
    countryCode: 'PE',
    constructionYear: 1972,
    floors: 4,
    soilClass: 'ZC',
    structureType: 'MASONRY_REINFORCED',
    irregularities: ['SHORT_COLUMNS'],
    warningSigns: ['ADDED_FLOORS'],
  },
  hilo: {
    ...DEFAULTS,
    name: 'Hilo bungalow',
    lat: 19.707,
    lon: -155.09,
    countryCode: 'US',
    constructionYear: 1985,
    floors: 1,
    soilClass: 'ZB',
    structureType: 'TIMBER',
  },
  taveuni: {
    ...DEFAULTS,
    name: 'Taveuni guest house',
    lat: -16.8,
    lon: -179.99,
    countryCode: 'FJ',
    constructionYear: 2004,
    floors: 2,
    soilClass: 'ZC',
    structureType: 'PREFAB',
  },
  longName: {
    ...DEFAULTS,
    name: 'Cumhuriyet Mahallesi Öğretmenler Sitesi, Block C (sea front)',
    lat: 38.455,
    lon: 27.17,
    countryCode: 'TR',
    constructionYear: 1988,
    floors: 22,
    soilClass: 'ZE',
    structureType: 'RC_FRAME',
    irregularities: [
      'SOFT_STOREY',
      'SHORT_COLUMNS',
      'HEAVY_OVERHANGS',
      'PLAN_IRREGULARITY',
      'TORSION',
    ],
    warningSigns: ['CORROSION', 'POUNDING'],
  },
} satisfies Record<string, BuildingInput>;

export type DemoBuildingId = keyof typeof DEMO_BUILDINGS;

export const DEMO_BUILDING_IDS = Object.keys(DEMO_BUILDINGS) as DemoBuildingId[];

/** How earlier analyses differed from the latest one, oldest first. */
export const DEMO_REVISIONS: Partial<Record<DemoBuildingId, Partial<BuildingInput>[]>> = {
  avcilar: [
    { soilClass: 'ZB', isSoilAssumed: false, irregularities: [] },
    { irregularities: ['SOFT_STOREY'] },
  ],
};
