import { createAssessment, createNearbyFault } from '../../test/builders';
import type { DistanceUnit } from '../i18n/languages';
import { createTranslator } from '../i18n/translator';
import type { FactorKey } from '../risk/assessment';
import { buildFactorRows } from './factorRows';
import type { FactorRow } from './reportTypes';

function buildRow(
  key: FactorKey,
  options: Parameters<typeof createAssessment>[0],
  units: DistanceUnit = 'KM',
): FactorRow {
  const rows = buildFactorRows(createAssessment(options), createTranslator('en', units));
  return rows.find((row) => row.key === key)!;
}

describe('buildFactorRows', () => {
  it('rounds a distance down, so that it agrees with its sub-score', () => {
    const site = { nearestFault: createNearbyFault({ distanceKm: 4.97 }) };

    expect(buildRow('FAULT', { site })).toMatchObject({ value: '4.9 km', subScoreText: '80' });
  });

  it('shows the distance in the chosen units', () => {
    expect(buildRow('FAULT', {}, 'MI').value).toBe('12.4 mi');
  });

  it.each([
    [createNearbyFault({ distanceKm: 60 }), '60.0 km'],
    [null, 'None mapped within 222 km'],
  ])('draws a distant or missing fault as unknown, not as low (%#)', (nearestFault, value) => {
    expect(buildRow('FAULT', { site: { nearestFault } })).toMatchObject({
      value,
      tone: 'NEUTRAL',
      explanation: 'Maps miss faults, so this may be too low.',
    });
  });

  it('marks assumed soil', () => {
    const input = { soilClass: 'ZD', isSoilAssumed: true } as const;

    expect(buildRow('SOIL', { input }).value).toBe('ZD, assumed');
  });

  it('says when the country has no code timeline', () => {
    expect(buildRow('CODE', { site: { codeMilestones: null } })).toMatchObject({
      value: 'Code timeline unavailable',
      subScore: 50,
      tone: 'NEUTRAL',
    });
  });

  it('counts the age to the year of the assessment', () => {
    expect(buildRow('AGE', { assessmentYear: 2011 }).value).toBe('1 year');
  });

  it('shows the PGA with its rounded sub-score and weight', () => {
    const site = { groundMotion: { pga475: 0.4, ss475: 1 } };

    expect(buildRow('ZONE', { site })).toMatchObject({
      value: '0.400 g',
      subScoreText: '67',
      weightText: '10%',
    });
  });

  it('shows a renormalised weight to one decimal', () => {
    expect(buildRow('FAULT', { site: { groundMotion: null } }).weightText).toBe('22.2%');
  });

  it.each([
    ['DE', /counts only in Türkiye/],
    ['TR', /does not cover this point/],
  ])('explains an excluded zone in %s', (countryCode, expectedReason) => {
    const row = buildRow('ZONE', { input: { countryCode }, site: { groundMotion: null } });

    expect(row).toMatchObject({ included: false, value: 'Not counted', subScoreText: '–' });
    expect(row.explanation).toMatch(expectedReason);
  });
});
