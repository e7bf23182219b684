export type DeliveryMethod = 'save' | 'share';

export type DeliveryResult = 'cancelled' | 'completed';

/** A temporary file that is written and then passed to the user. */
export interface OutputFile {
  append(bytes: Uint8Array): Promise<void>;
  /** Opens the system's save dialog or share sheet. */
  deliver(method: DeliveryMethod): Promise<DeliveryResult>;
}

/** A file that the user picked. */
export interface InputFile {
  byteLength: number;
  name: string;
  /** Resolves fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileService {
  /** Creates an empty temporary file. `fileName` must contain no path separator. */
  createOutputFile(fileName: string, mimeType: string): Promise<OutputFile>;
  /** Deletes the temporary files that no share target can still be reading. */
  deleteStaleFiles(): Promise<void>;
  /** Opens the system's file picker. Resolves null when the user cancels. */
  pickInputFile(): Promise<InputFile | null>;
}
