import type { EmployeeReport } from '@/domain/reports/computeEmployeeReport';
import type { DateRange } from '@/domain/time/dates';

import { Card } from '@/components/atoms';
import { StatRow } from '@/components/molecules';
import {
  listHourStats,
  listOvertimeFigures,
} from '@/components/organisms/reports/figureLabels';
import { FigureList } from '@/components/organisms/reports/FigureList';
import { HoursChart } from '@/components/organisms/reports/HoursChart';

import { formatNumber } from '@/utils/text';

interface MonthCardProps {
  balanceDays: number;
  range: DateRange;
  report: EmployeeReport;
}

export function MonthCard({ balanceDays, range, report }: MonthCardProps) {
  const { days, figures } = report;
  const [workedStat, ...leaveStats] = listHourStats(figures);
  return (
    <Card>
      <StatRow
        stats={[
          workedStat,
          {
            label: figures.workedDayCount === 1 ? 'Day' : 'Days',
            value: formatNumber(figures.workedDayCount),
          },
          {
            label: 'Leave days left',
            tone: 'link',
            value: formatNumber(balanceDays),
          },
        ]}
      />
      {days.length > 0 && <HoursChart dates={days} range={range} />}
      <FigureList
        figures={[
          ...listOvertimeFigures(figures),
          ...(figures.leaveMin > 0 ? leaveStats : []),
        ]}
      />
    </Card>
  );
}
