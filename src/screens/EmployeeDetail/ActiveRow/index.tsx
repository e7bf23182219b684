import type { EmployeeOverview } from '@/services/employees/loadEmployeeOverview';

import { useState } from 'react';

import { useSetEmployeeActive } from '@/hooks/employees/useEmployeeMutations';

import { SwitchRow } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';

import { OpenRecordNotices } from '../OpenRecordNotices';

export function ActiveRow({ overview }: { overview: EmployeeOverview }) {
  const { employee, futureLeaveDays, shift } = overview;
  const activeMutation = useSetEmployeeActive(employee.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestChange(isActive: boolean) {
    if (!isActive && (shift.status === 'working' || futureLeaveDays > 0)) {
      setIsConfirming(true);
    } else {
      activeMutation.mutate(isActive);
    }
  }

  function confirmDeactivation() {
    setIsConfirming(false);
    activeMutation.mutate(false);
  }

  return (
    <>
      <SwitchRow
        isOn={employee.active}
        onChange={requestChange}
        subtitle={employee.active ? undefined : 'Can’t punch. History is kept.'}
        title="Active"
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel="Deactivate"
          message="They won’t be able to punch until you make them active again."
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmDeactivation}
          title="Deactivate this employee?"
        >
          <OpenRecordNotices overview={overview} />
        </ConfirmDialog>
      )}
    </>
  );
}
