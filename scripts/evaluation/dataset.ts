import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

/** Orders `2.jpg` before `10.jpg`. */
const FILE_NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

function isDirectory(entryPath: string): boolean {
  return statSync(entryPath, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function listEntries(directory: string): string[] {
  if (!isDirectory(directory)) {
    throw new Error(`${directory} is not a directory`);
  }
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .sort(FILE_NAME_COLLATOR.compare)
    .map((name) => path.join(directory, name));
}

/** Returns at least one path, in file-name order. */
export function listSubdirectories(directory: string): string[] {
  const subdirectories = listEntries(directory).filter(isDirectory);
  if (subdirectories.length === 0) {
    throw new Error(`${directory} has no subdirectory`);
  }
  return subdirectories;
}

/** Returns at least one path, in file-name order. */
export function listPhotos(directory: string): string[] {
  const photoPaths = listEntries(directory).filter((entryPath) =>
    /\.jpe?g$/i.test(entryPath),
  );
  if (photoPaths.length === 0) {
    throw new Error(`${directory} has no .jpg file`);
  }
  return photoPaths;
}
