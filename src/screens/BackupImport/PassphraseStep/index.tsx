import type { VerifiedBackup } from '@/hooks/backup/useBackupImport';
import type { LockedBackup } from '@/services/backup/openBackup';

import { zodResolver } from '@hookform/resolvers/zod';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useForm } from 'react-hook-form';

import { useVerifyBackup } from '@/hooks/backup/useBackupImport';

import { Button, IconCircle, ProgressTrack } from '@/components/atoms';
import {
  ErrorNotice,
  ListCard,
  ListRow,
  PassphraseField,
} from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { existingPassphraseSchema } from '@/domain/backup/passphrase';

interface PassphraseStepProps {
  backup: LockedBackup;
  onChangeFile: () => void;
  onVerified: (verifiedBackup: VerifiedBackup) => void;
}

export function PassphraseStep({
  backup,
  onChangeFile,
  onVerified,
}: PassphraseStepProps) {
  const { mutation, progress } = useVerifyBackup(backup);
  const { control, handleSubmit } = useForm({
    defaultValues: { passphrase: '' },
    resolver: zodResolver(existingPassphraseSchema),
  });
  const submitForm = handleSubmit(({ passphrase }) =>
    mutation.mutate(passphrase, { onSuccess: (result) => onVerified(result) }),
  );

  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          {mutation.isPending && (
            <ProgressTrack fraction={progress} label="Checking the backup" />
          )}
          <Button
            isBusy={mutation.isPending}
            label={mutation.isPending ? 'Checking the backup…' : 'Open backup'}
            onPress={submitForm}
          />
        </>
      }
      title="Import a backup"
    >
      <ListCard>
        <ListRow
          hasChevron={false}
          leading={<IconCircle icon={FileLock} />}
          onPress={onChangeFile}
          subtitle={backup.file.name}
          title="Backup file"
          value="Change"
          valueTone="link"
        />
      </ListCard>
      <PassphraseField
        control={control}
        hint="The one chosen when this backup was made."
        label="Passphrase"
        name="passphrase"
        onSubmitEditing={() => void submitForm()}
      />
    </ScreenLayout>
  );
}
