import type { FileService, InputFile, OutputFile } from '@/platform/files';

import { activity } from '../device/activity';
import { deviceState } from '../device/deviceState';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.download = file.name;
  link.href = URL.createObjectURL(file);
  link.click();
  URL.revokeObjectURL(link.href);
}

async function createOutputFile(
  name: string,
  mimeType: string,
): Promise<OutputFile> {
  const chunks: BlobPart[] = [];
  return {
    async append(bytes) {
      if (deviceState.getValue().isStorageFull) {
        throw new Error('ENOSPC (No space left on device)');
      }
      chunks.push(new Uint8Array(bytes));
    },
    async deliver(method) {
      activity.deliveries.push({ method, mimeType, name });
      if (deviceState.getValue().isDeliveryCancelled) {
        return 'cancelled';
      }
      downloadFile(new File(chunks, name, { type: mimeType }));
      return 'completed';
    },
  };
}

/** Resolves an empty array when the user cancels. */
export function openFileChooser(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { ...options, type: 'file' });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function pickInputFile(): Promise<InputFile | null> {
  const file = (await openFileChooser()).at(0);
  if (file === undefined) {
    return null;
  }
  return {
    byteLength: file.size,
    name: file.name,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export const files: FileService = {
  createOutputFile,
  // Output files exist only in memory.
  deleteStaleFiles: async () => undefined,
  pickInputFile,
};
