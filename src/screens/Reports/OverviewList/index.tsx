import type {
  EmployeeFigures,
  ReportOverview,
} from '@/domain/reports/overview';
import type { ReportPeriod } from '@/domain/reports/periods';

import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Avatar, Card, Column } from '@/components/atoms';
import { ListRow, StateMessage, StatRow } from '@/components/molecules';
import { CardList } from '@/components/organisms';
import {
  listHourStats,
  listOvertimeFigures,
} from '@/components/organisms/reports/figureLabels';
import { FigureList } from '@/components/organisms/reports/FigureList';
import { FixDaysCard } from '@/components/organisms/reports/FixDaysCard';
import { HoursChart } from '@/components/organisms/reports/HoursChart';

import { DAY_FLAGS } from '@/domain/attendance/punchLog';
import { getEmployeeStatus } from '@/domain/employees/labels';
import { joinDetails } from '@/domain/reports/labels';
import { formatDuration, formatDurationWithUnits } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

interface OverviewListProps {
  overview: ReportOverview;
  period: ReportPeriod;
}

function describeEmployeeFigures({
  employee,
  figures,
}: EmployeeFigures): string {
  const status = getEmployeeStatus(employee);
  return joinDetails([
    status !== 'Active' && status,
    formatCount(figures.workedDayCount, 'day'),
    figures.leaveMin > 0 &&
      `${formatDurationWithUnits(figures.leaveMin)} leave`,
    figures.overtimeMin > 0 &&
      `${formatDurationWithUnits(figures.overtimeMin)} overtime`,
    figures.flaggedDayCount > 0 && `${figures.flaggedDayCount} to fix`,
    figures.runningShiftCount > 0 && 'Working',
  ]);
}

export function OverviewList({ overview, period }: OverviewListProps) {
  const navigation = useAppNavigation();
  const { dates, employees, figures } = overview;
  const { range } = period;

  function openFlaggedDays() {
    const employeeId =
      employees.length === 1 ? employees[0].employee.id : undefined;
    navigation.navigate('PunchLog', { employeeId, flags: DAY_FLAGS, range });
  }

  function renderRow(row: EmployeeFigures) {
    const { id: employeeId, name } = row.employee;
    return (
      <ListRow
        leading={
          <Avatar
            name={name}
            tone={row.figures.flaggedDayCount > 0 ? 'danger' : 'link'}
          />
        }
        onPress={() =>
          navigation.navigate('EmployeeReport', { employeeId, period })
        }
        subtitle={describeEmployeeFigures(row)}
        title={name}
        value={formatDuration(row.figures.workedMin)}
      />
    );
  }

  if (dates.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <StateMessage
          icon={ChartColumn}
          message="There are no punches and no leave. Choose another period or other people."
          title="No hours in this period"
        />
      </ScrollView>
    );
  }
  return (
    <CardList
      getKey={({ employee }) => employee.id}
      header={
        <Column>
          <Card>
            <StatRow stats={listHourStats(figures)} />
            <HoursChart dates={dates} range={range} />
            <FigureList figures={listOvertimeFigures(figures)} />
          </Card>
          <FixDaysCard figures={figures} onPress={openFlaggedDays} />
        </Column>
      }
      items={employees}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
