import type { IosConfiguration } from '../iosPrivacy';

import { findIosPrivacyErrors, readIosConfiguration } from '../iosPrivacy';

const configuration = readIosConfiguration();

function findManifestErrors(
  overrides: IosConfiguration['privacyManifest'],
): string[] {
  const privacyManifest = { ...configuration.privacyManifest, ...overrides };
  return findIosPrivacyErrors({ ...configuration, privacyManifest });
}

it('reports an empty camera usage description', () => {
  const infoPlist = {
    ...configuration.infoPlist,
    NSCameraUsageDescription: '',
  };

  expect(findIosPrivacyErrors({ ...configuration, infoPlist })).toEqual([
    'Info.plist lacks NSCameraUsageDescription',
  ]);
});

it('reports an API category without its reason', () => {
  expect(findManifestErrors({ NSPrivacyAccessedAPITypes: [] })).toContain(
    'The privacy manifest lacks reason 35F9.1 for NSPrivacyAccessedAPICategorySystemBootTime',
  );
});

it('reports tracking', () => {
  expect(findManifestErrors({ NSPrivacyTracking: true })).toEqual([
    'NSPrivacyTracking is not false',
  ]);
});

it('reports collected data', () => {
  expect(findManifestErrors({ NSPrivacyCollectedDataTypes: [{}] })).toEqual([
    'NSPrivacyCollectedDataTypes is not an empty array',
  ]);
});
