import type { ReactNode } from 'react';
import type { RuleChange } from '@/domain/payRules/versions';
import type { RuleFormProps } from '../RuleFormScreen';

import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalNow } from '@/hooks/clock/useLocalNow';
import { useRuleChange } from '@/hooks/payRules/useRuleChange';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button, Column, ProgressTrack } from '@/components/atoms';
import { ErrorNotice } from '@/components/molecules';
import { showSuccessBanner, UnsavedChangesGuard } from '@/components/organisms';
import { BackdateDialog } from '@/components/organisms/payRules/BackdateDialog';
import { EffectiveDateRow } from '@/components/organisms/payRules/EffectiveDateRow';

import { ScreenLayout } from '../ScreenLayout';

interface RuleFormLayoutProps extends RuleFormProps {
  children: ReactNode;
  /** The `handleSubmit` of react-hook-form. */
  handleSubmit: (
    onValid: (values: RuleChange['values']) => void,
  ) => () => Promise<unknown>;
  isDirty: boolean;
}

/** Adds the effective date, the Save button and their confirmations to the fields of a pay rule form. */
export function RuleFormLayout({
  children,
  handleSubmit,
  history,
  isDirty,
  title,
}: RuleFormLayoutProps) {
  const navigation = useAppNavigation();
  const today = useLocalNow().date;
  // Null follows `today` across midnight.
  const [earlierDate, setEarlierDate] = useState<string | null>(null);
  const effectiveFrom = earlierDate ?? today;
  const flow = useRuleChange();
  const { previewMutation, saveMutation } = flow;
  const isConfirming = previewMutation.isSuccess;
  const isBusy =
    !isConfirming && (previewMutation.isPending || saveMutation.isPending);

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    flow.submitChange({ effectiveFrom, values });
  });

  function leaveScreen() {
    showSuccessBanner('Rules saved');
    navigation.goBack();
  }

  const footer = (
    <>
      {!isConfirming && (
        <ErrorNotice error={previewMutation.error ?? saveMutation.error} />
      )}
      {isBusy && (
        <ProgressTrack
          fraction={flow.progress}
          label="Checking recorded days"
        />
      )}
      <Column gap={0}>
        {history.hasRecords && (
          <EffectiveDateRow
            onChange={(date) => setEarlierDate(date < today ? date : null)}
            today={today}
            value={effectiveFrom}
          />
        )}
        <Button isBusy={isBusy} label="Save" onPress={submitForm} />
      </Column>
    </>
  );

  return (
    <ScreenLayout footer={footer} title={title}>
      {children}
      {isConfirming && !saveMutation.isSuccess && (
        <BackdateDialog
          change={previewMutation.variables}
          changedDayCount={previewMutation.data}
          flow={flow}
          history={history}
        />
      )}
      <UnsavedChangesGuard
        isDirty={isDirty || earlierDate !== null}
        isSaved={saveMutation.isSuccess}
        onSaved={leaveScreen}
      />
    </ScreenLayout>
  );
}
