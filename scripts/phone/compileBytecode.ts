import path from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from './project';

const COMPILER_PATHS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/**
 * Returns the path of the Hermes bytecode, or null when Hermes publishes no
 * compiler for this host. Throws when the bundle does not compile.
 */
export function compileBytecode(bundlePath: string): string | null {
  const compilerPath = COMPILER_PATHS[`${process.platform}-${process.arch}`];
  if (!compilerPath) {
    return null;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      compilerPath,
    ),
    ['-O', '-w', '-emit-binary', `-out=${bytecodePath}`, bundlePath],
  );
  return bytecodePath;
}
