import { useState } from 'react';

import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { usePayRules } from '@/hooks/payRules/usePayRules';
import { useReportOverview } from '@/hooks/reports/useReportQueries';

import { Column, ProgressTrack, Row } from '@/components/atoms';
import { FilterChip } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ExportButtons } from '@/components/organisms/reports/ExportButtons';
import { ReportPeriodStepper } from '@/components/organisms/reports/ReportPeriodStepper';
import { ReportSkeleton } from '@/components/organisms/reports/ReportSkeleton';
import { ScreenLayout } from '@/components/templates';

import { getMonthPeriod, PERIOD_KIND_LABELS } from '@/domain/reports/periods';

import { EmployeeFilter } from './EmployeeFilter';
import { OverviewList } from './OverviewList';
import { PeriodSheet } from './PeriodSheet';

export function ReportsScreen() {
  const today = useLocalNow().date;
  const [period, setPeriod] = useState(() => getMonthPeriod(today));
  const [employeeIds, setEmployeeIds] = useState<string[] | null>(null);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const payRules = usePayRules().data?.versions;
  const query = { employeeIds, range: period.range };
  const { overviewQuery, progress } = useReportOverview(query);
  // A report of a single batch goes from 0 to 1 at once, and needs no progress bar.
  const isInProgress = overviewQuery.isFetching && progress > 0 && progress < 1;

  return (
    <ScreenLayout
      footer={
        <ExportButtons figures={overviewQuery.data?.figures} query={query} />
      }
      hasOwnScrolling
      headerAction={
        <FilterChip
          isActive={false}
          label={PERIOD_KIND_LABELS[period.kind]}
          onPress={() => setIsPeriodSheetOpen(true)}
        />
      }
      title="Reports"
    >
      <Row gap={8}>
        <Column isFlexible>
          <ReportPeriodStepper onChange={setPeriod} period={period} />
        </Column>
        <EmployeeFilter onChange={setEmployeeIds} selectedIds={employeeIds} />
      </Row>
      {isInProgress && (
        <ProgressTrack fraction={progress} label="Adding up hours" />
      )}
      <QueryContent query={overviewQuery} skeleton={<ReportSkeleton />}>
        {(overview) => <OverviewList overview={overview} period={period} />}
      </QueryContent>
      {isPeriodSheetOpen && payRules && (
        <PeriodSheet
          onClose={() => setIsPeriodSheetOpen(false)}
          onSubmit={setPeriod}
          payRules={payRules}
          period={period}
        />
      )}
    </ScreenLayout>
  );
}
