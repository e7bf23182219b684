import type { SqlExecutor } from '@/data/database';
import type { ExportFile } from '@/services/files/createExportFile';
import type { ProgressListener } from '@/utils/scheduling';
import type { ReportQuery } from './reportBatches';
import type { ExportServices } from './reportFile';

import { countReportRecords } from '@/data/reportRepository';
import { UserError } from '@/utils/errors';
import { formatNumber } from '@/utils/text';

import { loadAuditedReports } from './loadAuditedReports';
import {
  isReportListed,
  listQueryEmployees,
  processEmployeeBatches,
} from './reportBatches';
import { createReportFile, loadExportContext } from './reportFile';
import { createReportWorkbook } from './reportWorkbook';

/** `xlsx` builds the whole file in memory, in one blocking call. */
const MAX_RECORD_COUNT = 50_000;

/** The share of the progress bar that precedes that call. */
const LOADING_FRACTION = 0.6;

/** Resolves why `query` is too large for a workbook, or null when it fits. */
export async function findWorkbookRefusal(
  executor: SqlExecutor,
  query: ReportQuery,
): Promise<string | null> {
  const employees = await listQueryEmployees(executor, query);
  const recordCount = await countReportRecords(
    executor,
    employees.map(({ id }) => id),
    query.range,
    MAX_RECORD_COUNT + 1,
  );
  return recordCount > MAX_RECORD_COUNT
    ? `An Excel export holds up to ${formatNumber(MAX_RECORD_COUNT)} punches and leave days. Export CSV, or choose a shorter period or fewer people.`
    : null;
}

export async function exportWorkbook(
  services: ExportServices,
  query: ReportQuery,
  onProgress: ProgressListener = () => undefined,
): Promise<ExportFile> {
  const { database } = services;
  const refusal = await findWorkbookRefusal(database, query);
  if (refusal !== null) {
    throw new UserError(refusal);
  }

  const context = await loadExportContext(services, query);
  const workbook = createReportWorkbook(context);
  await processEmployeeBatches(
    database,
    query,
    (fraction) => onProgress(fraction * LOADING_FRACTION),
    async (employees) => {
      const reports = await loadAuditedReports(database, employees, context);
      for (const report of reports) {
        if (isReportListed(report, query) || report.voidedPunches.length > 0) {
          workbook.appendReport(report);
        }
      }
    },
  );

  const file = await createReportFile(services, query, context, 'xlsx');
  await file.append(workbook.encodeSheets());
  onProgress(1);
  return file;
}
