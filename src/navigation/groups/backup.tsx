import { BackupScreen } from '@/screens/Backup';
import { BackupExportScreen } from '@/screens/BackupExport';
import { BackupImportScreen, SetupRestoreScreen } from '@/screens/BackupImport';

import { Stack } from '../Stack';

export type BackupRoutes = {
  Backup: undefined;
  BackupExport: undefined;
  BackupImport: undefined;
  SetupRestore: undefined;
};

export const backupScreens = {
  admin: (
    <>
      <Stack.Screen component={BackupScreen} name="Backup" />
      <Stack.Screen component={BackupExportScreen} name="BackupExport" />
      <Stack.Screen component={BackupImportScreen} name="BackupImport" />
    </>
  ),
  setup: <Stack.Screen component={SetupRestoreScreen} name="SetupRestore" />,
};
