import { strFromU8, strToU8 } from 'fflate';

import type { SectionReader } from './sections';

/** Stores each distinct string once, as UTF-8, with a Uint16 reference for each of `values`. */
export function encodeStringTable(values: string[]): ArrayBufferView[] {
  const distinctValues = [...new Set(values)].sort();
  const references = new Map(distinctValues.map((value, index) => [value, index]));
  const offsets = new Uint32Array(distinctValues.length + 1);
  distinctValues.forEach((value, index) => {
    offsets[index + 1] = offsets[index]! + strToU8(value).length;
  });
  return [
    Uint16Array.from(values, (value) => references.get(value)!),
    offsets,
    strToU8(distinctValues.join('')),
  ];
}

/** Returns a function that decodes the value at an index. */
export function openStringTable(readSection: SectionReader): (index: number) => string {
  const references = readSection(Uint16Array);
  const offsets = readSection(Uint32Array);
  const bytes = readSection(Uint8Array);
  return (index) => {
    const reference = references[index]!;
    return strFromU8(bytes.subarray(offsets[reference], offsets[reference + 1]));
  };
}
