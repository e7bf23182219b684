import type { SqlExecutor } from './database';

import { replaceRow } from './sql';

export interface FaceTemplateRow {
  /** When the employee accepted the enrolment notice. */
  consentAt: number;
  employeeId: string;
  enrolledAt: number;
  iv: Uint8Array;
  modelId: string;
  /** AES-256-GCM ciphertext. */
  vectors: Uint8Array;
}

export function listFaceTemplateRows(
  executor: SqlExecutor,
): Promise<FaceTemplateRow[]> {
  return executor.execute<FaceTemplateRow>(
    `SELECT employeeId, modelId, vectors, iv, consentAt, enrolledAt
     FROM faceTemplates ORDER BY employeeId`,
  );
}

export async function countFaceTemplates(
  executor: SqlExecutor,
): Promise<number> {
  const [{ count }] = await executor.execute<{ count: number }>(
    'SELECT count(*) AS count FROM faceTemplates',
  );
  return count;
}

/** Replaces the employee's previous template, if any. */
export function saveFaceTemplateRow(
  executor: SqlExecutor,
  row: FaceTemplateRow,
): Promise<void> {
  return replaceRow(executor, 'faceTemplates', row);
}

export async function deleteFaceTemplate(
  executor: SqlExecutor,
  employeeId: string,
): Promise<void> {
  await executor.execute('DELETE FROM faceTemplates WHERE employeeId = ?', [
    employeeId,
  ]);
}

export async function deleteAllFaceTemplates(
  executor: SqlExecutor,
): Promise<void> {
  await executor.execute('DELETE FROM faceTemplates');
}
