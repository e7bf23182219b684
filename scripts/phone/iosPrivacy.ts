import type { PlistObject } from 'plist';

import { parse } from 'plist';

import { readTextFile } from './project';

interface PrivacyManifest {
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyTracking?: boolean;
}

export interface IosConfiguration {
  infoPlist: PlistObject;
  privacyManifest: PrivacyManifest;
}

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const REQUIRED_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

export function readIosConfiguration(): IosConfiguration {
  return {
    infoPlist: parse(readTextFile('ios/Clockface/Info.plist')) as PlistObject,
    privacyManifest: parse(
      readTextFile('ios/Clockface/PrivacyInfo.xcprivacy'),
    ) as PrivacyManifest,
  };
}

export function findIosPrivacyErrors({
  infoPlist,
  privacyManifest,
}: IosConfiguration): string[] {
  const errors = USAGE_DESCRIPTION_KEYS.filter((key) => !infoPlist[key]).map(
    (key) => `Info.plist lacks ${key}`,
  );
  for (const [category, reason] of Object.entries(REQUIRED_REASONS)) {
    const entry = privacyManifest.NSPrivacyAccessedAPITypes?.find(
      (candidate) => candidate.NSPrivacyAccessedAPIType === category,
    );
    if (!entry?.NSPrivacyAccessedAPITypeReasons.includes(reason)) {
      errors.push(
        `The privacy manifest lacks reason ${reason} for ${category}`,
      );
    }
  }
  if (privacyManifest.NSPrivacyTracking !== false) {
    errors.push('NSPrivacyTracking is not false');
  }
  if (privacyManifest.NSPrivacyCollectedDataTypes?.length !== 0) {
    errors.push('NSPrivacyCollectedDataTypes is not an empty array');
  }
  return errors;
}
