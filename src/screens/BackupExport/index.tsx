import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';

import { useBackupExport } from '@/hooks/backup/useBackupExport';

import { Button, Column, Typography } from '@/components/atoms';
import { Notice, PassphraseField } from '@/components/molecules';
import { ExportSheet, UnsavedChangesGuard } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import {
  MIN_PASSPHRASE_LENGTH,
  newPassphraseSchema,
} from '@/domain/backup/passphrase';
import { formatCount } from '@/utils/text';

export function BackupExportScreen() {
  const { fileExport, isDelivered, omittedFaceCount, startBackup } =
    useBackupExport();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { passphrase: '', repeatedPassphrase: '' },
    resolver: zodResolver(newPassphraseSchema),
  });
  const submitForm = handleSubmit(({ passphrase }) => startBackup(passphrase));

  return (
    <ScreenLayout
      footer={
        <Button
          isBusy={fileExport.isWriting}
          label="Create backup"
          onPress={submitForm}
        />
      }
      title="New backup"
    >
      <Column gap={4}>
        <Typography variant="heading">Choose a passphrase</Typography>
        <Typography tone="mutedText">
          It locks the whole file. You’ll need it to import this backup on any
          device.
        </Typography>
      </Column>
      <PassphraseField
        control={control}
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters. A few unrelated words work well.`}
        label="Passphrase"
        name="passphrase"
      />
      <PassphraseField
        control={control}
        label="Repeat the passphrase"
        name="repeatedPassphrase"
        onSubmitEditing={() => void submitForm()}
      />
      <Notice
        icon={KeyRound}
        message="Write it down somewhere safe. Nobody can open the backup without it, and it can’t be reset."
      />
      <ExportSheet fileExport={fileExport} title="Your backup">
        {omittedFaceCount > 0 && (
          <Notice
            message={`${formatCount(omittedFaceCount, 'face is', 'faces are')} missing from this backup, because this device can’t read its face key. Everything else is included.`}
            tone="warning"
          />
        )}
      </ExportSheet>
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={isDelivered && !fileExport.isOpen}
      />
    </ScreenLayout>
  );
}
