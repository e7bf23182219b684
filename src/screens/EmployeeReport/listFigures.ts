import type { Figure } from '@/components/organisms/reports/FigureList';
import type { EmployeeReport } from '@/domain/reports/computeEmployeeReport';

import { listOvertimeFigures } from '@/components/organisms/reports/figureLabels';

import { formatDate } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

export function listFigures(report: EmployeeReport, endDate: string): Figure[] {
  const { cumulativeLeaveDays, figures, remainingLeaveDays } = report;
  return [
    { label: 'Days worked', value: String(figures.workedDayCount) },
    ...listOvertimeFigures(figures),
    {
      label: 'Leave used in this period',
      value: formatCount(figures.leaveDays, 'day'),
    },
    {
      label: 'Cumulative leave used',
      value: formatCount(cumulativeLeaveDays, 'day'),
    },
    {
      label: `Leave remaining on ${formatDate(endDate, 'dayMonth')}`,
      value: formatCount(remainingLeaveDays, 'day'),
    },
  ];
}
