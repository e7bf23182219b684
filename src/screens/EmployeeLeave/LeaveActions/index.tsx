import type { LeaveRecords, LeaveRequest } from '@/domain/leave/leaveRequest';

import { useTakeLeave } from '@/hooks/leave/useLeaveMutations';

import { Button } from '@/components/atoms';
import { ButtonRow, DisabledReason } from '@/components/molecules';
import { showSuccessBanner } from '@/components/organisms';

import { sumRemainingDays } from '@/domain/leave/grantUsage';
import {
  findRefusalReason,
  NO_BALANCE_REASON,
} from '@/domain/leave/leaveRequest';
import { formatDate } from '@/domain/time/format';

import { CancelLeaveButton } from '../CancelLeaveButton';

interface LeaveActionsProps {
  days: LeaveRequest['days'];
  employeeId: string;
  records: LeaveRecords;
  selectedDate: string | null;
  /** Decides the balance while no date is selected. */
  balanceDate: string;
}

function findDisabledReason({
  balanceDate,
  days,
  records,
  selectedDate,
}: LeaveActionsProps) {
  if (selectedDate !== null) {
    return findRefusalReason({ date: selectedDate, days }, records);
  }
  return sumRemainingDays(records.grants, balanceDate) === 0
    ? NO_BALANCE_REASON
    : 'Choose a date in the calendar';
}

export function LeaveActions(props: LeaveActionsProps) {
  const { days, employeeId, records, selectedDate: date } = props;
  const bookingMutation = useTakeLeave(employeeId);
  const disabledReason = findDisabledReason(props);

  function bookSelectedDate() {
    if (date !== null) {
      const message = `Leave booked for ${formatDate(date, 'dayMonth')}`;
      bookingMutation.mutate(
        { date, days },
        { onSuccess: () => showSuccessBanner(message) },
      );
    }
  }

  return (
    <>
      {disabledReason !== null && <DisabledReason reason={disabledReason} />}
      <ButtonRow>
        {date !== null && records.leaveDaysByDate.has(date) && (
          <CancelLeaveButton
            date={date}
            employeeId={employeeId}
            records={records}
          />
        )}
        <Button
          isBusy={bookingMutation.isPending}
          isDisabled={disabledReason !== null}
          label="Take Leave"
          onPress={bookSelectedDate}
        />
      </ButtonRow>
    </>
  );
}
