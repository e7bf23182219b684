import type { DateRange } from '@/domain/time/dates';
import type { ReportQuery } from '@/services/reports/reportBatches';

import { useState } from 'react';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';
import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { sumRemainingDays } from '@/domain/leave/grantUsage';
import { loadGrantUsages } from '@/services/leave/loadGrantUsages';
import { findWorkbookRefusal } from '@/services/reports/exportWorkbook';
import { loadEmployeeReport } from '@/services/reports/loadEmployeeReports';
import { loadReportOverview } from '@/services/reports/loadReportOverview';

/** A period that is opened again must not show its old totals while it loads. */
const UNCACHED = { gcTime: 0 };

/** `progress` is the completed fraction of the running fetch. A fetch stops when `query` changes. */
export function useReportOverview(query: ReportQuery) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const overviewQuery = useScreenQuery({
    ...UNCACHED,
    queryFn({ signal }) {
      setProgress(0);
      return loadReportOverview(services, query, (fraction) => {
        if (signal.aborted) {
          throw new Error(`signal was aborted at fraction ${fraction}`);
        }
        setProgress(fraction);
      });
    },
    queryKey: ['reports', 'overview', query],
  });
  return { overviewQuery, progress };
}

export function useEmployeeReport(employeeId: string, range: DateRange) {
  const services = useServices();
  const today = useLocalNow().date;
  return useScreenQuery({
    ...UNCACHED,
    queryFn: () => loadEmployeeReport(services, employeeId, range),
    queryKey: ['reports', 'employee', employeeId, range, today],
  });
}

/** `balanceDays` is what can still be booked today, whichever month `range` is. */
export function useMyRecords(employeeId: string, range: DateRange) {
  const services = useServices();
  const today = useLocalNow().date;
  return useScreenQuery({
    ...UNCACHED,
    queryFn: async () => ({
      balanceDays: sumRemainingDays(
        await loadGrantUsages(services.database, [employeeId]),
        today,
      ),
      report: await loadEmployeeReport(services, employeeId, range),
    }),
    queryKey: ['reports', 'myRecords', employeeId, range, today],
  });
}

/** Returns why `query` is too large for a workbook, or null. */
export function useWorkbookRefusal(query: ReportQuery): string | null {
  const { database } = useServices();
  const { data } = useScreenQuery({
    queryFn: () => findWorkbookRefusal(database, query),
    queryKey: ['reports', 'workbookRefusal', query],
  });
  return data ?? null;
}
