import { createAssessment } from '../../../test/builders';
import { createTranslator } from '../../i18n/translator';
import type { BuildingInput } from '../../risk/building';
import { sortBuildings, type SortOrder } from './buildingOrder';

function getSortedNames(order: SortOrder, inputs: Partial<BuildingInput>[]) {
  const summaries = inputs.map((input) => {
    const latestAssessment = createAssessment({ input });
    const building = { ...latestAssessment.input, id: '', createdAt: '', updatedAt: '' };
    return { building, latestAssessment, assessmentCount: 1 };
  });
  const { compareText } = createTranslator('tr', 'KM');
  return sortBuildings(summaries, order, compareText).map(({ building }) => building.name);
}

describe('sortBuildings', () => {
  it('puts the highest score first', () => {
    const inputs = [
      { name: 'Rock', soilClass: 'ZA' },
      { name: 'Clay', soilClass: 'ZE' },
    ] as const;

    expect(getSortedNames('RISK', [...inputs])).toEqual(['Clay', 'Rock']);
  });

  it('puts an urgent referral before a higher score', () => {
    const names = getSortedNames('RISK', [
      { name: 'Clay', soilClass: 'ZE' },
      { name: 'Leaning', soilClass: 'ZA', warningSigns: ['TILT'] },
    ]);

    expect(names).toEqual(['Leaning', 'Clay']);
  });

  it('orders names by the alphabet of the language, with numbers by value', () => {
    const inputs = ['Daire 10', 'Çam', 'Daire 2', 'Cuma'].map((name) => ({ name }));

    expect(getSortedNames('NAME', inputs)).toEqual(['Cuma', 'Çam', 'Daire 2', 'Daire 10']);
  });
});
