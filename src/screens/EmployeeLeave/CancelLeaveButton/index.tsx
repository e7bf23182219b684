import type { LeaveRecords } from '@/domain/leave/leaveRequest';

import { useState } from 'react';

import {
  useCancelLeave,
  useShortenLeave,
} from '@/hooks/leave/useLeaveMutations';

import { Button, LinkButton } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';

import { formatDate } from '@/domain/time/format';

interface CancelLeaveButtonProps {
  date: string;
  employeeId: string;
  records: LeaveRecords;
}

/** Its parent unmounts it once `date` has no leave, which also closes the dialog. */
export function CancelLeaveButton({
  date,
  employeeId,
  records,
}: CancelLeaveButtonProps) {
  const cancelMutation = useCancelLeave(employeeId);
  const shortenMutation = useShortenLeave(employeeId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <Button
        label="Cancel leave"
        onPress={() => setIsConfirming(true)}
        variant="secondary"
      />
      {isConfirming && (
        <ConfirmDialog
          cancelLabel="Keep it"
          confirmLabel="Cancel leave"
          isDestructive
          message="It will no longer count as paid leave, and goes back to the grant it came from."
          mutation={cancelMutation}
          onCancel={closeDialog}
          onConfirm={() => cancelMutation.mutate(date)}
          title={`Cancel leave on ${formatDate(date, 'dayMonth')}?`}
        >
          {records.punchedDates.has(date) && (
            <Notice
              message="This date has punches, so leave can’t be booked on it again."
              tone="warning"
            />
          )}
          {records.leaveDaysByDate.get(date) === 1 && (
            <LinkButton
              label="Make it a half day instead"
              onPress={() =>
                shortenMutation.mutate(date, { onSuccess: closeDialog })
              }
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
