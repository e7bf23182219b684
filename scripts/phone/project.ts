import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export type Platform = 'android' | 'ios';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const ML_KIT_PACKAGES = [
  'react-native-vision-camera-barcode-scanner',
  'react-native-vision-camera-face-detector',
];

/** Reads a text file. A relative `filePath` starts at the project directory. */
export function readTextFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Returns the standard output. Throws, with the standard error, on a non-zero exit status. */
export function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs a Node script of the react-native package. */
export function runReactNativeScript(
  scriptPath: string,
  args: string[],
): string {
  return runCommand(process.execPath, [
    path.join('node_modules/react-native', scriptPath),
    ...args,
  ]);
}
