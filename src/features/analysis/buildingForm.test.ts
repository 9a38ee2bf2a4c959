import { createTranslator } from '../../i18n/translator';
import { IRREGULARITIES } from '../../risk/building';
import { type BuildingFormValues, createBuildingSchema, toggleOption } from './buildingForm';

const VALID_VALUES: BuildingFormValues = {
  countryCode: null,
  name: 'Home',
  constructionYear: '1994',
  floors: '6',
  soil: 'ZC',
  structureType: 'RC_FRAME',
  irregularities: [],
  warningSigns: [],
  notes: '',
};

function parseValues(overrides: Partial<BuildingFormValues>) {
  const schema = createBuildingSchema(createTranslator('en', 'KM'), 2027, 'TR');
  return schema.safeParse({ ...VALID_VALUES, ...overrides });
}

describe('createBuildingSchema', () => {
  it.each<[Partial<BuildingFormValues>, object]>([
    [{ name: '  Home ' }, { name: 'Home' }],
    [{ name: 'x'.repeat(60) }, { name: 'x'.repeat(60) }],
    [{ constructionYear: '1850' }, { constructionYear: 1850 }],
    [{ constructionYear: ' ２０２７ ' }, { constructionYear: 2027 }],
    [{ floors: '1' }, { floors: 1 }],
    [{ floors: '۱۰۰' }, { floors: 100 }],
    [{ soil: 'ZD' }, { soilClass: 'ZD', isSoilAssumed: false }],
    [{ soil: 'UNSURE' }, { soilClass: 'ZD', isSoilAssumed: true }],
    [{ countryCode: null }, { countryCode: 'TR' }],
    [{ countryCode: 'GR' }, { countryCode: 'GR' }],
  ])('accepts %j', (values, expectedAnswers) => {
    expect(parseValues(values).data).toMatchObject(expectedAnswers);
  });

  it.each<[Partial<BuildingFormValues>, string]>([
    [{ name: '   ' }, 'Enter a name'],
    [{ name: 'x'.repeat(61) }, 'at most 60 characters'],
    [{ constructionYear: '' }, 'four digits'],
    [{ constructionYear: '94' }, 'four digits'],
    [{ constructionYear: '1,994' }, 'four digits'],
    [{ constructionYear: '1849' }, 'enter 1850. It scores the same'],
    [{ constructionYear: '2028' }, 'cannot be after 2027'],
    [{ floors: '0' }, 'from 1 to 100'],
    [{ floors: '101' }, 'from 1 to 100'],
    [{ floors: '2.5' }, 'from 1 to 100'],
    [{ soil: null }, 'Choose a soil class'],
    [{ structureType: null }, 'Choose the structure type'],
    [{ irregularities: null }, 'None of these'],
    [{ notes: 'x'.repeat(501) }, 'at most 500 characters'],
  ])('names the cause of rejection in case %#', (values, expectedMessage) => {
    expect(parseValues(values).error?.issues[0]?.message).toContain(expectedMessage);
  });
});

describe('toggleOption', () => {
  it('adds an option in the order of the list', () => {
    expect(toggleOption(IRREGULARITIES, ['TORSION'], 'SOFT_STOREY')).toEqual([
      'SOFT_STOREY',
      'TORSION',
    ]);
  });

  it('removes a selected option', () => {
    expect(toggleOption(IRREGULARITIES, ['TORSION'], 'TORSION')).toEqual([]);
  });
});
