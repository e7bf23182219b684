import path from 'node:path';
import { Platform } from 'react-native';

interface Directory {
  isExcludedFromBackup: boolean;
  mtime: Date;
}

export const fileSystem = {
  directories: new Map<string, Directory>(),
  files: new Map<string, Buffer>(),
  isFull: false,
  /** The raw resources of the installed Android package, by file name. */
  resources: new Map<string, Buffer>(),
};

export function resetFileSystem() {
  fileSystem.directories.clear();
  fileSystem.files.clear();
  fileSystem.isFull = false;
  fileSystem.resources.clear();
}

function getFile(filePath: string): Buffer {
  const content = fileSystem.files.get(filePath);
  if (!content) {
    throw new Error(`ENOENT: no such file, open '${filePath}'`);
  }
  return content;
}

/** Reads a file as native code does, which requires a percent-encoded URL. */
export function readFileUrl(url: string): Buffer {
  if (!/^file:\/\/[!-~]+$/.test(url)) {
    throw new Error(`Malformed URL: ${url}`);
  }
  return getFile(decodeURIComponent(new URL(url).pathname));
}

/** Android opens a stream through `Uri.parse`, which drops a query or a fragment. */
function toStreamPath(filePath: string): string {
  return Platform.OS === 'android'
    ? decodeURIComponent(filePath.split(/[#?]/)[0])
    : filePath;
}

function putFile(filePath: string, content: Buffer) {
  if (!fileSystem.directories.has(path.posix.dirname(filePath))) {
    throw new Error(`ENOENT: no such directory, open '${filePath}'`);
  }
  if (fileSystem.isFull) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  fileSystem.files.set(toStreamPath(filePath), content);
}

export const reactNativeFs = {
  async appendFile(filePath: string, text: string, encoding: BufferEncoding) {
    putFile(
      filePath,
      Buffer.concat([
        getFile(toStreamPath(filePath)),
        Buffer.from(text, encoding),
      ]),
    );
  },
  CachesDirectoryPath: '/caches',
  async copyFileRes(fileName: string, filePath: string) {
    const content = fileSystem.resources.get(fileName);
    if (!content) {
      throw new Error(`Res '${fileName}' could not be opened`);
    }
    putFile(filePath, content);
  },
  DocumentDirectoryPath: '/documents',
  exists: async (directory: string) =>
    [...fileSystem.directories.keys()].some((candidate) =>
      candidate.startsWith(directory),
    ),
  async mkdir(
    directory: string,
    options?: { NSURLIsExcludedFromBackupKey: boolean },
  ) {
    fileSystem.directories.set(directory, {
      isExcludedFromBackup: options?.NSURLIsExcludedFromBackupKey ?? false,
      mtime: new Date(),
    });
  },
  /** Strips the scheme of `source`, but does not percent-decode it. */
  async moveFile(source: string, filePath: string) {
    const sourcePath = source.replace('file://', '');
    putFile(filePath, getFile(sourcePath));
    fileSystem.files.delete(sourcePath);
  },
  async read(
    filePath: string,
    length: number,
    position: number,
    encoding: BufferEncoding,
  ) {
    const content = getFile(filePath);
    if (Platform.OS === 'android' && position >= content.length) {
      throw new Error('bytesRead is -1');
    }
    const isUnlimited = Platform.OS === 'ios' && length === 0;
    return content.toString(
      encoding,
      position,
      isUnlimited ? undefined : position + length,
    );
  },
  async readDir(parent: string) {
    if (!(await reactNativeFs.exists(parent))) {
      throw new Error(`ENOENT: no such directory '${parent}'`);
    }
    return [...fileSystem.directories]
      .filter(([directory]) => path.posix.dirname(directory) === parent)
      .map(([directory, { mtime }]) => ({ mtime, path: directory }));
  },
  stat: async (filePath: string) => ({ size: getFile(filePath).length }),
  async unlink(directory: string) {
    fileSystem.directories.delete(directory);
    for (const filePath of fileSystem.files.keys()) {
      if (filePath.startsWith(`${directory}/`)) {
        fileSystem.files.delete(filePath);
      }
    }
  },
  async writeFile(filePath: string, text: string, encoding: BufferEncoding) {
    putFile(filePath, Buffer.from(text, encoding));
  },
};
