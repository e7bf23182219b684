import type { Platform } from './project';

import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import {
  PROJECT_DIRECTORY,
  readTextFile,
  runReactNativeScript,
} from './project';

export interface Bundle {
  assetPaths: string[];
  bundlePath: string;
  /** Every bundled module, relative to the project directory and with forward slashes. */
  modulePaths: string[];
  platform: Platform;
}

function toModulePath(sourcePath: string): string {
  const absolutePath = path.resolve(PROJECT_DIRECTORY, sourcePath);
  return path
    .relative(PROJECT_DIRECTORY, absolutePath)
    .replaceAll(path.sep, '/');
}

/** Builds the release bundle as Gradle and Xcode do for Hermes, that is, not minified. */
export function buildBundle(
  platform: Platform,
  outputDirectory: string,
): Bundle {
  const assetDirectory = path.join(outputDirectory, 'assets');
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(assetDirectory, { recursive: true });
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(
    readTextFile(sourceMapPath),
  );
  const assetNames = readdirSync(assetDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  return {
    assetPaths: assetNames.map((name) => path.join(assetDirectory, name)),
    bundlePath,
    modulePaths: sourceMap.sources.map(toModulePath),
    platform,
  };
}
