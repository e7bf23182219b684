import { useState } from 'react';

import { useCancelLeave } from '@/hooks/leave/useLeaveMutations';

import { Button } from '@/components/atoms';
import { ConfirmDialog } from '@/components/organisms';

import { formatDate } from '@/domain/time/format';

/** Its parent unmounts it once `date` has no leave, which also closes the dialog. */
export function CancelLeaveButton({
  date,
  employeeId,
}: {
  date: string;
  employeeId: string;
}) {
  const cancelMutation = useCancelLeave(employeeId);
  const [isConfirming, setIsConfirming] = useState(false);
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
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => cancelMutation.mutate(date)}
          title={`Cancel leave on ${formatDate(date, 'dayMonth')}?`}
        />
      )}
    </>
  );
}
