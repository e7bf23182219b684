import type { ReportQuery } from '@/services/reports/reportBatches';

import { useServices } from '@/context/services';
import { useFileExport } from '@/hooks/files/useFileExport';

import { exportCsv } from '@/services/reports/exportCsv';
import { exportWorkbook } from '@/services/reports/exportWorkbook';

/** Each export reads the database again, never the data on the screen. */
export function useReportExport(query: ReportQuery) {
  const services = useServices();
  const fileExport = useFileExport({ isSharedAtOnce: true });
  return {
    fileExport,
    startCsvExport: () =>
      fileExport.startExport((onProgress) =>
        exportCsv(services, query, onProgress),
      ),
    startWorkbookExport: () =>
      fileExport.startExport((onProgress) =>
        exportWorkbook(services, query, onProgress),
      ),
  };
}
