import { readdirSync } from 'node:fs';
import path from 'node:path';

import { readTextFile, runReactNativeScript } from './project';

/** The generated and the handwritten sources of the app's MonotonicClock module. */
export interface ModuleSources {
  javaSpec: string;
  kotlinModule: string;
  objcModule: string;
  objcProviders: string;
  objcSpec: string;
}

function readGeneratedFile(outputDirectory: string, fileName: string): string {
  const filePaths = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  const filePath = filePaths.find(
    (candidate) => path.basename(candidate) === fileName,
  );
  if (!filePath) {
    throw new Error(`Codegen did not generate ${fileName}`);
  }
  return readTextFile(path.join(outputDirectory, filePath));
}

/** Runs codegen for the app and every library on both platforms. */
export function runCodegen(outputDirectory: string): ModuleSources {
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  return {
    javaSpec: readGeneratedFile(
      outputDirectory,
      'NativeMonotonicClockSpec.java',
    ),
    kotlinModule: readTextFile(
      'android/app/src/main/java/com/clockface/app/MonotonicClockModule.kt',
    ),
    objcModule: readTextFile('ios/Clockface/MonotonicClockModule.mm'),
    objcProviders: readGeneratedFile(outputDirectory, 'RCTModuleProviders.mm'),
    objcSpec: readGeneratedFile(outputDirectory, 'ClockfaceSpecs.h'),
  };
}

/** Returns the first capture group of every match. Throws when there is no match. */
function extractAll(generatedCode: string, pattern: RegExp): string[] {
  const matches = [...generatedCode.matchAll(pattern)];
  if (matches.length === 0) {
    throw new Error(`The generated code has no match for ${pattern}`);
  }
  return matches.map((match) => match[1]);
}

/** Reports each generated declaration that the handwritten modules do not implement. */
export function findModuleErrors(sources: ModuleSources): string[] {
  const kotlinDeclarations = extractAll(
    sources.javaSpec,
    /public abstract \w+ (\w+)\(/g,
  ).map((methodName) => `override fun ${methodName}(`);
  const objcDeclarations = [
    ...extractAll(sources.objcProviders, /@"MonotonicClock": @"(\w+)"/g).map(
      (className) => `@implementation ${className}`,
    ),
    ...extractAll(sources.objcSpec, /@protocol (\w+)/g),
    ...extractAll(sources.objcSpec, /@protocol (.*?)@end/gs).flatMap(
      (protocol) => extractAll(protocol, /^(- .*);$/gm),
    ),
    ...extractAll(sources.objcSpec, /class JSI_EXPORT (\w+)/g),
  ];
  return [
    ...kotlinDeclarations
      .filter((declaration) => !sources.kotlinModule.includes(declaration))
      .map((declaration) => `The Kotlin module lacks "${declaration}"`),
    ...objcDeclarations
      .filter((declaration) => !sources.objcModule.includes(declaration))
      .map((declaration) => `The Objective-C++ module lacks "${declaration}"`),
  ];
}
