import type { ReportOverview } from '@/domain/reports/overview';
import type { ProgressListener } from '@/utils/scheduling';
import type { ReportServices } from './loadEmployeeReports';
import type { ReportQuery } from './reportBatches';

import { EMPTY_OVERVIEW, extendOverview } from '@/domain/reports/overview';

import { loadEmployeeReports } from './loadEmployeeReports';
import { isReportListed, processEmployeeBatches } from './reportBatches';

/** Resolves the totals of `query`. An error that `onProgress` throws stops the work. */
export async function loadReportOverview(
  { clock, database }: ReportServices,
  query: ReportQuery,
  onProgress: ProgressListener = () => undefined,
): Promise<ReportOverview> {
  const now = clock.getTime();
  let overview = EMPTY_OVERVIEW;
  await processEmployeeBatches(
    database,
    query,
    onProgress,
    async (employees) => {
      const reports = await database.runTransaction((transaction) =>
        loadEmployeeReports(transaction, employees, query.range, now),
      );
      overview = extendOverview(
        overview,
        reports.filter((report) => isReportListed(report, query)),
      );
    },
  );
  return overview;
}
