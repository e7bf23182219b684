import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from 'react-native-fs';

import { HOUR_MS } from '@/domain/time/units';

import { clock } from '../clock';

/** On Android, react-native-share can expose files only from the cache directory. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/temporary-files`;

/** Android reports a share as complete before the target app has read the file. */
const RETENTION_MS = HOUR_MS;

let directoryCount = 0;

/** Creates an empty directory, so that files with the same name cannot collide. */
export async function createTemporaryDirectory(): Promise<string> {
  directoryCount += 1;
  const directory = `${ROOT_DIRECTORY}/${clock.getTime()}-${directoryCount}`;
  await mkdir(directory);
  return directory;
}

export async function deleteStaleFiles(): Promise<void> {
  if (!(await exists(ROOT_DIRECTORY))) {
    return;
  }
  for (const { mtime, path } of await readDir(ROOT_DIRECTORY)) {
    // The age is negative after the wall clock has been set back.
    const ageMs = clock.getTime() - (mtime?.getTime() ?? 0);
    if (Math.abs(ageMs) >= RETENTION_MS) {
      await unlink(path);
    }
  }
}
