import type { PunchType } from '@/domain/attendance/types';
import type { RouteParams } from '@/navigation/types';

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useSavePunch } from '@/hooks/attendance/usePunchCorrections';
import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { ButtonRow, SegmentedControl } from '@/components/molecules';
import { showSuccessBanner, UnsavedChangesGuard } from '@/components/organisms';
import { EmployeeHeading } from '@/components/organisms/attendance/EmployeeHeading';
import { ReasonField } from '@/components/organisms/attendance/ReasonField';
import { ScreenLayout } from '@/components/templates';

import { punchFormSchema } from '@/domain/attendance/correctionSchemas';
import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';
import { PUNCH_TYPES } from '@/domain/attendance/types';

import { getDefaultValues } from '../defaultValues';
import { describePunch } from '../describePunch';
import { EmployeeField } from '../EmployeeField';
import { PunchHistory } from '../PunchHistory';
import { ResultPreview } from '../ResultPreview';
import { TimeFields } from '../TimeFields';
import { VoidButton } from '../VoidButton';

const TYPE_OPTIONS = PUNCH_TYPES.map((value) => ({
  label: PUNCH_ACTION_LABELS[value],
  value,
}));

const EDIT_REASONS = ['Punched late', 'Wrong button'];
const ADD_REASONS: Record<PunchType, string[]> = {
  in: ['Forgot to clock in', 'Worked off site'],
  out: ['Forgot to clock out', 'Worked off site'],
};

export function PunchEditor(params: RouteParams['PunchForm']) {
  const { counterpart, editedPunch } = params;
  const navigation = useAppNavigation();
  const today = useLocalNow().date;
  const saveMutation = useSavePunch(editedPunch?.id);
  const [isVoided, setIsVoided] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getDefaultValues(params, today),
    resolver: zodResolver(punchFormSchema),
  });
  const { field: type } = useController({ control, name: 'type' });
  const knownPunch = editedPunch ?? counterpart;

  /** Shows the work day of the saved punch, unless the form was opened from a row of the log. */
  function leaveScreen() {
    const savedDay = saveMutation.data;
    const previousRoute = navigation.getState().routes.at(-2);
    showSuccessBanner(isVoided ? 'Punch voided' : 'Punch saved');
    if (savedDay && previousRoute?.name === 'WorkDay') {
      navigation.popTo('WorkDay', savedDay);
    } else if (savedDay && !knownPunch) {
      navigation.replace('WorkDay', savedDay);
    } else {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      footer={
        <ButtonRow>
          {editedPunch && (
            <VoidButton
              onVoided={() => setIsVoided(true)}
              punch={editedPunch}
            />
          )}
          <Button
            isBusy={saveMutation.isPending || saveMutation.isSuccess}
            label="Save"
            onPress={handleSubmit((fields) => saveMutation.mutate(fields))}
          />
        </ButtonRow>
      }
      title={editedPunch ? 'Edit punch' : 'Add a punch'}
    >
      {knownPunch ? (
        <EmployeeHeading
          employeeId={knownPunch.employeeId}
          subtitle={describePunch(knownPunch)}
        />
      ) : (
        <EmployeeField control={control} />
      )}
      <SegmentedControl
        label="Type"
        onChange={type.onChange}
        options={TYPE_OPTIONS}
        value={type.value}
      />
      <TimeFields control={control} counterpart={counterpart} />
      <ResultPreview control={control} editedPunch={editedPunch} />
      <ReasonField
        control={control}
        name="reason"
        suggestions={editedPunch ? EDIT_REASONS : ADD_REASONS[type.value]}
      />
      {editedPunch && <PunchHistory punch={editedPunch} />}
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveMutation.isSuccess || isVoided}
        onSaved={leaveScreen}
      />
    </ScreenLayout>
  );
}
