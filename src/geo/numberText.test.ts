import fc from 'fast-check';

import { parseWholeNumber } from './numberText';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 1000 };
const DIGIT_SETS = ['0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹', '０１２３４５６７８９'];

describe('parseWholeNumber', () => {
  it.each([
    ['ASCII digits', '1994'],
    ['Arabic-Indic digits', '١٩٩٤'],
    ['Persian digits', '۱۹۹۴'],
    ['full-width digits', '１９９４'],
    ['surrounding spaces', ' \u00a01994\u3000'],
    ['direction marks', '\u200f١٩٩٤\u200e'],
  ])('accepts %s', (_description, text) => {
    expect(parseWholeNumber(text)).toBe(1994);
  });

  it.each([
    '',
    ' ',
    '1,994',
    '1.994',
    '19 94',
    '-3',
    '+3',
    '1e3',
    '0x10',
    '6 floors',
    '9'.repeat(20),
  ])('rejects %j', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });

  it('reads any whole number in any supported digit set', () => {
    const property = fc.property(fc.nat(), fc.constantFrom(...DIGIT_SETS), (value, digitSet) => {
      const text = String(value).replace(/\d/g, (digit) => digitSet.charAt(Number(digit)));
      expect(parseWholeNumber(text)).toBe(value);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns null or a non-negative integer for arbitrary text', () => {
    const numberLikeText = fc.string({ unit: fc.constantFrom(...'019٣۴５ .,-+e\u200f') });
    const property = fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), numberLikeText),
      (text) => {
        const value = parseWholeNumber(text);
        expect(value === null || (Number.isSafeInteger(value) && value >= 0)).toBe(true);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
