import type { ImportSummary } from '@/domain/backup/types';
import type {
  LockedBackup,
  UnlockedBackup,
} from '@/services/backup/openBackup';

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useSystemDialog } from '@/hooks/files/useSystemDialog';

import { createAdminCredentials } from '@/services/access/adminCredentials';
import { importBackup } from '@/services/backup/importBackup';
import { openBackup, unlockBackup } from '@/services/backup/openBackup';
import { summarizeBackup } from '@/services/backup/summarizeBackup';

const READ_ONLY_META = { hasInlineError: true, invalidatedKeys: [] };

export interface VerifiedBackup {
  backup: UnlockedBackup;
  summary: ImportSummary;
}

/** The mutation resolves null when the user cancels the picker. */
export function usePickBackup() {
  const { files } = useServices();
  const runSystemDialog = useSystemDialog();
  return useMutation({
    meta: READ_ONLY_META,
    async mutationFn() {
      const file = await runSystemDialog(() => files.pickInputFile());
      return file && openBackup(file);
    },
  });
}

export function useVerifyBackup(lockedBackup: LockedBackup) {
  const { crypto, database } = useServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    meta: READ_ONLY_META,
    async mutationFn(passphrase: string): Promise<VerifiedBackup> {
      setProgress(0);
      const backup = await unlockBackup(crypto, lockedBackup, passphrase);
      const summary = await summarizeBackup(database, backup, setProgress);
      return { backup, summary };
    },
  });
  return { mutation, progress };
}

/** `adminPin` is the new admin PIN of a device that has not been set up. */
export function useImportBackup(
  adminPin: string | undefined,
  onImported: () => void,
) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    meta: { hasInlineError: true },
    async mutationFn(backup: UnlockedBackup) {
      setProgress(0);
      const adminCredentials = adminPin
        ? await createAdminCredentials(services.crypto, adminPin)
        : undefined;
      await importBackup(services, backup, {
        adminCredentials,
        onProgress: setProgress,
      });
    },
    onSuccess: onImported,
  });
  return { mutation, progress };
}
