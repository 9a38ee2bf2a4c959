import { createAssessment, createNearbyFault } from '../../test/builders';
import type { Assessment, FactorKey } from './assessment';
import { type BuildingInput, IRREGULARITIES, WARNING_SIGNS } from './building';
import { getRecommendations } from './recommendations';
import type { SiteData } from './site';

type Recommendations = Assessment['recommendations'];

function getActions(input: Partial<BuildingInput>, site?: Partial<SiteData>): Recommendations {
  return createAssessment({ input, site }).recommendations;
}

/** Leaves out the referral, which would take some of the factor's actions into its own group. */
function getFactorActions(input: Partial<BuildingInput>, site?: Partial<SiteData>): string[] {
  const assessment = createAssessment({ input, site });
  return getRecommendations(assessment.input, assessment.factors, null).FACTOR;
}

function createFaultSite(distanceKm: number): Partial<SiteData> {
  return { nearestFault: createNearbyFault({ distanceKm }) };
}

function createZoneSite(pga475: number): Partial<SiteData> {
  return { groundMotion: { pga475, ss475: 1 } };
}

const NO_CODE_SITE: Partial<SiteData> = {
  codeMilestones: [{ year: 1850, level: 'NONE', codeName: null }],
};

describe('the referral group', () => {
  it('is empty without a referral', () => {
    expect(getActions({}).REFERRAL).toEqual([]);
  });

  it.each([
    ['STRUCTURAL_CRACKS', 'RECORD_DAMAGE'],
    ['ALTERED_STRUCTURE', 'RESTORE_STRUCTURE'],
    ['TILT', 'INVESTIGATE_GROUND'],
  ] as const)('for %s starts with an urgent inspection and includes %s', (sign, action) => {
    const { REFERRAL } = getActions({ warningSigns: ['POUNDING', sign] });

    expect(REFERRAL.slice(0, 2)).toEqual(['URGENT_INSPECTION', 'LEAVE_IF_WORSENING']);
    expect(REFERRAL).toContain(action);
  });

  it.each<[Partial<BuildingInput>, string[]]>([
    [{ warningSigns: ['CORROSION'] }, ['REPAIR_CORROSION']],
    [{ warningSigns: ['CORROSION'], structureType: 'TIMBER' }, ['REPAIR_ROT']],
    [{ warningSigns: ['PREVIOUS_DAMAGE'] }, ['FIND_REPAIR_RECORDS']],
    [{ warningSigns: ['ADDED_FLOORS'] }, ['COMPARE_PERMIT']],
    [{ warningSigns: ['POUNDING'] }, ['CHECK_NEIGHBOUR_GAP']],
    [{ warningSigns: ['STEEP_SLOPE'] }, ['CHECK_SLOPE']],
    [{ warningSigns: ['UNSTABLE_GROUND'] }, ['INVESTIGATE_GROUND']],
    [{ warningSigns: ['ADVERSE_REPORT'] }, ['FOLLOW_UP_REPORT']],
    [{ irregularities: ['SOFT_STOREY'] }, ['KEEP_GROUND_FLOOR_WALLS', 'JACKET_SOFT_STOREY']],
    [{ irregularities: ['SHORT_COLUMNS'] }, ['FIX_SHORT_COLUMNS']],
    [{ irregularities: ['TORSION'] }, ['BRACE_OPEN_SIDE']],
    [{ structureType: 'MASONRY_UNREINFORCED' }, ['SECURE_FACADE', 'ANCHOR_WALLS']],
    [{ constructionYear: 1990 }, ['STRENGTHEN_CONCRETE']],
    [{ constructionYear: 1990, structureType: 'PREFAB' }, ['TIE_PRECAST_JOINTS']],
  ])('for %j is an assessment, then %j', (input, expectedActions) => {
    expect(getActions(input).REFERRAL).toEqual(['STRUCTURAL_ASSESSMENT', ...expectedActions]);
  });

  it('asks about ground rupture on a fault', () => {
    expect(getActions({}, createFaultSite(0.5)).REFERRAL).toContain('CHECK_RUPTURE_ZONE');
  });

  it('is an assessment alone for a high score', () => {
    const { REFERRAL } = getActions({ soilClass: 'ZE', floors: 20 }, createFaultSite(2));

    expect(REFERRAL).toEqual(['STRUCTURAL_ASSESSMENT']);
  });
});

