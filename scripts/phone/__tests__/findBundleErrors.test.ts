import type { Bundle } from '../buildBundle';

import { findBundleErrors } from '../findBundleErrors';

const MODEL_NAMES = [
  'face_detector.tflite',
  'face_embedding.tflite',
  'face_landmarks.tflite',
];
const ASSET_NAMES = [...MODEL_NAMES, 'failure.wav', 'success.wav'];
const ML_KIT_MODULE =
  'node_modules/react-native-vision-camera-face-detector/src/index.ts';

function buildBundle(overrides: Partial<Bundle>): Bundle {
  return {
    assetPaths: ASSET_NAMES,
    bundlePath: 'index.bundle',
    modulePaths: [],
    platform: 'ios',
    ...overrides,
  };
}

it('accepts application and library modules', () => {
  const modulePaths = [
    'index.js',
    'src/App.tsx',
    'node_modules/library/test/index.js',
  ];

  expect(findBundleErrors(buildBundle({ modulePaths }))).toEqual([]);
});

it.each([
  'dev/seed.ts',
  'scripts/build.ts',
  'test/fakeClock.ts',
  'src/data/__tests__/fixture.ts',
])('reports the development module %s', (modulePath) => {
  expect(findBundleErrors(buildBundle({ modulePaths: [modulePath] }))).toEqual([
    `The bundle contains development code: ${modulePath}`,
  ]);
});

it('reports ML Kit code on iOS', () => {
  const bundle = buildBundle({ modulePaths: [ML_KIT_MODULE], platform: 'ios' });

  expect(findBundleErrors(bundle)).toEqual([
    `The bundle contains ML Kit code: ${ML_KIT_MODULE}`,
  ]);
});

it('accepts ML Kit code on Android', () => {
  const bundle = buildBundle({
    modulePaths: [ML_KIT_MODULE],
    platform: 'android',
  });

  expect(findBundleErrors(bundle)).toEqual([]);
});

it.each(MODEL_NAMES)('reports a missing %s', (modelName) => {
  const assetPaths = ASSET_NAMES.filter((name) => name !== modelName);

  expect(findBundleErrors(buildBundle({ assetPaths }))).toEqual([
    `The bundle lacks the asset ${modelName}`,
  ]);
});
