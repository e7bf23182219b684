import type { NodePath } from '@babel/core';
import type { Platform } from './project';

import { existsSync } from 'node:fs';
import path from 'node:path';
import { types } from '@babel/core';

import { PROJECT_DIRECTORY } from './project';
import {
  compileModule,
  findWorkletFactories,
  isFunctionDeclaration,
  isWorkletDeclaration,
} from './workletSyntax';

type ValueKind = 'function' | 'unknown' | 'worklet';

interface SourceModule {
  filePath: string;
  platform: Platform;
}

const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];

/** Returns undefined when `specifier` names a package. */
function resolveImport(
  specifier: string,
  { filePath, platform }: SourceModule,
): string | undefined {
  const basePath = specifier.startsWith('@/')
    ? path.join(PROJECT_DIRECTORY, specifier.replace('@', 'src'))
    : path.resolve(path.dirname(filePath), specifier);
  return [
    `.${platform}.ts`,
    `.${platform}.tsx`,
    '.ts',
    '.tsx',
    '/index.ts',
    '/index.tsx',
  ]
    .map((suffix) => basePath + suffix)
    .find(existsSync);
}

function getValueKind(
  declaration: NodePath | undefined,
  module: SourceModule,
): ValueKind {
  if (!declaration) {
    return 'unknown';
  }
  const { node, parent } = declaration;
  if (
    types.isImportDeclaration(parent) &&
    types.isImportSpecifier(node) &&
    types.isIdentifier(node.imported)
  ) {
    return getImportKind(node.imported.name, parent.source.value, module);
  }
  if (isWorkletDeclaration(declaration)) {
    return 'worklet';
  }
  return isFunctionDeclaration(declaration) ? 'function' : 'unknown';
}

function getImportKind(
  name: string,
  specifier: string,
  importer: SourceModule,
): ValueKind {
  if (WORKLET_PACKAGES.includes(specifier)) {
    return 'worklet';
  }
  const filePath = resolveImport(specifier, importer);
  if (!filePath) {
    return 'unknown';
  }
  const declaration = compileModule(filePath).scope.getBinding(name)?.path;
  return getValueKind(declaration, { ...importer, filePath });
}

function isScheduledOnReactRuntime({ key, parent }: NodePath): boolean {
  return (
    key === 0 &&
    types.isCallExpression(parent) &&
    types.isIdentifier(parent.callee, { name: 'scheduleOnRN' })
  );
}

/** Returns true when a worklet may run a captured value on its own runtime. */
function isInvoked(references: NodePath[], kind: ValueKind): boolean {
  return references.some(
    (reference) =>
      reference.key === 'callee' ||
      (kind === 'function' &&
        reference.listKey === 'arguments' &&
        !isScheduledOnReactRuntime(reference)),
  );
}

/** A factory call is not hoisted, so it captures a later variable of its scope as undefined. */
function isDeclaredAfter(
  declaration: NodePath,
  factoryCall: NodePath,
): boolean {
  return (
    declaration.isVariableDeclarator() &&
    declaration.getFunctionParent() === factoryCall.getFunctionParent() &&
    Number(declaration.node.start) > Number(factoryCall.node.start)
  );
}

/** Reports each variable that a worklet of the file captures but cannot use on its runtime. */
export function findWorkletErrors(
  filePath: string,
  platform: Platform,
): string[] {
  const errors: string[] = [];
  for (const factory of findWorkletFactories(compileModule(filePath))) {
    const factoryCall = factory.parentPath;
    const captures = Object.entries(factory.scope.bindings).filter(
      ([, binding]) => binding.kind === 'param',
    );
    for (const [name, { referencePaths }] of captures) {
      const declaration = factoryCall.scope.getBinding(name)?.path;
      const kind = getValueKind(declaration, { filePath, platform });
      if (kind !== 'worklet' && isInvoked(referencePaths, kind)) {
        errors.push(
          `${filePath}: a worklet calls ${name}, which is not a worklet`,
        );
      }
      if (declaration && isDeclaredAfter(declaration, factoryCall)) {
        errors.push(
          `${filePath}: a worklet captures ${name} before its declaration`,
        );
      }
    }
  }
  return errors;
}
