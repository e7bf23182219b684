import type { WorkDay } from '@/domain/attendance/types';
import type { WorkDayDetail } from '@/services/attendance/loadWorkDayDetail';

import { zodResolver } from '@hookform/resolvers/zod';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useOverrideBreak } from '@/hooks/attendance/useDayCorrections';

import { Button, LinkButton } from '@/components/atoms';
import { ErrorNotice, FormTextField } from '@/components/molecules';
import { UnsavedChangesGuard } from '@/components/organisms';
import { EmployeeHeading } from '@/components/organisms/attendance/EmployeeHeading';
import { ReasonDialog } from '@/components/organisms/attendance/ReasonDialog';
import { ReasonField } from '@/components/organisms/attendance/ReasonField';
import { ResultCard } from '@/components/organisms/attendance/ResultCard';
import { ScreenLayout } from '@/components/templates';

import {
  computeGapMin,
  computeWorkSpan,
} from '@/domain/attendance/computeWorkSpan';
import { createBreakFormSchema } from '@/domain/attendance/correctionSchemas';
import { formatDate, formatDurationWithUnits } from '@/domain/time/format';

export const BREAK_FORM_TITLE = 'Change the break';

export function BreakEditor({
  day,
  detail,
}: {
  day: WorkDay;
  detail: WorkDayDetail;
}) {
  const { employeeId, hasBreakOverride, rules } = detail;
  const overrideMutation = useOverrideBreak(detail);
  const restoreMutation = useOverrideBreak(detail);
  const [isRestoring, setIsRestoring] = useState(false);
  const schema = createBreakFormSchema(
    day.workedMin + day.breakMin,
    computeGapMin(day.sessions, rules),
  );
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { breakMin: String(day.breakMin), reason: '' },
    mode: 'onChange',
    resolver: zodResolver(schema),
  });
  const { data: breakMin } = schema.shape.breakMin.safeParse(
    useWatch({ control, name: 'breakMin' }),
  );
  const usualSpan = computeWorkSpan(day.sessions, rules, null);

  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={overrideMutation.error} />
          <Button
            isBusy={overrideMutation.isPending || overrideMutation.isSuccess}
            label="Save"
            onPress={handleSubmit((fields) => overrideMutation.mutate(fields))}
          />
        </>
      }
      title={BREAK_FORM_TITLE}
    >
      <EmployeeHeading
        employeeId={employeeId}
        subtitle={formatDate(day.date, 'longWeekdayDate')}
      />
      <FormTextField
        control={control}
        hint={`The day’s whole unpaid break, including any time clocked out. The usual break is ${usualSpan.breakMin} min.`}
        inputMode="numeric"
        label="Break"
        name="breakMin"
        selectTextOnFocus
        unit="min"
      />
      {breakMin !== undefined && (
        <ResultCard
          caption="With this break, the day counts as"
          span={computeWorkSpan(day.sessions, rules, breakMin)}
        />
      )}
      <ReasonField
        control={control}
        name="reason"
        suggestions={['Worked through lunch', 'Took a longer break']}
      />
      {hasBreakOverride && (
        <LinkButton
          icon={Undo2}
          label="Go back to the usual break"
          onPress={() => setIsRestoring(true)}
        />
      )}
      {isRestoring && !restoreMutation.isSuccess && (
        <ReasonDialog
          confirmLabel="Use usual break"
          message={`The break becomes ${usualSpan.breakMin} min, and the day counts as ${formatDurationWithUnits(usualSpan.workedMin)} worked.`}
          mutation={restoreMutation}
          onCancel={() => setIsRestoring(false)}
          onConfirm={(reason) =>
            restoreMutation.mutate({ breakMin: null, reason })
          }
          suggestions={['Changed by mistake']}
          title="Use the usual break?"
        />
      )}
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={overrideMutation.isSuccess || restoreMutation.isSuccess}
      />
    </ScreenLayout>
  );
}
