import { createAssessment } from '../../test/builders';
import { createTranslator } from '../i18n/translator';
import { buildComparisonModel } from './comparisonModel';

const translator = createTranslator('en', 'KM');
const OUTSIDE_TURKIYE = { input: { countryCode: 'DE' }, site: { groundMotion: null } };

function compareAssessments(...options: Parameters<typeof createAssessment>[0][]) {
  return buildComparisonModel(options.map(createAssessment), translator);
}

describe('buildComparisonModel', () => {
  it('ranks the differences by their effect on the score', () => {
    // FLOORS differs by 25 at a weight of 5%, and SOIL by 20 at 15%.
    const model = compareAssessments({}, { input: { floors: 20, soilClass: 'ZB' } });

    expect(model.differences.rows.map(({ key }) => key)).toEqual(['SOIL', 'FLOORS']);
  });

  it('names every building that shares the highest sub-score', () => {
    const model = compareAssessments(
      { input: { name: 'A', soilClass: 'ZE' } },
      { input: { name: 'B', soilClass: 'ZA' } },
      { input: { name: 'C', soilClass: 'ZE' } },
    );

    expect(model.differences.rows[0].highest).toBe('Scores highest: A (ZE) and C (ZE)');
  });

  it('finds no difference between equal buildings', () => {
    expect(compareAssessments({}, {}).differences.rows).toEqual([]);
  });

  it('does not count an excluded zone as a difference', () => {
    expect(compareAssessments({}, OUTSIDE_TURKIYE).differences.rows).toEqual([]);
  });

  it('notes a zone that counts for only some buildings', () => {
    expect(compareAssessments({}, OUTSIDE_TURKIYE).notes).toEqual([
      translator.t('comparison.note.zone'),
    ]);
  });

  it('has no note when the zone counts for no building', () => {
    expect(compareAssessments(OUTSIDE_TURKIYE, OUTSIDE_TURKIYE).notes).toEqual([]);
  });

  it('notes assessments from different years', () => {
    expect(compareAssessments({}, { assessmentYear: 2030 }).notes).toEqual([
      translator.t('comparison.note.year'),
    ]);
  });
});
