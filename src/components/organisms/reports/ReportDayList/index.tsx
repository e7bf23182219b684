import type { ReactElement, ReactNode } from 'react';
import type { ReportDay } from '@/domain/reports/computeEmployeeReport';
import type { DateRange } from '@/domain/time/dates';

import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { Column } from '@/components/atoms';
import { CardList } from '@/components/organisms';

import { getMonthRange } from '@/domain/time/dates';
import { formatDate } from '@/domain/time/format';

import { ReportDayRow } from '../ReportDayRow';

interface ReportDayListProps {
  /** The cards above the days. */
  children: ReactNode;
  /** By date. */
  days: ReportDay[];
  emptyState: ReactElement;
  onPressDay: (day: ReportDay) => void;
  range: DateRange;
}

/** Lists one employee's days, the latest first. */
export function ReportDayList({
  children,
  days,
  emptyState,
  onPressDay,
  range,
}: ReportDayListProps) {
  const today = useLocalNow().date;
  const isWithinOneMonth =
    range.endDate <= getMonthRange(range.startDate).endDate;
  const dateStyle = isWithinOneMonth ? 'weekday' : 'shortWeekdayDate';
  return (
    <CardList
      emptyState={emptyState}
      getKey={({ date }) => date}
      header={<Column>{children}</Column>}
      items={[...days].reverse()}
      renderRow={(day) => (
        <ReportDayRow
          day={day}
          onPress={() => onPressDay(day)}
          title={day.date === today ? 'Today' : formatDate(day.date, dateStyle)}
        />
      )}
    />
  );
}
