/**
 * The container of every dataset: a Uint32 header [magic, section count, byte length of each
 * section], then the sections, each aligned so that a typed array can view it without a copy.
 */

const MAGIC = 0x544c5342;
const ALIGNMENT_BYTES = 8;
const FIXED_HEADER_BYTES = 8;

interface TypedArrayType<View> {
  BYTES_PER_ELEMENT: number;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): View;
}

/** Returns the next section as a view of `arrayType`, in the order of packing. */
export type SectionReader = <View>(arrayType: TypedArrayType<View>) => View;

function alignOffset(offset: number): number {
  return Math.ceil(offset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

export function packSections(sections: ArrayBufferView[]): Uint8Array {
  const header = Uint32Array.of(
    MAGIC,
    sections.length,
    ...sections.map((section) => section.byteLength),
  );
  const parts = [header, ...sections];
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + alignOffset(part.byteLength), 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += alignOffset(part.byteLength);
  }
  return bytes;
}

/** Whether `bytes` has the container's header and exactly the length that the header declares. */
export function isContainerComplete(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < FIXED_HEADER_BYTES || view.getUint32(0, true) !== MAGIC) return false;
  const headerBytes = FIXED_HEADER_BYTES + 4 * view.getUint32(4, true);
  if (bytes.length < headerBytes) return false;

  let declaredBytes = alignOffset(headerBytes);
  for (let offset = FIXED_HEADER_BYTES; offset < headerBytes; offset += 4) {
    declaredBytes += alignOffset(view.getUint32(offset, true));
  }
  return declaredBytes === bytes.length;
}

export function createSectionReader(bytes: Uint8Array): SectionReader {
  if (!isContainerComplete(bytes)) {
    throw new Error(`Dataset of ${bytes.length} bytes is truncated or has an invalid header`);
  }
  const alignedBytes = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const buffer = alignedBytes.buffer as ArrayBuffer;
  const sectionCount = new Uint32Array(buffer, alignedBytes.byteOffset, 2)[1]!;
  const lengths = new Uint32Array(
    buffer,
    alignedBytes.byteOffset + FIXED_HEADER_BYTES,
    sectionCount,
  );
  let offset = alignOffset(lengths.byteOffset + lengths.byteLength);
  let sectionIndex = 0;

  return (arrayType) => {
    const byteLength = lengths[sectionIndex++]!;
    const section = new arrayType(buffer, offset, byteLength / arrayType.BYTES_PER_ELEMENT);
    offset += alignOffset(byteLength);
    return section;
  };
}
