import type { Platform } from './project';

import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  findAndroidPrivacyErrors,
  readAndroidConfiguration,
} from './androidPrivacy';
import { findAutolinkingErrors, readNativeLibraries } from './autolinking';
import { buildBundle } from './buildBundle';
import { findModuleErrors, runCodegen } from './codegen';
import { compileBytecode } from './compileBytecode';
import { findBundleErrors } from './findBundleErrors';
import { findWorkletErrors } from './findWorkletErrors';
import { findIosPrivacyErrors, readIosConfiguration } from './iosPrivacy';
import { PROJECT_DIRECTORY, readTextFile } from './project';

const BYTES_PER_MEGABYTE = 1_000_000;

/** The Babel plugin also makes worklets of the callbacks of these two libraries. */
const WORKLET_SOURCE_PATTERN =
  /worklet|react-native-(gesture-handler|reanimated)/;

function reportCheck(name: string, errors: string[]) {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.log(`     ${error}`);
    process.exitCode = 1;
  }
}

function printFileSize(filePath: string) {
  const sizeMb = statSync(filePath).size / BYTES_PER_MEGABYTE;
  console.log(
    `     ${sizeMb.toFixed(2).padStart(6)} MB  ${path.basename(filePath)}`,
  );
}

function checkProjects(outputDirectory: string) {
  const libraries = readNativeLibraries();
  reportCheck(
    `autolinking (${libraries.length} libraries)`,
    findAutolinkingErrors(libraries),
  );
  reportCheck('codegen', findModuleErrors(runCodegen(outputDirectory)));
  reportCheck(
    'android privacy configuration',
    findAndroidPrivacyErrors(readAndroidConfiguration(libraries)),
  );
  reportCheck(
    'ios privacy configuration',
    findIosPrivacyErrors(readIosConfiguration()),
  );
}

function checkBytecode(platform: Platform, bundlePath: string) {
  const bytecodePath = compileBytecode(bundlePath);
  if (bytecodePath === null) {
    console.log(`SKIP ${platform} Hermes bytecode: no compiler for this host`);
    return;
  }
  console.log(`PASS ${platform} Hermes bytecode`);
  printFileSize(bytecodePath);
}

function checkWorklets(platform: Platform, modulePaths: string[]) {
  const filePaths = modulePaths
    .filter((modulePath) => /^src\/.*\.tsx?$/.test(modulePath))
    .map((modulePath) => path.join(PROJECT_DIRECTORY, modulePath))
    .filter((filePath) => WORKLET_SOURCE_PATTERN.test(readTextFile(filePath)));
  reportCheck(
    `${platform} worklets (${filePaths.length} files)`,
    filePaths.flatMap((filePath) => findWorkletErrors(filePath, platform)),
  );
}

function checkBundle(platform: Platform, outputDirectory: string) {
  const bundle = buildBundle(platform, outputDirectory);
  reportCheck(
    `${platform} release bundle (${bundle.modulePaths.length} modules)`,
    findBundleErrors(bundle),
  );
  printFileSize(bundle.bundlePath);
  bundle.assetPaths
    .filter((assetPath) => assetPath.endsWith('.tflite'))
    .forEach(printFileSize);
  checkBytecode(platform, bundle.bundlePath);
  checkWorklets(platform, bundle.modulePaths);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'clockface-phone-'));
try {
  checkProjects(path.join(temporaryDirectory, 'codegen'));
  checkBundle('android', path.join(temporaryDirectory, 'android'));
  checkBundle('ios', path.join(temporaryDirectory, 'ios'));
} finally {
  rmSync(temporaryDirectory, { force: true, recursive: true });
}
