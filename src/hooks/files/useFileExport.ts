import type { DeliveryMethod } from '@/platform/files';
import type { ExportFile } from '@/services/files/createExportFile';
import type { ProgressListener } from '@/utils/scheduling';

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSystemDialog } from './useSystemDialog';

type FileWriter = (onProgress: ProgressListener) => Promise<ExportFile>;

interface FileExportOptions {
  /** Opens the share sheet as soon as the file is written. */
  isSharedAtOnce: boolean;
  /** Runs after the user has shared or saved the file. */
  onDelivered?: () => Promise<unknown>;
}

export type FileExport = ReturnType<typeof useFileExport>;

const MUTATION_META = { hasInlineError: true, invalidatedKeys: [] };

/** Writes a file and passes it to the user. `ExportSheet` shows the returned state. */
export function useFileExport({
  isSharedAtOnce,
  onDelivered,
}: FileExportOptions) {
  const runSystemDialog = useSystemDialog();
  const [progress, setProgress] = useState(0);
  const writeMutation = useMutation({
    meta: MUTATION_META,
    mutationFn: (writeFile: FileWriter) => writeFile(setProgress),
  });
  const deliveryMutation = useMutation({
    meta: MUTATION_META,
    async mutationFn({
      file,
      method,
    }: {
      file: ExportFile;
      method: DeliveryMethod;
    }) {
      const result = await runSystemDialog(() => file.deliver(method));
      if (result === 'completed') {
        await onDelivered?.();
      }
      return result;
    },
  });

  function closeExport() {
    writeMutation.reset();
    deliveryMutation.reset();
  }

  function deliverFile(file: ExportFile, method: DeliveryMethod) {
    deliveryMutation.mutate({ file, method });
  }

  function startExport(writeFile: FileWriter) {
    setProgress(0);
    deliveryMutation.reset();
    writeMutation.mutate(writeFile, {
      onSuccess(file) {
        if (isSharedAtOnce) {
          deliverFile(file, 'share');
        }
      },
    });
  }

  function retryExport() {
    if (writeMutation.variables) {
      startExport(writeMutation.variables);
    }
  }

  return {
    closeExport,
    completedMethod:
      deliveryMutation.data === 'completed'
        ? deliveryMutation.variables.method
        : null,
    deliverFile,
    error: writeMutation.error ?? deliveryMutation.error,
    file: writeMutation.data ?? null,
    isOpen: !writeMutation.isIdle,
    isWriting: writeMutation.isPending,
    pendingMethod: deliveryMutation.isPending
      ? deliveryMutation.variables.method
      : null,
    progress,
    retryExport,
    startExport,
  };
}
