import type { VerifiedBackup } from '@/hooks/backup/useBackupImport';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { useSettings } from '@/context/settings';
import { useImportBackup } from '@/hooks/backup/useBackupImport';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button, ProgressTrack } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { ComparisonCard } from '../ComparisonCard';
import { describeLostPunches, getConfirmationText } from '../importText';

interface SummaryStepProps extends VerifiedBackup {
  adminPin?: string;
  onImported: () => void;
}

export function SummaryStep({
  adminPin,
  backup,
  onImported,
  summary,
}: SummaryStepProps) {
  const navigation = useAppNavigation();
  const { mutation, progress } = useImportBackup(adminPin, onImported);
  const [isConfirming, setIsConfirming] = useState(false);
  const { lastBackupAt } = useSettings();
  const [initialBackupAt] = useState(lastBackupAt);
  const isBackedUp = lastBackupAt !== initialBackupAt && mutation.isIdle;
  const isReplacing = adminPin === undefined;
  const hasRecords =
    summary.deviceCounts.employeeCount > 0 || summary.lostPunchCount > 0;

  return (
    <ScreenLayout
      footer={
        <>
          {isBackedUp && (
            <Notice
              icon={CircleCheck}
              message="This device is backed up."
              tone="success"
            />
          )}
          {hasRecords && !isBackedUp && (
            <Button
              label="Back up this device first"
              onPress={() => navigation.navigate('BackupExport')}
              variant="secondary"
            />
          )}
          <Button
            label="Import this backup"
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
      title="Import a backup"
    >
      {summary.lostPunchCount > 0 && (
        <Notice message={describeLostPunches(summary)} tone="danger" />
      )}
      <ComparisonCard summary={summary} />
      {isReplacing && (
        <Notice message="Importing replaces everything on this device except its admin PIN and recovery code." />
      )}
      {isConfirming && (
        <ConfirmDialog
          {...getConfirmationText(summary, isReplacing)}
          isDestructive={isReplacing}
          mutation={mutation}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => mutation.mutate(backup)}
        >
          {mutation.isPending && (
            <ProgressTrack fraction={progress} label="Importing the backup" />
          )}
        </ConfirmDialog>
      )}
    </ScreenLayout>
  );
}
