import type { CardHolder } from '@/domain/employees/cards';

import { useServices } from '@/context/services';
import { useFileExport } from '@/hooks/files/useFileExport';

import { writeCardImage, writeCardPdf } from '@/services/employees/cardFiles';

import { useCardCapture } from './useCardCapture';

/** Shares cards as files. `CardCaptureHost` takes `captureRequest`, and `ExportSheet` takes `fileExport`. */
export function useCardExport() {
  const services = useServices();
  const { captureCards, request } = useCardCapture();
  const fileExport = useFileExport({ isSharedAtOnce: true });
  const cardServices = { ...services, captureCards };

  function shareImage(holder: CardHolder) {
    fileExport.startExport(() => writeCardImage(cardServices, holder));
  }

  function sharePdf(employeeIds: string[]) {
    fileExport.startExport((onProgress) =>
      writeCardPdf(cardServices, employeeIds, onProgress),
    );
  }

  return { captureRequest: request, fileExport, shareImage, sharePdf };
}
