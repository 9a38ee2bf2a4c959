import { LANGUAGES } from './languages';
import { createTranslator } from './translator';

const english = createTranslator('en', 'KM');
const englishMiles = createTranslator('en', 'MI');

describe('t', () => {
  it('prints a year without a separator', () => {
    expect(english.t('about.version', { version: 1994 })).toBe('Version 1994');
  });

  it('formats a count', () => {
    expect(english.t('buildings.savedCount', { count: 5000 })).toBe('5,000 saved on this phone');
  });

  it.each([
    [1, '1 этаж'],
    [3, '3 этажа'],
    [5, '5 этажей'],
    [21, '21 этаж'],
  ])('selects the Russian plural form for %d', (count, expected) => {
    expect(createTranslator('ru', 'KM').t('common.floorCount', { count })).toBe(expected);
  });

  it('does not substitute a placeholder inside a value', () => {
    expect(english.t('common.list.end', { first: '{{second}} $&', second: 'B' })).toBe(
      '{{second}} $& and B',
    );
  });

  it('isolates a value in Arabic, so that it cannot reorder the sentence', () => {
    const text = createTranslator('ar', 'KM').t('buildings.delete.action', { name: 'Flat 2' });
    expect(text).toContain('\u2068Flat 2\u2069');
  });
});

describe('a message inside an Arabic message', () => {
  it('stays right-to-left when it has only placeholders', () => {
    const { t } = createTranslator('ar', 'KM');
    const buildings = t('comparison.differences.building', { name: 'Flat', value: 'ZE' });
    expect(t('comparison.differences.highest', { buildings })).toContain(
      `\u2067${buildings}\u2069`,
    );
  });
});

describe('distances', () => {
  it.each([
    [4.97, '4.9 km'],
    [5, '5.0 km'],
    [0.099, 'under 0.1 km'],
  ])('rounds %d km down to %j', (distanceKm, expected) => {
    expect(english.formatDistance(distanceKm)).toBe(expected);
  });

  it('converts a distance to miles', () => {
    expect(englishMiles.formatDistance(11.84)).toBe('7.3 mi');
  });

  it.each([
    [100, '62 mi'],
    [1, '0.6 mi'],
  ])('converts a radius of %d km to %j', (radiusKm, expected) => {
    expect(englishMiles.formatRadius(radiusKm)).toBe(expected);
  });

  it('converts a GPS accuracy to feet', () => {
    expect(englishMiles.formatShortDistance(18)).toBe('59 ft');
  });

  it.each([
    [21.4, '21 mm a year'],
    [1.55, '1.6 mm a year'],
    [0.004, '0.004 mm a year'],
    [2, '2 mm a year'],
  ])('shows a slip rate of %d as %j', (mmPerYear, expected) => {
    expect(english.formatSlipRate(mmPerYear)).toBe(expected);
  });
});

describe('formats', () => {
  it('uses the decimal separator of the language', () => {
    expect(createTranslator('de', 'KM').formatNumber(1234.5, 1)).toBe('1.234,5');
  });

  it('shows a renormalised weight to one decimal', () => {
    expect(english.formatPercent(0.2 / 0.9)).toBe('22.2%');
  });

  it.each(LANGUAGES)('keeps the date Gregorian in %s', (language) => {
    expect(createTranslator(language, 'KM').formatDate('2027-01-10T12:00:00Z')).toContain('2027');
  });

  it('upper-cases the Turkish i with its dot', () => {
    expect(createTranslator('tr', 'KM').toUpperCase('gizlilik')).toBe('GİZLİLİK');
  });

  it('joins a list', () => {
    expect(english.formatList(['A', 'B', 'C'])).toBe('A, B and C');
  });

  it('keeps coordinates left-to-right in Arabic', () => {
    expect(createTranslator('ar', 'KM').formatCoordinates({ lat: -12.05, lon: -77.04 })).toBe(
      '\u206612.0500° S, 77.0400° W\u2069',
    );
  });
});

describe('countries', () => {
  it('names a country in the language', () => {
    expect(createTranslator('tr', 'KM').getCountryName('DE')).toBe('Almanya');
  });

  it.each(LANGUAGES)('lists the 249 assigned codes and Kosovo in %s', (language) => {
    expect(createTranslator(language, 'KM').getCountryCodes()).toHaveLength(250);
  });
});
