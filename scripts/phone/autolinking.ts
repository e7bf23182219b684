import { ML_KIT_PACKAGES, readTextFile, runReactNativeScript } from './project';

export interface NativeLibrary {
  /** The Gradle project, or null when the library is not linked on Android. */
  androidDirectory: string | null;
  name: string;
  /** The podspec's text, or null when the library is not linked on iOS. */
  podspec: string | null;
}

interface CliDependency {
  name: string;
  platforms: {
    android: { sourceDir: string } | null;
    ios: { podspecPath: string } | null;
  };
}

export function readNativeLibraries(): NativeLibrary[] {
  const config: { dependencies: Record<string, CliDependency> } = JSON.parse(
    runReactNativeScript('cli.js', ['config']),
  );
  return Object.values(config.dependencies).map(
    ({ name, platforms: { android, ios } }) => ({
      androidDirectory: android ? android.sourceDir : null,
      name,
      podspec: ios ? readTextFile(ios.podspecPath) : null,
    }),
  );
}

export function findAutolinkingErrors(libraries: NativeLibrary[]): string[] {
  const errors = libraries.length === 0 ? ['Autolinking found no library'] : [];
  for (const { androidDirectory, name, podspec } of libraries) {
    if (androidDirectory === null) {
      errors.push(`${name} is not linked on Android`);
    }
    if (podspec === null && !ML_KIT_PACKAGES.includes(name)) {
      errors.push(`${name} is not linked on iOS`);
    }
    if (podspec?.includes('MLKit')) {
      errors.push(`${name} links ML Kit on iOS`);
    }
  }
  return errors;
}
