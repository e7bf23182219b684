import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import { showSuccessBanner } from '@/components/organisms';
import { NewAdminPinPad } from '@/components/organisms/access/NewAdminPinPad';
import { ScreenLayout } from '@/components/templates';

import { ImportFlow } from './ImportFlow';

export function BackupImportScreen({
  navigation,
}: ScreenProps<'BackupImport'>) {
  function finishImport() {
    showSuccessBanner('Backup imported');
    // The admin session may have ended during a long import.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <ImportFlow onImported={finishImport} />;
}

/** A backup holds no admin PIN, so a device that has not been set up gets one first. */
export function SetupRestoreScreen() {
  const [adminPin, setAdminPin] = useState<string>();
  if (adminPin !== undefined) {
    return (
      <ImportFlow
        adminPin={adminPin}
        onImported={() => showSuccessBanner('Backup restored')}
      />
    );
  }
  return (
    <ScreenLayout title="Restore from a backup">
      <NewAdminPinPad
        onConfirmed={setAdminPin}
        title="Choose a new admin PIN"
      />
    </ScreenLayout>
  );
}
