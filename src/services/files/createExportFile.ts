import type { FileService, OutputFile } from '@/platform/files';

/** Keeps a name of 4-byte characters under the file systems' limit of 255 bytes. */
const MAX_NAME_PART_LENGTH = 24;

const MIME_TYPES = {
  clockface: 'application/octet-stream',
  csv: 'text/csv',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface ExportFile extends OutputFile {
  fileName: string;
}

/** Reduces `text` to letters, digits and single hyphens. */
function sanitizeNamePart(text: string): string {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_NAME_PART_LENGTH).join('');
}

/** Creates an empty file whose name joins `nameParts`, which may be user text. */
export async function createExportFile(
  files: FileService,
  nameParts: string[],
  extension: keyof typeof MIME_TYPES,
): Promise<ExportFile> {
  const baseName = nameParts.map(sanitizeNamePart).filter(Boolean).join('_');
  const fileName = `${baseName}.${extension}`;
  await files.deleteStaleFiles();
  const file = await files.createOutputFile(fileName, MIME_TYPES[extension]);
  return { ...file, fileName };
}
