import { createAssessment, createNearbyFault } from '../../test/builders';
import scoreCases from '../../test/fixtures/score-cases.json';
import type { Assessment, FactorKey, FactorResult } from './assessment';
import type { BuildingInput } from './building';
import { getBand, getSoilScoreRange, roundSubScore, splitScore } from './score';
import type { CodeLevel } from './site';

function getFactor({ factors }: Assessment, key: FactorKey): FactorResult {
  return factors.find((factor) => factor.key === key)!;
}

describe('reference cases', () => {
  it.each(scoreCases)('case %# scores $expectedScore, $expectedBand', (scoreCase) => {
    const { currentYear, codeLevel, faultDistanceKm, zonePga, ...rest } = scoreCase;
    const { expectedScore, expectedBand, ...input } = rest;

    const { score, band } = createAssessment({
      assessmentYear: currentYear,
      input: input as Partial<BuildingInput>,
      site: {
        nearestFault:
          faultDistanceKm === null ? null : createNearbyFault({ distanceKm: faultDistanceKm }),
        groundMotion: zonePga === null ? null : { pga475: zonePga, ss475: 1 },
        codeMilestones:
          codeLevel === null
            ? null
            : [{ year: 1850, level: codeLevel as CodeLevel, codeName: null }],
      },
    });

    expect({ score, band }).toEqual({ score: expectedScore, band: expectedBand });
  });
});

describe('getBand', () => {
  it.each([
    [0, 'LOW'],
    [24, 'LOW'],
    [25, 'MODERATE'],
    [49, 'MODERATE'],
    [50, 'HIGH'],
    [74, 'HIGH'],
    [75, 'VERY_HIGH'],
    [100, 'VERY_HIGH'],
  ])('puts %i in %s', (score, expectedBand) => {
    expect(getBand(score)).toBe(expectedBand);
  });
});

describe('factors', () => {
  it('scores a PGA of 0.4 g as 67', () => {
    const assessment = createAssessment({ site: { groundMotion: { pga475: 0.4, ss475: 1 } } });

    expect(roundSubScore(getFactor(assessment, 'ZONE').subScore)).toBe(67);
  });

  it('spreads the weight of an excluded zone over the other factors', () => {
    const assessment = createAssessment({ site: { groundMotion: null } });

    expect(getFactor(assessment, 'ZONE')).toMatchObject({ included: false, weight: 0 });
    expect(getFactor(assessment, 'FAULT').weight).toBeCloseTo(0.2 / 0.9, 12);
  });

  it('counts no age when the clock precedes the construction year', () => {
    const assessment = createAssessment({
      input: { constructionYear: 2027 },
      assessmentYear: 2020,
    });

    expect(getFactor(assessment, 'AGE').subScore).toBe(0);
  });
});

describe('roundSubScore', () => {
  it('rounds every PGA that falls on a half up', () => {
    for (let pgaMilliG = 3; pgaMilliG < 600; pgaMilliG += 6) {
      expect(roundSubScore((pgaMilliG / 1000 / 0.6) * 100)).toBe((pgaMilliG + 3) / 6);
    }
  });
});

describe('a 1994 frame on ZD with two irregularities, 11.8 km from a fault, at 0.537 g', () => {
  const { score, factors } = createAssessment({
    input: {
      constructionYear: 1994,
      floors: 6,
      soilClass: 'ZD',
      irregularities: ['SOFT_STOREY', 'HEAVY_OVERHANGS'],
    },
    site: {
      nearestFault: createNearbyFault({ distanceKm: 11.8 }),
      groundMotion: { pga475: 0.537, ss475: 1.3 },
    },
  });

  it('scores 59', () => {
    expect(score).toBe(59);
  });

  it('gets 31 points from the fault, the soil and the zone', () => {
    expect(splitScore(factors)).toEqual({ SITE: 31, BUILDING: 28 });
  });

  it('would score from 49 to 63 on other soil', () => {
    expect(getSoilScoreRange(factors)).toEqual({ min: 49, max: 63 });
  });
});
