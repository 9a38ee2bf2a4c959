import fc from 'fast-check';

import { createTranslator } from '../../i18n/translator';
import { getPdfFileName } from './fileName';

const DATE = new Date(2027, 0, 10, 23, 30).toISOString();
const translator = createTranslator('en', 'KM');

test.each([
  ['Avcılar flat', 'Basalt-Avcılar-flat-2027-01-10.pdf'],
  ['Ko\u0308ln, No. 4', 'Basalt-Köln-No-4-2027-01-10.pdf'],
  ['برج النور', 'Basalt-برج-النور-2027-01-10.pdf'],
  ['東京タワー', 'Basalt-東京タワー-2027-01-10.pdf'],
  ['../../documents/a', 'Basalt-documents-a-2027-01-10.pdf'],
  ['<script>"A" & 100%?#</script>', 'Basalt-script-A-100-script-2027-01-10.pdf'],
  ['flat\u202efdp.exe', 'Basalt-flat-fdp-exe-2027-01-10.pdf'],
  ['🏠❤️', 'Basalt-2027-01-10.pdf'],
])('names the file for %s', (title, expected) => {
  expect(getPdfFileName(title, DATE, translator)).toBe(expected);
});

test('any title gives one path segment of at most 255 bytes', () => {
  const titles = fc.string({ unit: 'binary', maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(titles, (title) => {
      const fileName = getPdfFileName(title, DATE, translator);
      expect(fileName).toMatch(/^Basalt-[\p{L}\p{M}\p{N}-]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 1, examples: [['𠮷'.repeat(60)]] },
  );
});
