import type { ScreenProps } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useRemoveGrant, useSaveGrant } from '@/hooks/leave/useLeaveMutations';

import { Button, LinkButton } from '@/components/atoms';
import { ErrorNotice, FormTextField, Notice } from '@/components/molecules';
import { ConfirmDialog, UnsavedChangesGuard } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { grantSchema } from '@/domain/leave/schemas';
import { formatCount } from '@/utils/text';

import { getDefaultValues } from './defaultValues';
import { ValidityFields } from './ValidityFields';

export function GrantFormScreen({ route }: ScreenProps<'GrantForm'>) {
  const { employeeId, grant } = route.params;
  const today = useLocalNow().date;
  const saveMutation = useSaveGrant(employeeId, grant?.id);
  const removeMutation = useRemoveGrant();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getDefaultValues(grant, today),
    resolver: zodResolver(grantSchema),
  });

  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={saveMutation.error} />
          <Button
            isBusy={saveMutation.isPending || saveMutation.isSuccess}
            label="Save"
            onPress={handleSubmit((fields) => saveMutation.mutate(fields))}
          />
        </>
      }
      title={grant ? 'Correct grant' : 'Add a grant'}
    >
      <FormTextField
        control={control}
        hint="Whole or half days."
        inputMode="decimal"
        label="Days of leave"
        name="days"
        unit="days"
      />
      <ValidityFields control={control} />
      {grant && grant.usedDays > 0 && (
        <Notice
          message={`With ${formatCount(grant.usedDays, 'day')} used, this grant can be corrected but not removed.`}
        />
      )}
      {grant?.usedDays === 0 && (
        <LinkButton
          label="Remove grant"
          onPress={() => setIsConfirmingRemoval(true)}
          tone="danger"
        />
      )}
      {grant && isConfirmingRemoval && !removeMutation.isSuccess && (
        <ConfirmDialog
          confirmLabel="Remove"
          isDestructive
          message={`This takes away ${formatCount(grant.days, 'day')} of unused leave.`}
          mutation={removeMutation}
          onCancel={() => setIsConfirmingRemoval(false)}
          onConfirm={() => removeMutation.mutate(grant.id)}
          title="Remove this grant?"
        />
      )}
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveMutation.isSuccess || removeMutation.isSuccess}
      />
    </ScreenLayout>
  );
}
