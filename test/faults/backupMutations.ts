import fc from 'fast-check';

import { HEADER_BYTE_LENGTH } from '@/services/backup/header';

/** The length field and the IV. */
const CHUNK_PREFIX_BYTE_LENGTH = 16;

/** Returns the header of a backup file, followed by each of its chunks. */
export function splitBackup(bytes: Buffer): Buffer[] {
  const parts = [bytes.subarray(0, HEADER_BYTE_LENGTH)];
  let offset = HEADER_BYTE_LENGTH;
  while (offset < bytes.length) {
    const endOffset =
      offset + CHUNK_PREFIX_BYTE_LENGTH + bytes.readUInt32BE(offset);
    parts.push(bytes.subarray(offset, endOffset));
    offset = endOffset;
  }
  return parts;
}

/** Generates files that differ from `bytes` by one changed byte range or one misplaced chunk. */
export function createMutationArbitrary(bytes: Buffer) {
  const parts = splitBackup(bytes);
  const offset = fc.nat(bytes.length - 1);
  const partIndex = fc.nat(parts.length - 1);
  const insertion = fc.uint8Array({ minLength: 1 });
  const spliceBytes = (
    start: number,
    deleteCount: number,
    insertedBytes = new Uint8Array(),
  ) =>
    Buffer.concat([
      bytes.subarray(0, start),
      insertedBytes,
      bytes.subarray(start + deleteCount),
    ]);

  return fc.oneof(
    fc
      .tuple(offset, fc.nat(7))
      .map(([start, bit]) =>
        spliceBytes(start, 1, Uint8Array.of(bytes[start] ^ (1 << bit))),
      ),
    fc
      .tuple(offset, insertion)
      .map(([start, insertedBytes]) => spliceBytes(start, 0, insertedBytes)),
    fc
      .tuple(offset, fc.integer({ max: 64, min: 1 }))
      .map(([start, deleteCount]) => spliceBytes(start, deleteCount)),
    offset.map((start) => spliceBytes(start, bytes.length)),
    insertion.map((insertedBytes) =>
      spliceBytes(bytes.length, 0, insertedBytes),
    ),
    partIndex.map((index) => Buffer.concat(parts.toSpliced(index, 1))),
    partIndex.map((index) =>
      Buffer.concat(parts.toSpliced(index, 0, parts[index])),
    ),
    fc
      .uniqueArray(partIndex, { maxLength: 2, minLength: 2 })
      .map(([left, right]) =>
        Buffer.concat(parts.with(left, parts[right]).with(right, parts[left])),
      ),
  );
}
