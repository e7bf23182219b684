import type { EmployeeOverview } from '@/services/employees/loadEmployeeOverview';

import { useState } from 'react';

import { useSettings } from '@/context/settings';
import { useDeleteEmployee } from '@/hooks/employees/useEmployeeMutations';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { LinkButton } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { ConfirmDialog, showSuccessBanner } from '@/components/organisms';

import { OWNER_RESTRICTION_MESSAGE } from '@/domain/employees/labels';

import { OpenRecordNotices } from '../OpenRecordNotices';

function describeDeletion({ employee, hasHistory }: EmployeeOverview): string {
  return hasHistory
    ? `The face, PIN and QR card of ${employee.name} are erased for good. Their punches and leave stay in your reports, so code ${employee.code} can’t be used again.`
    : `${employee.name} has never punched or taken leave, so everything about them is erased for good, including any face, PIN, QR card and leave grants.`;
}

export function DeleteAction({ overview }: { overview: EmployeeOverview }) {
  const { employee } = overview;
  const navigation = useAppNavigation();
  const isOwner = useSettings().ownerEmployeeId === employee.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteEmployee(employee.id, () => {
    // The admin session may have ended during the write.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    showSuccessBanner('Employee deleted');
  });

  if (isOwner) {
    return <Notice message={OWNER_RESTRICTION_MESSAGE} />;
  }
  return (
    <>
      <LinkButton
        label="Delete employee"
        onPress={() => setIsConfirming(true)}
        tone="danger"
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel="Delete"
          isDestructive
          message={describeDeletion(overview)}
          mutation={deleteMutation}
          onCancel={() => setIsConfirming(false)}
          onConfirm={deleteMutation.mutate}
          title="Delete this employee?"
        >
          <OpenRecordNotices overview={overview} />
        </ConfirmDialog>
      )}
    </>
  );
}
