import type { ScreenProps } from '@/navigation/types';

import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { useEmployee } from '@/hooks/employees/useEmployees';
import { useEmployeeReport } from '@/hooks/reports/useReportQueries';

import { Card } from '@/components/atoms';
import { StateMessage, StatRow } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ExportButtons } from '@/components/organisms/reports/ExportButtons';
import { listHourStats } from '@/components/organisms/reports/figureLabels';
import { FigureList } from '@/components/organisms/reports/FigureList';
import { FixDaysCard } from '@/components/organisms/reports/FixDaysCard';
import { HoursChart } from '@/components/organisms/reports/HoursChart';
import { ReportDayList } from '@/components/organisms/reports/ReportDayList';
import { ReportPeriodStepper } from '@/components/organisms/reports/ReportPeriodStepper';
import { ReportSkeleton } from '@/components/organisms/reports/ReportSkeleton';
import { ScreenLayout } from '@/components/templates';

import { DAY_FLAGS } from '@/domain/attendance/punchLog';

import { listFigures } from './listFigures';

export function EmployeeReportScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeReport'>) {
  const { employeeId, period } = route.params;
  const { range } = period;
  const { data: employee } = useEmployee(employeeId);
  const reportQuery = useEmployeeReport(employeeId, range);

  return (
    <ScreenLayout
      footer={
        <ExportButtons
          figures={reportQuery.data?.figures}
          query={{ employeeIds: [employeeId], range }}
        />
      }
      hasOwnScrolling
      title={employee?.name ?? 'Report'}
    >
      <ReportPeriodStepper
        onChange={(newPeriod) => navigation.setParams({ period: newPeriod })}
        period={period}
      />
      <QueryContent query={reportQuery} skeleton={<ReportSkeleton />}>
        {(report) => (
          <ReportDayList
            days={report.days}
            emptyState={
              <StateMessage
                icon={CalendarOff}
                message="There are no punches and no leave. Choose another period."
                title="No hours in this period"
              />
            }
            onPressDay={({ date, workDay }) =>
              navigation.navigate(workDay ? 'WorkDay' : 'EmployeeLeave', {
                date,
                employeeId,
              })
            }
            range={range}
          >
            <Card>
              <StatRow stats={listHourStats(report.figures)} />
              {report.days.length > 0 && (
                <HoursChart dates={report.days} range={range} />
              )}
              <FigureList figures={listFigures(report, range.endDate)} />
            </Card>
            <FixDaysCard
              figures={report.figures}
              onPress={() =>
                navigation.navigate('PunchLog', {
                  employeeId,
                  flags: DAY_FLAGS,
                  range,
                })
              }
            />
          </ReportDayList>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
