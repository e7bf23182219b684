import type { SqlExecutor } from '@/data/database';
import type { BackupTable } from '@/domain/backup/records';
import type { SqlRow } from '@/platform/database';
import type { AppServices } from '@/services/appServices';
import type { FaceTemplate } from '@/services/face/faceTemplates';
import type { ExportFile } from '@/services/files/createExportFile';
import type { ProgressListener } from '@/utils/scheduling';

import { Buffer } from 'buffer';

import { countBackedUpRows, scanTable } from '@/data/backupRepository';
import { BACKUP_TABLES } from '@/domain/backup/records';
import { formatClockTime } from '@/domain/time/format';
import { getLocalNow } from '@/services/clock/localNow';
import { readFaceCipher } from '@/services/face/faceKey';
import {
  encodeVectors,
  readFaceTemplates,
} from '@/services/face/faceTemplates';
import { createExportFile } from '@/services/files/createExportFile';
import { splitIntoBatches } from '@/utils/collections';
import { yieldToEventLoop } from '@/utils/scheduling';

import { createChunkWriter } from './chunks';
import { createHeader, deriveBackupCipher } from './header';
import { encodeRecords, END_MARKER } from './recordChunks';

const RECORDS_PER_CHUNK = 1000;
const TEMPLATES_PER_CHUNK = 25;

export type BackupServices = Pick<
  AppServices,
  'clock' | 'crypto' | 'database' | 'files' | 'keyStore'
>;

export interface BackupExport {
  exportedAt: number;
  file: ExportFile;
  /** The faces that are not in the file, because the device key cannot decrypt them. */
  omittedFaceCount: number;
}

function encodeTemplate(template: FaceTemplate): SqlRow {
  const vectors = Buffer.from(encodeVectors(template.vectors));
  return { ...template, vectors: vectors.toString('base64') };
}

/** Passes every record to `onRecords`, with `templates` in place of their encrypted rows. */
async function scanRecords(
  transaction: SqlExecutor,
  templates: FaceTemplate[],
  onRecords: (table: BackupTable, records: SqlRow[]) => Promise<void>,
): Promise<void> {
  for (const table of BACKUP_TABLES) {
    if (table === 'faceTemplates') {
      for (const batch of splitIntoBatches(templates, TEMPLATES_PER_CHUNK)) {
        await onRecords(table, batch.map(encodeTemplate));
      }
    } else {
      await scanTable(transaction, table, RECORDS_PER_CHUNK, (rows) =>
        onRecords(table, rows),
      );
    }
  }
}

/** Writes one consistent snapshot of all data to a file that `passphrase` encrypts. */
export async function exportBackup(
  services: BackupServices,
  passphrase: string,
  onProgress?: ProgressListener,
): Promise<BackupExport> {
  const { clock, crypto, database, files } = services;
  const { date, time: exportedAt, utcOffsetMin } = getLocalNow(clock);
  const nameParts = [
    'Clockface backup',
    date,
    formatClockTime(exportedAt, utcOffsetMin),
  ];
  const header = createHeader(crypto);
  const cipher = await deriveBackupCipher(crypto, header, passphrase);
  const faceCipher = await readFaceCipher(services);
  const file = await createExportFile(files, nameParts, 'clockface');
  const writeChunk = createChunkWriter({ cipher, file, header });

  return database.runTransaction(async (transaction) => {
    const { templates, unreadableCount } = await readFaceTemplates(
      transaction,
      faceCipher,
    );
    const totalCount = await countBackedUpRows(transaction);
    let writtenCount = 0;
    await file.append(header);
    await writeChunk({ exportedAt });
    await scanRecords(transaction, templates, async (table, records) => {
      await writeChunk(encodeRecords(table, records));
      writtenCount += records.length;
      onProgress?.(writtenCount / totalCount);
      await yieldToEventLoop();
    });
    await writeChunk(END_MARKER);
    return { exportedAt, file, omittedFaceCount: unreadableCount };
  });
}
