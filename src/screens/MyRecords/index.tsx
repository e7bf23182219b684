import type { WorkDay } from '@/domain/attendance/types';
import type { ReportDay } from '@/domain/reports/computeEmployeeReport';

import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';

import { useSettings } from '@/context/settings';
import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useReportExport } from '@/hooks/reports/useReportExport';
import { useMyRecords } from '@/hooks/reports/useReportQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { ButtonRow, StateMessage } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ReportDayList } from '@/components/organisms/reports/ReportDayList';
import { ReportExportSheet } from '@/components/organisms/reports/ReportExportSheet';
import { ReportPeriodStepper } from '@/components/organisms/reports/ReportPeriodStepper';
import { ReportSkeleton } from '@/components/organisms/reports/ReportSkeleton';
import { ScreenLayout } from '@/components/templates';

import { getMonthPeriod } from '@/domain/reports/periods';

import { DayPunchesSheet } from './DayPunchesSheet';
import { MonthCard } from './MonthCard';

function OwnerRecords({ employeeId }: { employeeId: string }) {
  const navigation = useAppNavigation();
  const today = useLocalNow().date;
  const [period, setPeriod] = useState(() => getMonthPeriod(today));
  const [selectedDay, setSelectedDay] = useState<WorkDay | null>(null);
  const { range } = period;
  const recordsQuery = useMyRecords(employeeId, range);
  const { fileExport, startWorkbookExport } = useReportExport({
    employeeIds: [employeeId],
    range,
  });

  function openDay({ date, workDay }: ReportDay) {
    if (workDay) {
      setSelectedDay(workDay);
    } else {
      navigation.navigate('MyLeave', { date, employeeId });
    }
  }

  return (
    <ScreenLayout
      footer={
        <ButtonRow>
          <Button
            label="Share month"
            onPress={startWorkbookExport}
            variant="secondary"
          />
          <Button
            label="Take Leave"
            onPress={() => navigation.navigate('MyLeave', { employeeId })}
          />
        </ButtonRow>
      }
      hasOwnScrolling
      title="My records"
    >
      <ReportPeriodStepper onChange={setPeriod} period={period} />
      <QueryContent query={recordsQuery} skeleton={<ReportSkeleton />}>
        {({ balanceDays, report }) => (
          <ReportDayList
            days={report.days}
            emptyState={
              <StateMessage
                icon={CalendarOff}
                message="Your days show here once you clock in or take leave."
                title="Nothing in this month"
              />
            }
            onPressDay={openDay}
            range={range}
          >
            <MonthCard
              balanceDays={balanceDays}
              range={range}
              report={report}
            />
          </ReportDayList>
        )}
      </QueryContent>
      {selectedDay && (
        <DayPunchesSheet
          onClose={() => setSelectedDay(null)}
          workDay={selectedDay}
        />
      )}
      <ReportExportSheet
        figures={recordsQuery.data?.report.figures}
        fileExport={fileExport}
        title="Share month"
      />
    </ScreenLayout>
  );
}

export function MyRecordsScreen() {
  const { ownerEmployeeId } = useSettings();
  return ownerEmployeeId === null ? null : (
    <OwnerRecords employeeId={ownerEmployeeId} />
  );
}
