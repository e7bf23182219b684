import type { EmployeeFields } from '@/domain/employees/schemas';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSaveEmployee } from '@/hooks/employees/useEmployeeMutations';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { ErrorNotice, FormTextField, Notice } from '@/components/molecules';
import { UnsavedChangesGuard } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { employeeSchema } from '@/domain/employees/schemas';
import { CodeConflictError } from '@/services/employees/employeeWrites';

interface EmployeeEditorProps {
  /** Undefined for a new employee. */
  employeeId: string | undefined;
  initialFields: EmployeeFields;
  title: string;
}

export function EmployeeEditor({
  employeeId,
  initialFields,
  title,
}: EmployeeEditorProps) {
  const navigation = useAppNavigation();
  const saveMutation = useSaveEmployee(employeeId);
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues: initialFields,
    resolver: zodResolver(employeeSchema),
  });
  const isNew = employeeId === undefined;
  const hasCodeConflict = saveMutation.error instanceof CodeConflictError;

  function showCodeConflict(error: Error) {
    if (error instanceof CodeConflictError) {
      setError('code', { message: error.message }, { shouldFocus: true });
    }
  }

  const submitForm = handleSubmit((fields) =>
    saveMutation.mutate(fields, { onError: showCodeConflict }),
  );

  function leaveForm() {
    if (isNew && saveMutation.data) {
      navigation.replace('EmployeeDetail', { employeeId: saveMutation.data });
    } else {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      footer={
        <>
          {!hasCodeConflict && <ErrorNotice error={saveMutation.error} />}
          <Button
            isBusy={saveMutation.isPending}
            label="Save"
            onPress={submitForm}
          />
        </>
      }
      title={title}
    >
      <FormTextField
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={isNew}
        control={control}
        enterKeyHint="next"
        label="Name"
        name="name"
        onSubmitEditing={() => setFocus('code')}
        submitBehavior="submit"
      />
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        enterKeyHint="done"
        hint="Shown on their card and in reports. Use their payroll number if they have one."
        label="Code"
        name="code"
        onSubmitEditing={() => submitForm()}
      />
      {isNew && (
        <Notice message="Next, you can enrol their face, issue a QR card or set a PIN." />
      )}
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={saveMutation.isSuccess}
        onSaved={leaveForm}
      />
    </ScreenLayout>
  );
}
