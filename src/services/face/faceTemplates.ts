import type { SqlExecutor } from '@/data/database';
import type { FaceTemplateRow } from '@/data/faceTemplateRepository';
import type { Cipher } from '@/services/crypto/aesGcm';

import { Buffer } from 'buffer';

import {
  listFaceTemplateRows,
  saveFaceTemplateRow,
} from '@/data/faceTemplateRepository';

const FLOAT_BYTE_LENGTH = Float32Array.BYTES_PER_ELEMENT;
const IS_LITTLE_ENDIAN = true;

export interface FaceTemplate extends Omit<FaceTemplateRow, 'iv' | 'vectors'> {
  /** The enrolment embeddings, concatenated. */
  vectors: Float32Array;
}

/** Returns `vectors` as little-endian float32. */
export function encodeVectors(vectors: Float32Array): Uint8Array {
  const view = new DataView(new ArrayBuffer(vectors.byteLength));
  for (let index = 0; index < vectors.length; index++) {
    view.setFloat32(
      index * FLOAT_BYTE_LENGTH,
      vectors[index],
      IS_LITTLE_ENDIAN,
    );
  }
  return new Uint8Array(view.buffer);
}

export function decodeVectors(bytes: Uint8Array): Float32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const vectors = new Float32Array(bytes.byteLength / FLOAT_BYTE_LENGTH);
  for (let index = 0; index < vectors.length; index++) {
    vectors[index] = view.getFloat32(
      index * FLOAT_BYTE_LENGTH,
      IS_LITTLE_ENDIAN,
    );
  }
  return vectors;
}

/** Authenticating the id makes a template unreadable in another employee's row. */
function getAdditionalData(employeeId: string): Uint8Array {
  return new Uint8Array(Buffer.from(employeeId, 'utf8'));
}

/** Encrypts `template` and stores it in place of the employee's previous one. */
export async function storeFaceTemplate(
  executor: SqlExecutor,
  cipher: Cipher,
  { consentAt, employeeId, enrolledAt, modelId, vectors }: FaceTemplate,
): Promise<void> {
  const { ciphertext, iv } = await cipher.encryptBytes(
    encodeVectors(vectors),
    getAdditionalData(employeeId),
  );
  await saveFaceTemplateRow(executor, {
    consentAt,
    employeeId,
    enrolledAt,
    iv,
    modelId,
    vectors: ciphertext,
  });
}

/** Resolves null when `cipher` is null or `row` fails authentication. */
export async function decryptFaceTemplate(
  cipher: Cipher | null,
  { iv, vectors: ciphertext, ...fields }: FaceTemplateRow,
): Promise<FaceTemplate | null> {
  const bytes = await cipher?.decryptBytes(
    { ciphertext, iv },
    getAdditionalData(fields.employeeId),
  );
  return bytes ? { ...fields, vectors: decodeVectors(bytes) } : null;
}

/** Resolves the templates that `cipher` decrypts, and counts the others. */
export async function readFaceTemplates(
  executor: SqlExecutor,
  cipher: Cipher | null,
): Promise<{ templates: FaceTemplate[]; unreadableCount: number }> {
  const rows = await listFaceTemplateRows(executor);
  const results = await Promise.all(
    rows.map((row) => decryptFaceTemplate(cipher, row)),
  );
  const templates = results.filter((template) => template !== null);
  return { templates, unreadableCount: rows.length - templates.length };
}
