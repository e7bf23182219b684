import type { AndroidConfiguration } from '../androidPrivacy';

import {
  findAndroidPrivacyErrors,
  readAndroidConfiguration,
} from '../androidPrivacy';

function buildManifest(permission: string): string {
  return `<manifest><uses-permission android:name="android.permission.${permission}" /></manifest>`;
}

const configuration = {
  ...readAndroidConfiguration([]),
  libraryManifests: [buildManifest('VIBRATE')],
};

function findErrors(overrides: Partial<AndroidConfiguration>): string[] {
  return findAndroidPrivacyErrors({ ...configuration, ...overrides });
}

it('accepts a library permission that the app removes', () => {
  const libraryManifests = ['VIBRATE', 'USE_BIOMETRIC'].map(buildManifest);

  expect(findErrors({ libraryManifests })).toEqual([]);
});

it('reports a new library permission', () => {
  const libraryManifests = ['VIBRATE', 'RECORD_AUDIO'].map(buildManifest);

  expect(findErrors({ libraryManifests })).toEqual([
    'The release build requests android.permission.RECORD_AUDIO',
  ]);
});

it('reports a release manifest that keeps INTERNET', () => {
  const releaseManifest = configuration.releaseManifest.replace(
    /<uses-permission.*/,
    '',
  );

  expect(findErrors({ releaseManifest })).toEqual([
    'The release build requests android.permission.INTERNET',
  ]);
});

it('reports a missing CAMERA permission', () => {
  const mainManifest = configuration.mainManifest.replace(
    /<uses-permission.*CAMERA.*/,
    '',
  );

  expect(findErrors({ mainManifest })).toEqual([
    'The release build lacks android.permission.CAMERA',
  ]);
});

it('reports a release manifest that keeps the metrics service', () => {
  const releaseManifest = configuration.releaseManifest.replace(
    /<service[^>]*>/,
    '',
  );

  expect(findErrors({ releaseManifest })).toEqual([
    expect.stringContaining('TransportBackendDiscovery'),
  ]);
});

it('reports an enabled cloud backup', () => {
  const mainManifest = configuration.mainManifest.replace(
    'allowBackup="false"',
    'allowBackup="true"',
  );

  expect(findErrors({ mainManifest })).toEqual([
    'android:allowBackup is not "false"',
  ]);
});

it('reports a manifest without extraction rules', () => {
  const mainManifest = configuration.mainManifest.replace(
    /android:dataExtractionRules.*/,
    '',
  );

  expect(findErrors({ mainManifest })).toEqual([
    expect.stringContaining('android:dataExtractionRules'),
  ]);
});

it('reports a domain that the extraction rules do not exclude', () => {
  const extractionRules = configuration.extractionRules.replaceAll(
    /<exclude domain="file".*/g,
    '',
  );

  expect(findErrors({ extractionRules })).toEqual([
    'cloud-backup does not exclude the domain file',
    'device-transfer does not exclude the domain file',
  ]);
});
