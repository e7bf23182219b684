import type { DeliveryMethod, DeliveryResult } from '@/platform/files';

interface DeliveredFile {
  bytes: Buffer;
  fileName: string;
  method: DeliveryMethod;
  mimeType: string;
}

export function createInputFile(bytes: Uint8Array, name = 'picked-file') {
  return {
    byteLength: bytes.byteLength,
    name,
    read: async (offset: number, length: number) =>
      new Uint8Array(bytes.subarray(offset, offset + length)),
  };
}

/** An in-memory file service. Tests set `deliveryResult` and `pickedBytes`, and read `deliveredFiles`. */
export function createFakeFiles() {
  const files = {
    async createOutputFile(fileName: string, mimeType: string) {
      const chunks: Uint8Array[] = [];
      return {
        async append(bytes: Uint8Array) {
          chunks.push(new Uint8Array(bytes));
        },
        async deliver(method: DeliveryMethod): Promise<DeliveryResult> {
          const bytes = Buffer.concat(chunks);
          files.deliveredFiles.push({ bytes, fileName, method, mimeType });
          return files.deliveryResult;
        },
      };
    },
    deleteStaleFiles: async () => undefined,
    deliveredFiles: [] as DeliveredFile[],
    deliveryResult: 'completed' as DeliveryResult,
    pickedBytes: null as Uint8Array | null,
    pickInputFile: async (): Promise<ReturnType<
      typeof createInputFile
    > | null> => files.pickedBytes && createInputFile(files.pickedBytes),
  };
  return files;
}
