import { createAssessment } from '../../../test/builders';
import { createTranslator } from '../../i18n/translator';
import { describeScoreChange, listChanges } from './assessmentChanges';

const translator = createTranslator('en', 'KM');
const previous = createAssessment();

describe('listChanges', () => {
  it('marks the first assessment', () => {
    expect(listChanges(previous, undefined, translator)).toEqual(['First assessment']);
  });

  it('separates added findings from removed ones', () => {
    const before = createAssessment({ input: { irregularities: ['SOFT_STOREY', 'TORSION'] } });
    const after = createAssessment({ input: { irregularities: ['TORSION', 'SHORT_COLUMNS'] } });

    expect(listChanges(after, before, translator)).toEqual([
      'Added: Short columns',
      'Removed: Soft storey',
    ]);
  });

  it.each<[Parameters<typeof createAssessment>[0], string]>([
    [{ input: { soilClass: 'ZE' } }, 'Soil class: ZE (was ZC)'],
    [{ input: { warningSigns: ['TILT'] } }, 'Added: Leaning'],
    [{ input: { lat: 41 } }, 'Coordinates: 41.0000° N, 28.7220° E (was 40.9790° N, 28.7220° E)'],
    [{ input: { name: 'Home' } }, 'Renamed from Test building'],
    [{ input: { notes: 'Ask the manager' } }, 'Notes edited'],
    [{ assessmentYear: 2028 }, 'Age counted to 2028'],
    [{ site: { datasetVersion: 'next' } }, 'Fault and hazard data changed'],
    [{ input: { accuracyM: 5 } }, 'Nothing changed'],
  ])('describes %j as "%s"', (options, expectedChange) => {
    expect(listChanges(createAssessment(options), previous, translator)).toEqual([expectedChange]);
  });
});

describe('describeScoreChange', () => {
  const softer = createAssessment({ input: { soilClass: 'ZE' } });

  it('gives the direction and size of the change', () => {
    expect(describeScoreChange(softer, previous, translator)).toBe('Up 8 points');
    expect(describeScoreChange(previous, softer, translator)).toBe('Down 8 points');
  });

  it('returns null for an unchanged score', () => {
    expect(describeScoreChange(previous, previous, translator)).toBeNull();
  });
});
