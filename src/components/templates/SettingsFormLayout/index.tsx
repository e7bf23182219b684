import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { DisabledReason, ErrorNotice } from '@/components/molecules';
import { UnsavedChangesGuard } from '@/components/organisms';

import { ScreenLayout } from '../ScreenLayout';

interface SettingsFormLayoutProps {
  children: ReactNode;
  /** Disables the Save button. */
  disabledReason?: string;
  isDirty: boolean;
  /** The write that `onSave` starts. Its success leaves the screen. */
  mutation: { error: unknown; isPending: boolean; isSuccess: boolean };
  onSave: () => unknown;
  title: string;
}

export function SettingsFormLayout({
  children,
  disabledReason,
  isDirty,
  mutation,
  onSave,
  title,
}: SettingsFormLayoutProps) {
  const isDisabled = disabledReason !== undefined;
  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          {isDisabled && <DisabledReason reason={disabledReason} />}
          <Button
            isBusy={mutation.isPending}
            isDisabled={isDisabled}
            label="Save"
            onPress={onSave}
          />
        </>
      }
      title={title}
    >
      {children}
      <UnsavedChangesGuard isDirty={isDirty} isSaved={mutation.isSuccess} />
    </ScreenLayout>
  );
}
