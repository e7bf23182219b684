import type { InputFile } from '@/platform/files';
import type { AppServices } from '@/services/appServices';
import type { ExportFile } from '@/services/files/createExportFile';

import { Buffer } from 'buffer';

import { TEMPLATE_HEADINGS } from '@/domain/employees/roster/headings';
import { assertByteLength } from '@/domain/employees/roster/limits';
import { createExportFile } from '@/services/files/createExportFile';

export async function readRosterText(file: InputFile): Promise<string> {
  assertByteLength(file.byteLength);
  return Buffer.from(await file.read(0, file.byteLength)).toString();
}

/** The template has no sample person, who could be imported by mistake. Its byte-order mark makes Excel keep UTF-8. */
export async function writeRosterTemplate({
  files,
}: Pick<AppServices, 'files'>): Promise<ExportFile> {
  const file = await createExportFile(files, ['Employee template'], 'csv');
  await file.append(Buffer.from(`\uFEFF${TEMPLATE_HEADINGS.join(',')}\r\n`));
  return file;
}
