import type { BackupExport } from '@/services/backup/exportBackup';

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useFileExport } from '@/hooks/files/useFileExport';

import { updateSettings } from '@/data/settingsRepository';
import { exportBackup } from '@/services/backup/exportBackup';

/** A backup counts as made only once its file has been shared or saved. */
export function useBackupExport() {
  const services = useServices();
  const [backup, setBackup] = useState<BackupExport | null>(null);
  const backupTimeMutation = useMutation({
    meta: { hasInlineError: true },
    mutationFn: (lastBackupAt: number) =>
      updateSettings(services.database, { lastBackupAt }),
  });
  const fileExport = useFileExport({
    isSharedAtOnce: false,
    onDelivered: async () =>
      backup && backupTimeMutation.mutateAsync(backup.exportedAt),
  });

  function startBackup(passphrase: string) {
    fileExport.startExport(async (onProgress) => {
      const newBackup = await exportBackup(services, passphrase, onProgress);
      setBackup(newBackup);
      return newBackup.file;
    });
  }

  return {
    fileExport,
    isDelivered: backupTimeMutation.isSuccess,
    omittedFaceCount: backup?.omittedFaceCount ?? 0,
    startBackup,
  };
}
