import { createFakeDatasets } from '../../test/fakes/datasetAssets';
import countryCases from '../../test/fixtures/country-cases.json';
import { describeWithRealData, loadRealDatasets } from '../../test/realData';
import { resolveCountry } from './country';

describe('resolveCountry', () => {
  const datasets = createFakeDatasets();

  it.each([
    { name: 'Ankara', lat: 39.92, lon: 32.85, countryCode: 'TR' },
    { name: 'Puerto Rico', lat: 18.3, lon: -66.3, countryCode: 'PR' },
    {
      name: 'Paris, whose region has the reserved code FX',
      lat: 48.85,
      lon: 2.35,
      countryCode: 'FR',
    },
  ])('resolves $name to $countryCode', ({ countryCode, ...location }) => {
    expect(resolveCountry(datasets, location)).toEqual({ countryCode, candidates: [countryCode] });
  });

  it('asks within 1 km of a border, and suggests both countries', () => {
    const nusaybin = { lat: 37.07, lon: 41.215 };
    const { countryCode, candidates } = resolveCountry(datasets, nusaybin);
    expect(countryCode).toBeNull();
    expect([...candidates].sort()).toEqual(['SY', 'TR']);
  });

  it('asks in a disputed area, and suggests the enclosing country first', () => {
    const { countryCode, candidates } = resolveCountry(datasets, { lat: 35.33, lon: 33.32 });
    expect(countryCode).toBeNull();
    expect(candidates[0]).toBe('CY');
  });

  it('asks in Crimea', () => {
    expect(resolveCountry(datasets, { lat: 44.95, lon: 34.1 })).toEqual({
      countryCode: null,
      candidates: ['UA', 'RU'],
    });
  });

  it('asks in mid-ocean, with nothing to suggest', () => {
    expect(resolveCountry(datasets, { lat: 0, lon: -20 })).toEqual({
      countryCode: null,
      candidates: [],
    });
  });
});

describeWithRealData('resolveCountry on real outlines', () => {
  it.each(countryCases)('gives $expectedCountryCode at $name', (reference) => {
    const acceptedCodes = [reference.expectedCountryCode, ...(reference.allowPrompt ? [null] : [])];
    expect(acceptedCodes).toContain(resolveCountry(loadRealDatasets(), reference).countryCode);
  });

  it('suggests the expected country wherever it may ask', () => {
    const misses = countryCases.filter(
      (reference) =>
        reference.expectedCountryCode !== null &&
        !resolveCountry(loadRealDatasets(), reference).candidates.includes(
          reference.expectedCountryCode,
        ),
    );
    expect(misses).toEqual([]);
  });
});
