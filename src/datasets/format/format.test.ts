import fc from 'fast-check';

import { createDecimalArbitrary, PROPERTY_OPTIONS } from '../../../test/geoArbitraries';
import { encodePairSequences, openPairSequences } from './pairSequences';
import { createSectionReader, isContainerComplete, packSections } from './sections';
import { encodeStringTable, openStringTable } from './stringTable';

describe('sections', () => {
  it('round-trips typed arrays at any byte offset', () => {
    const sectionsArbitrary = fc.tuple(fc.uint8Array(), fc.float64Array(), fc.int16Array());
    fc.assert(
      fc.property(sectionsArbitrary, fc.nat(9), (sections, byteOffset) => {
        const packed = packSections(sections);
        const buffer = new Uint8Array(byteOffset + packed.length);
        buffer.set(packed, byteOffset);
        const readSection = createSectionReader(buffer.subarray(byteOffset));
        const views = [readSection(Uint8Array), readSection(Float64Array), readSection(Int16Array)];
        expect(views.map((view) => [...view])).toEqual(sections.map((section) => [...section]));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('detects truncation at every length', () => {
    const packed = packSections([Uint8Array.of(1, 2, 3), Uint32Array.of(4, 5, 6)]);
    const completeLengths = Array.from({ length: packed.length + 1 }, (_, length) => length).filter(
      (length) => isContainerComplete(packed.subarray(0, length)),
    );
    expect(completeLengths).toEqual([packed.length]);
  });

  it('refuses to open bytes of another format', () => {
    expect(() => createSectionReader(new Uint8Array(64))).toThrow('invalid header');
  });
});

describe('pair sequences', () => {
  it('round-trips values at the scale of the encoding', () => {
    const valueArbitrary = createDecimalArbitrary(-540, 540, 100_000);
    fc.assert(
      fc.property(fc.array(fc.array(fc.tuple(valueArbitrary, valueArbitrary))), (sequences) => {
        const packed = packSections(encodePairSequences(sequences, 100_000));
        const opened = openPairSequences(createSectionReader(packed));
        expect(Array.from({ length: opened.count }, (_, index) => opened.get(index))).toEqual(
          sequences,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('string table', () => {
  it('round-trips any text, including empty and repeated values', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'grapheme' })), (strings) => {
        const values = [...strings, '', ...strings];
        const getValue = openStringTable(
          createSectionReader(packSections(encodeStringTable(values))),
        );
        expect(values.map((_, index) => getValue(index))).toEqual(values);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
