import type { EmployeeReport, ReportDay } from './computeEmployeeReport';
import type { ReportFigures } from './figures';

import { groupItems } from '@/utils/collections';

import { sumFigures } from './figures';

export type DateFigures = Pick<ReportDay, 'date' | 'figures'>;
export type EmployeeFigures = Pick<EmployeeReport, 'employee' | 'figures'>;

/** The totals of many employees. It keeps no punches, so its size does not grow with the employee-days. */
export interface ReportOverview {
  /** In no particular order. */
  dates: DateFigures[];
  employees: EmployeeFigures[];
  figures: ReportFigures;
}

export const EMPTY_OVERVIEW: ReportOverview = {
  dates: [],
  employees: [],
  figures: sumFigures([]),
};

/** Returns `overview` with `reports` added to it. */
export function extendOverview(
  overview: ReportOverview,
  reports: EmployeeReport[],
): ReportOverview {
  const itemsByDate = groupItems(
    overview.dates.concat(...reports.map(({ days }) => days)),
    ({ date }) => date,
  );
  return {
    dates: Array.from(itemsByDate, ([date, items]) => ({
      date,
      figures: sumFigures(items),
    })),
    employees: [
      ...overview.employees,
      ...reports.map(({ employee, figures }) => ({ employee, figures })),
    ],
    figures: sumFigures([overview, ...reports]),
  };
}
