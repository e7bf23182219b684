import type { NativeLibrary } from '../autolinking';

import { findAutolinkingErrors } from '../autolinking';

function findErrors(overrides: Partial<NativeLibrary>): string[] {
  return findAutolinkingErrors([
    {
      androidDirectory: 'android',
      name: 'library',
      podspec: 's.dependency "React"',
      ...overrides,
    },
  ]);
}

it('accepts a library that is linked on both platforms', () => {
  expect(findErrors({})).toEqual([]);
});

it('accepts an ML Kit package that is linked only on Android', () => {
  expect(
    findErrors({
      name: 'react-native-vision-camera-face-detector',
      podspec: null,
    }),
  ).toEqual([]);
});

it('reports a pod that depends on ML Kit', () => {
  expect(
    findErrors({ podspec: "s.dependency 'GoogleMLKit/FaceDetection'" }),
  ).toEqual(['library links ML Kit on iOS']);
});

it('reports a library that is not linked on iOS', () => {
  expect(findErrors({ podspec: null })).toEqual([
    'library is not linked on iOS',
  ]);
});

it('reports a library that is not linked on Android', () => {
  expect(findErrors({ androidDirectory: null })).toEqual([
    'library is not linked on Android',
  ]);
});

it('reports an empty library list', () => {
  expect(findAutolinkingErrors([])).toEqual(['Autolinking found no library']);
});
