import type { CardHolder } from '@/domain/employees/cards';
import type { CaptureOptions } from '@/platform/viewCapture';
import type { AppServices } from '@/services/appServices';
import type { ExportFile } from '@/services/files/createExportFile';
import type { ProgressListener } from '@/utils/scheduling';

import { PAGE_COLUMN_COUNT } from '@/domain/employees/cards';
import { getLocalNow } from '@/services/clock/localNow';
import { createExportFile } from '@/services/files/createExportFile';
import { splitIntoBatches } from '@/utils/collections';

import { buildCardPdf } from './buildCardPdf';
import { ensureQrCards } from './qrCards';

/** Resolves one image of the cards of `holders`, side by side. The system draws the text, so every script works. */
export type CardCapture = (
  holders: CardHolder[],
  format: CaptureOptions['format'],
) => Promise<Uint8Array>;

interface CardServices extends Pick<
  AppServices,
  'clock' | 'crypto' | 'database' | 'files'
> {
  captureCards: CardCapture;
}

/** Each append reaches the native file system as one base64 string. */
const APPEND_BYTE_LENGTH = 1024 * 1024;

export async function writeCardImage(
  { captureCards, files }: CardServices,
  holder: CardHolder,
): Promise<ExportFile> {
  const image = await captureCards([holder], 'png');
  const file = await createExportFile(
    files,
    ['QR card', holder.code, holder.name],
    'png',
  );
  await file.append(image);
  return file;
}

/** Issues the missing cards of `employeeIds`, and writes all their cards to one PDF. */
export async function writeCardPdf(
  services: CardServices,
  employeeIds: string[],
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const holders = await ensureQrCards(services, employeeIds);
  const rows = splitIntoBatches(holders, PAGE_COLUMN_COUNT);
  const rowImages: Uint8Array[] = [];
  for (const row of rows) {
    // pdf-lib embeds a JPEG as it is, but decodes a PNG in JavaScript.
    rowImages.push(await services.captureCards(row, 'jpg'));
    onProgress(rowImages.length / rows.length);
  }

  const pdfBytes = await buildCardPdf(rowImages);
  const { date } = getLocalNow(services.clock);
  const file = await createExportFile(
    services.files,
    ['QR cards', date],
    'pdf',
  );
  for (let offset = 0; offset < pdfBytes.length; offset += APPEND_BYTE_LENGTH) {
    await file.append(pdfBytes.subarray(offset, offset + APPEND_BYTE_LENGTH));
  }
  return file;
}
