import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useEmployeeLeave } from '@/hooks/leave/useLeaveQueries';

import { SegmentedControl } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { summarizeLeave } from '@/domain/leave/summarizeLeave';
import { getMonthRange, isDateInRange } from '@/domain/time/dates';

import { BalanceCard } from './BalanceCard';
import { GrantList } from './GrantList';
import { LeaveActions } from './LeaveActions';
import { LeaveCalendar } from './LeaveCalendar';

const LENGTH_OPTIONS = [
  { label: 'Full day', value: 'full' },
  { label: 'Half day', value: 'half' },
] as const;

/** Serves the administrator and, as `MyLeave`, the owner of a personal device, who cannot change grants. */
export function EmployeeLeaveScreen({
  route,
}: ScreenProps<'EmployeeLeave' | 'MyLeave'>) {
  const { employeeId } = route.params;
  const isAdmin = route.name === 'EmployeeLeave';
  const today = useLocalNow().date;
  const [month, setMonth] = useState(getMonthRange(route.params.date ?? today));
  const [selectedDate, setSelectedDate] = useState(route.params.date ?? null);
  const [length, setLength] = useState<'full' | 'half'>('full');
  const leaveQuery = useEmployeeLeave(employeeId, month);
  const adminTitle = leaveQuery.data
    ? `Leave · ${leaveQuery.data.employee.name}`
    : 'Leave';

  function showMonth(date: string) {
    setMonth(getMonthRange(date));
    setSelectedDate(null);
  }

  return (
    <ScreenLayout
      footer={
        leaveQuery.data && (
          <LeaveActions
            balanceDate={isDateInRange(today, month) ? today : month.startDate}
            days={length === 'full' ? 1 : 0.5}
            employeeId={employeeId}
            records={leaveQuery.data.records}
            selectedDate={selectedDate}
          />
        )
      }
      title={isAdmin ? adminTitle : 'My leave'}
    >
      <QueryContent query={leaveQuery}>
        {({ isGrantListExpanded, records }) => (
          <>
            <BalanceCard summary={summarizeLeave(records.grants, today)} />
            <GrantList
              employeeId={employeeId}
              grants={records.grants}
              isEditable={isAdmin}
              isExpanded={isGrantListExpanded}
              today={today}
            />
            <LeaveCalendar
              month={month}
              onMonthChange={showMonth}
              onSelect={setSelectedDate}
              records={records}
              selectedDate={selectedDate}
              today={today}
            >
              <SegmentedControl
                label="Length of leave"
                onChange={setLength}
                options={LENGTH_OPTIONS}
                value={length}
              />
            </LeaveCalendar>
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
