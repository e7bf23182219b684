import fc from 'fast-check';

import { listFaceTemplateRows } from '@/data/faceTemplateRepository';
import { getIdentityVector } from '@dev/simulation/identityVectors';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { buildFaceCapture, seedEnrolledEmployee } from '@test/punch/seedFace';

import { enrolFace } from '../enrolFace';
import { readFaceCipher } from '../faceKey';
import {
  decodeVectors,
  encodeVectors,
  readFaceTemplates,
} from '../faceTemplates';

describe('encodeVectors', () => {
  it('writes little-endian float32', () => {
    expect([...encodeVectors(Float32Array.of(1))]).toEqual([0, 0, 0x80, 0x3f]);
  });

  it('is reversed by decodeVectors at any byte offset', () => {
    fc.assert(
      fc.property(
        fc.float32Array({ noNaN: true }),
        fc.nat(7),
        (vectors, byteOffset) => {
          const bytes = new Uint8Array(byteOffset + vectors.byteLength);
          bytes.set(encodeVectors(vectors), byteOffset);

          expect(decodeVectors(bytes.subarray(byteOffset))).toEqual(vectors);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('a stored template', () => {
  let kiosk;
  let amara;

  beforeEach(async () => {
    kiosk = await createKiosk();
    amara = await seedEnrolledEmployee(kiosk, 'Amara');
  });

  it('reaches the database file only as ciphertext', async () => {
    const [{ vectors: ciphertext }] = await listFaceTemplateRows(
      kiosk.database,
    );
    const embeddingBytes = encodeVectors(getIdentityVector('Amara'));

    const fileBytes = Buffer.from(kiosk.sqlite.export());

    expect(fileBytes.includes(ciphertext.subarray(0, 8))).toBe(true);
    expect(fileBytes.includes(embeddingBytes.subarray(0, 8))).toBe(false);
  });

  it('gets a fresh IV when it is replaced', async () => {
    const [firstRow] = await listFaceTemplateRows(kiosk.database);

    await enrolFace(kiosk, amara.id, buildFaceCapture('Amara'));

    const [secondRow] = await listFaceTemplateRows(kiosk.database);
    expect(secondRow.iv).not.toEqual(firstRow.iv);
  });

  it('is unreadable in the row of another employee', async () => {
    const ben = await seedEmployee(kiosk);

    kiosk.sqlite.run('UPDATE faceTemplates SET employeeId = ?', [ben.id]);

    const cipher = await readFaceCipher(kiosk);
    expect(await readFaceTemplates(kiosk.database, cipher)).toEqual({
      templates: [],
      unreadableCount: 1,
    });
  });
});
