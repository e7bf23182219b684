import type { ExportFile } from '@/services/files/createExportFile';
import type { ProgressListener } from '@/utils/scheduling';
import type { ReportQuery } from './reportBatches';
import type { ExportServices } from './reportFile';

import { DAY_COLUMNS, listDayRows } from '@/domain/reports/export/dayTable';

import { encodeCsvHeader, encodeCsvRows } from './encodeCsv';
import { loadAuditedReports } from './loadAuditedReports';
import { processEmployeeBatches } from './reportBatches';
import { createReportFile, loadExportContext } from './reportFile';

/** Writes one row for each employee-day. Each batch goes straight to the file, so there is no size limit. */
export async function exportCsv(
  services: ExportServices,
  query: ReportQuery,
  onProgress: ProgressListener = () => undefined,
): Promise<ExportFile> {
  const { database } = services;
  const context = await loadExportContext(services, query);
  const file = await createReportFile(services, query, context, 'csv');
  await file.append(encodeCsvHeader(DAY_COLUMNS));
  await processEmployeeBatches(
    database,
    query,
    onProgress,
    async (employees) => {
      const reports = await loadAuditedReports(database, employees, context);
      const rows = reports.flatMap((report) =>
        listDayRows(report, context.deviceMode),
      );
      if (rows.length > 0) {
        await file.append(encodeCsvRows(DAY_COLUMNS, rows));
      }
    },
  );
  return file;
}
