import { createBuildingInput } from '../../test/builders';
import type { Referral } from './assessment';
import type { BuildingInput } from './building';
import { getReferral } from './referral';

function assessReferral(
  input: Partial<BuildingInput>,
  overrides: Partial<Parameters<typeof getReferral>[0]> = {},
): Referral | null {
  return getReferral({
    input: createBuildingInput(input),
    codeLevel: 'MODERN',
    siteNotices: [],
    score: 20,
    ...overrides,
  });
}

describe('getReferral', () => {
  it.each([
    ['STRUCTURAL_CRACKS', 'URGENT'],
    ['ALTERED_STRUCTURE', 'URGENT'],
    ['TILT', 'URGENT'],
    ['CORROSION', 'ADVISED'],
    ['PREVIOUS_DAMAGE', 'ADVISED'],
    ['ADDED_FLOORS', 'ADVISED'],
    ['POUNDING', 'ADVISED'],
    ['STEEP_SLOPE', 'ADVISED'],
    ['UNSTABLE_GROUND', 'ADVISED'],
    ['ADVERSE_REPORT', 'ADVISED'],
  ] as const)('rates the warning sign %s as %s', (warningSign, level) => {
    expect(assessReferral({ warningSigns: [warningSign] })).toEqual({
      level,
      reasons: [warningSign],
    });
  });

  it.each(['SOFT_STOREY', 'SHORT_COLUMNS', 'TORSION'] as const)('advises for %s', (reason) => {
    expect(assessReferral({ irregularities: [reason] })).toEqual({
      level: 'ADVISED',
      reasons: [reason],
    });
  });

  it('does not refer for overhangs or an irregular plan', () => {
    expect(assessReferral({ irregularities: ['HEAVY_OVERHANGS', 'PLAN_IRREGULARITY'] })).toBeNull();
  });

  it('advises for unreinforced masonry under a modern code', () => {
    expect(assessReferral({ structureType: 'MASONRY_UNREINFORCED' })).toEqual({
      level: 'ADVISED',
      reasons: ['MASONRY_UNREINFORCED'],
    });
  });

  describe.each(['NONE', 'EARLY'] as const)('at code level %s', (codeLevel) => {
    it.each(['RC_FRAME', 'RC_SHEAR_WALL', 'PREFAB'] as const)('advises for %s', (structureType) => {
      expect(assessReferral({ structureType }, { codeLevel })).toEqual({
        level: 'ADVISED',
        reasons: ['OLDER_CONCRETE'],
      });
    });

    it.each(['STEEL', 'TIMBER', 'MASONRY_REINFORCED'] as const)(
      'does not refer %s',
      (structureType) => {
        expect(assessReferral({ structureType }, { codeLevel })).toBeNull();
      },
    );
  });

  it('does not call concrete older in a country without a timeline', () => {
    expect(assessReferral({}, { codeLevel: null })).toBeNull();
  });

  it('advises on a fault', () => {
    expect(assessReferral({}, { siteNotices: ['ON_FAULT'] })).toEqual({
      level: 'ADVISED',
      reasons: ['ON_FAULT'],
    });
  });

  it('does not refer for the other site notices', () => {
    expect(assessReferral({}, { siteNotices: ['NO_MAPPED_FAULT', 'SUBDUCTION_ZONE'] })).toBeNull();
  });

  it('advises from a score of 50', () => {
    expect(assessReferral({}, { score: 49 })).toBeNull();
    expect(assessReferral({}, { score: 50 })).toEqual({
      level: 'ADVISED',
      reasons: ['HIGH_SCORE'],
    });
  });

  it('lists an urgent reason before the others', () => {
    expect(assessReferral({ warningSigns: ['POUNDING', 'TILT'] }, { score: 80 })).toEqual({
      level: 'URGENT',
      reasons: ['TILT', 'POUNDING', 'HIGH_SCORE'],
    });
  });
});
