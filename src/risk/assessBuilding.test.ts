import fc from 'fast-check';

import { createAssessment, createNearbyFault } from '../../test/builders';
import { getCodeMilestones } from '../datasets/codeTimelines';
import { type Assessment, FACTOR_KEYS, REFERRAL_LEVELS } from './assessment';
import { IRREGULARITIES, SOIL_CLASSES, STRUCTURE_TYPES, WARNING_SIGNS } from './building';
import { RECOMMENDATION_KEYS } from './recommendationCatalog';
import { computeScore, getSoilScoreRange, splitScore } from './score';

const PARAMETERS = { seed: 20270110, numRuns: 1000 };

const optionsArbitrary = fc.record({
  input: fc.record({
    constructionYear: fc.integer({ min: 1850, max: 2027 }),
    floors: fc.integer({ min: 1, max: 100 }),
    soilClass: fc.constantFrom(...SOIL_CLASSES),
    structureType: fc.constantFrom(...STRUCTURE_TYPES),
    irregularities: fc.subarray([...IRREGULARITIES]),
    warningSigns: fc.subarray([...WARNING_SIGNS], { maxLength: 2 }),
  }),
  site: fc.record({
    nearestFault: fc.option(
      fc.nat(22_239).map((decametres) => createNearbyFault({ distanceKm: decametres / 100 })),
    ),
    groundMotion: fc.option(
      fc.nat(900).map((milliG) => ({ pga475: milliG / 1000, ss475: milliG / 400 })),
      { freq: 2 },
    ),
    codeMilestones: fc.constantFrom('TR', 'PK', 'RU', 'FJ').map(getCodeMilestones),
  }),
});

const assessmentArbitrary = optionsArbitrary.map(createAssessment);

function assertForEveryAssessment(assertion: (assessment: Assessment) => void): void {
  fc.assert(fc.property(assessmentArbitrary, assertion), PARAMETERS);
}

function getReferralRank({ referral }: Assessment): number {
  return referral ? REFERRAL_LEVELS.indexOf(referral.level) : -1;
}

function listActions({ recommendations }: Assessment): string[] {
  return Object.values(recommendations).flat();
}

describe('for any building', () => {
  it('the score is a whole number from 0 to 100', () => {
    assertForEveryAssessment(({ score }) => {
      expect(Number.isInteger(score)).toBe(true);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    });
  });

  it('the included weights sum to 1', () => {
    assertForEveryAssessment(({ factors }) => {
      const included = factors.filter((factor) => factor.included);
      const totalWeight = included.reduce((sum, { weight }) => sum + weight, 0);
      expect(Math.abs(totalWeight - 1)).toBeLessThan(1e-9);
    });
  });

  it('a higher sub-score never lowers the score', () => {
    const property = fc.property(
      assessmentArbitrary,
      fc.constantFrom(...FACTOR_KEYS),
      fc.nat(600),
      ({ factors, score }, key, sixths) => {
        const raisedFactors = factors.map((factor) =>
          factor.key === key
            ? { ...factor, subScore: Math.min(100, factor.subScore + sixths / 6) }
            : factor,
        );
        expect(computeScore(raisedFactors)).toBeGreaterThanOrEqual(score);
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it.each([
    ['irregularities', IRREGULARITIES],
    ['warningSigns', WARNING_SIGNS],
  ] as const)('one more of the %s never weakens the referral', (field, items) => {
    const property = fc.property(
      optionsArbitrary,
      fc.constantFrom<string>(...items),
      ({ input, site }, item) => {
        const before = createAssessment({ input, site });
        const after = createAssessment({
          input: { ...input, [field]: [...new Set([...input[field], item])] },
          site,
        });
        expect(getReferralRank(after)).toBeGreaterThanOrEqual(getReferralRank(before));
        expect(after.referral?.reasons ?? []).toEqual(
          expect.arrayContaining(before.referral?.reasons ?? []),
        );
      },
    );
    fc.assert(property, PARAMETERS);
  });

  it('the report has at least three actions', () => {
    assertForEveryAssessment((assessment) => {
      expect(listActions(assessment).length).toBeGreaterThanOrEqual(3);
    });
  });

  it('no action is listed twice', () => {
    assertForEveryAssessment((assessment) => {
      const actions = listActions(assessment);
      expect(new Set(actions).size).toBe(actions.length);
    });
  });

  it('the site and building points add up to the score', () => {
    assertForEveryAssessment(({ factors, score }) => {
      const { SITE, BUILDING } = splitScore(factors);
      expect(SITE + BUILDING).toBe(score);
      expect(BUILDING).toBeGreaterThan(0);
    });
  });

  it('the soil range contains the score', () => {
    assertForEveryAssessment(({ factors, score }) => {
      const { min, max } = getSoilScoreRange(factors);
      expect(score).toBeGreaterThanOrEqual(min);
      expect(score).toBeLessThanOrEqual(max);
    });
  });
});

describe('the recommendation catalogue', () => {
  it('holds no action that no building gets', () => {
    const actions = new Set(fc.sample(assessmentArbitrary, PARAMETERS).flatMap(listActions));

    expect(RECOMMENDATION_KEYS.filter((key) => !actions.has(key))).toEqual([]);
  });
});

describe('a 2015 five-floor concrete frame on ZC with a soft storey, in Berlin', () => {
  const assessment = createAssessment({
    input: { countryCode: 'DE', constructionYear: 2015, irregularities: ['SOFT_STOREY'] },
    site: { nearestFault: null, groundMotion: null, codeMilestones: getCodeMilestones('DE') },
  });

  it('scores 24, LOW, and triggers no factor', () => {
    expect(assessment).toMatchObject({ score: 24, band: 'LOW', recommendations: { FACTOR: [] } });
  });

  it('is referred to an engineer, with the soft-storey actions', () => {
    expect(assessment.referral).toEqual({ level: 'ADVISED', reasons: ['SOFT_STOREY'] });
    expect(assessment.recommendations.REFERRAL).toEqual([
      'STRUCTURAL_ASSESSMENT',
      'KEEP_GROUND_FLOOR_WALLS',
      'JACKET_SOFT_STOREY',
    ]);
  });
});
