import type { Bundle } from './buildBundle';

import { ML_KIT_PACKAGES } from './project';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|scripts|test)\/|^src\/(.*\/)?__tests__\//;

const REQUIRED_ASSETS = [
  'face_detector.tflite',
  'face_embedding.tflite',
  'face_landmarks.tflite',
  'failure.wav',
  'success.wav',
];

function isMlKitModule(modulePath: string): boolean {
  return ML_KIT_PACKAGES.some((name) =>
    modulePath.includes(`node_modules/${name}/`),
  );
}

export function findBundleErrors({
  assetPaths,
  modulePaths,
  platform,
}: Bundle): string[] {
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_PATH_PATTERN.test(modulePath),
  );
  const mlKitPaths =
    platform === 'ios' ? modulePaths.filter(isMlKitModule) : [];
  const missingAssets = REQUIRED_ASSETS.filter(
    (name) => !assetPaths.some((assetPath) => assetPath.endsWith(name)),
  );
  return [
    ...developmentPaths.map(
      (modulePath) => `The bundle contains development code: ${modulePath}`,
    ),
    ...mlKitPaths.map(
      (modulePath) => `The bundle contains ML Kit code: ${modulePath}`,
    ),
    ...missingAssets.map((name) => `The bundle lacks the asset ${name}`),
  ];
}
