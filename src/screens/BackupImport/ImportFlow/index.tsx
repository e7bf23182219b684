import type { VerifiedBackup } from '@/hooks/backup/useBackupImport';

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';

import { usePickBackup } from '@/hooks/backup/useBackupImport';

import { Button } from '@/components/atoms';
import { ErrorNotice, StateMessage } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { PassphraseStep } from '../PassphraseStep';
import { SummaryStep } from '../SummaryStep';

interface ImportFlowProps {
  /** The new admin PIN of a device that has not been set up. */
  adminPin?: string;
  onImported: () => void;
}

export function ImportFlow(props: ImportFlowProps) {
  const pickMutation = usePickBackup();
  const [verifiedBackup, setVerifiedBackup] = useState<VerifiedBackup>();

  if (verifiedBackup) {
    return <SummaryStep {...props} {...verifiedBackup} />;
  }
  if (pickMutation.data) {
    return (
      <PassphraseStep
        backup={pickMutation.data}
        onChangeFile={pickMutation.reset}
        onVerified={setVerifiedBackup}
      />
    );
  }
  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={pickMutation.error} />
          <Button
            isBusy={pickMutation.isPending}
            label="Choose a file"
            onPress={pickMutation.mutate}
          />
        </>
      }
      title="Import a backup"
    >
      <StateMessage
        icon={ArchiveRestore}
        message="Its name ends in .clockface. Nothing changes until you’ve seen what it holds and confirmed."
        title="Find your backup file"
      />
    </ScreenLayout>
  );
}