describe('the factor group', () => {
  it.each<[FactorKey, Partial<BuildingInput>, Partial<SiteData>, string[]]>([
    ['FAULT', {}, createFaultSite(14.99), ['CHECK_FAULT_MAP', 'CHECK_INSURANCE']],
    ['AGE', { constructionYear: 1987 }, {}, ['FIND_DRAWINGS', 'LOOK_FOR_DECAY']],
    ['CODE', {}, NO_CODE_SITE, ['STRUCTURAL_ASSESSMENT', 'STRENGTHEN_CONCRETE']],
    ['SOIL', { soilClass: 'ZD' }, {}, ['FIND_SOIL_REPORT', 'INVESTIGATE_GROUND']],
    ['STRUCTURE', { structureType: 'PREFAB' }, {}, ['STRUCTURAL_ASSESSMENT', 'TIE_PRECAST_JOINTS']],
    [
      'REGULARITY',
      { irregularities: ['SHORT_COLUMNS', 'PLAN_IRREGULARITY', 'TORSION'] },
      {},
      ['STRUCTURAL_ASSESSMENT', 'FIX_SHORT_COLUMNS', 'BRACE_OPEN_SIDE', 'TIE_WINGS'],
    ],
    ['ZONE', {}, createZoneSite(0.36), ['CHECK_HAZARD_MAP', 'RENEW_DASK']],
    ['FLOORS', { floors: 8 }, {}, ['COMPARE_PERMIT', 'PLAN_FOR_OUTAGES']],
  ])('is triggered by %s at its first sub-score of 60 or more', (_key, input, site, expected) => {
    expect(getFactorActions(input, site)).toEqual(expected);
  });

  it('is empty when every factor is just under 60', () => {
    const input: Partial<BuildingInput> = {
      constructionYear: 1988,
      floors: 7,
      structureType: 'MASONRY_REINFORCED',
      irregularities: ['HEAVY_OVERHANGS', 'PLAN_IRREGULARITY'],
    };

    expect(getFactorActions(input, { ...createFaultSite(15), ...createZoneSite(0.359) })).toEqual(
      [],
    );
  });

  it('is ordered by sub-score, then weight, then priority', () => {
    const actions = getFactorActions({ floors: 8, soilClass: 'ZE' }, createFaultSite(10));

    expect(actions).toEqual([
      ...['FIND_SOIL_REPORT', 'INVESTIGATE_GROUND', 'IMPROVE_FOUNDATIONS'],
      ...['CHECK_FAULT_MAP', 'CHECK_INSURANCE'],
      ...['COMPARE_PERMIT', 'PLAN_FOR_OUTAGES'],
    ]);
  });

  it('recommends no paid ground work for assumed soil', () => {
    expect(getFactorActions({ soilClass: 'ZD', isSoilAssumed: true })).toEqual([
      'FIND_SOIL_REPORT',
    ]);
  });

  it.each([
    ['RC_SHEAR_WALL', 'STRENGTHEN_CONCRETE'],
    ['STEEL', 'UPGRADE_STEEL_JOINTS'],
    ['MASONRY_REINFORCED', 'ANCHOR_WALLS'],
    ['TIMBER', 'BOLT_TIMBER_FRAME'],
  ] as const)('retrofits %s without a code by %s', (structureType, action) => {
    expect(getFactorActions({ structureType }, NO_CODE_SITE)).toEqual([
      'STRUCTURAL_ASSESSMENT',
      action,
    ]);
  });
});

describe('the general group', () => {
  it('lists the other ticked irregularities before the baseline actions', () => {
    const { GENERAL } = getActions({ irregularities: ['HEAVY_OVERHANGS', 'PLAN_IRREGULARITY'] });

    expect(GENERAL.slice(0, 4)).toEqual([
      'UNLOAD_OVERHANGS',
      'SUPPORT_OVERHANGS',
      'TIE_WINGS',
      'SECURE_FURNITURE',
    ]);
  });
});

describe('a timber house with every finding', () => {
  it('gets no remedy meant for concrete', () => {
    const recommendations = getActions({
      structureType: 'TIMBER',
      constructionYear: 1900,
      irregularities: [...IRREGULARITIES],
      warningSigns: [...WARNING_SIGNS],
    });
    const actions = Object.values(recommendations).flat();

    expect(actions).toEqual(expect.arrayContaining(['BRACE_SOFT_STOREY', 'BOLT_TIMBER_FRAME']));
    expect(actions).not.toContain('JACKET_SOFT_STOREY');
    expect(actions).not.toContain('STRENGTHEN_CONCRETE');
    expect(actions).not.toContain('REPAIR_CORROSION');
  });
});
