/**
 * Sequences of number pairs, such as vertices. Each value is quantised to 1 / `scale` and stored as
 * the zigzag varint of its difference from the previous pair's. Sequences decode independently.
 */

import type { SectionReader } from './sections';

export type Pair = [number, number];

export interface PairSequences {
  count: number;
  /** Decodes the sequence at `index`, stopping after `maxLength` pairs. */
  get(index: number, maxLength?: number): Pair[];
}

/** `scale` times the largest magnitude must stay below 2^29. */
export function encodePairSequences(sequences: Pair[][], scale: number): ArrayBufferView[] {
  const offsets = [0];
  const bytes: number[] = [];

  function writeDelta(delta: number): void {
    let zigzag = (delta << 1) ^ (delta >> 31);
    for (; zigzag >= 0x80; zigzag >>>= 7) bytes.push((zigzag & 0x7f) | 0x80);
    bytes.push(zigzag);
  }

  for (const sequence of sequences) {
    let previous: Pair = [0, 0];
    for (const pair of sequence) {
      const quantized: Pair = [Math.round(pair[0] * scale), Math.round(pair[1] * scale)];
      writeDelta(quantized[0] - previous[0]);
      writeDelta(quantized[1] - previous[1]);
      previous = quantized;
    }
    offsets.push(bytes.length);
  }
  return [Uint32Array.of(scale), Uint32Array.from(offsets), Uint8Array.from(bytes)];
}

export function openPairSequences(readSection: SectionReader): PairSequences {
  const scale = readSection(Uint32Array)[0]!;
  const offsets = readSection(Uint32Array);
  const bytes = readSection(Uint8Array);
  let cursor = 0;

  function readDelta(): number {
    let byte = bytes[cursor++]!;
    let zigzag = byte & 0x7f;
    for (let shift = 7; byte >= 0x80; shift += 7) {
      byte = bytes[cursor++]!;
      zigzag |= (byte & 0x7f) << shift;
    }
    return (zigzag >>> 1) ^ -(zigzag & 1);
  }

  return {
    count: offsets.length - 1,
    get(index, maxLength = Infinity) {
      const endOffset = offsets[index + 1]!;
      const pairs: Pair[] = [];
      let first = 0;
      let second = 0;
      cursor = offsets[index]!;
      for (let length = 0; cursor < endOffset && length < maxLength; length++) {
        first += readDelta();
        second += readDelta();
        pairs[length] = [first / scale, second / scale];
      }
      return pairs;
    },
  };
}
