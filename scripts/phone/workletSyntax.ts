import type { NodePath, types } from '@babel/core';

import { parseSync, transformFileSync, traverse } from '@babel/core';

import { PROJECT_DIRECTORY } from './project';

/** Returns the syntax tree of the file's Babel output, with its imports and exports intact. */
export function compileModule(filePath: string): NodePath<types.Program> {
  const output = transformFileSync(filePath, {
    configFile: false,
    cwd: PROJECT_DIRECTORY,
    envName: 'production',
    plugins: ['react-native-worklets/plugin'],
    presets: [
      [
        'module:@react-native/babel-preset',
        { disableImportExportTransform: true },
      ],
    ],
  });
  // The transform leaves stale scope data in its own tree, so the output is parsed again.
  const ast = parseSync(output?.code ?? '', { configFile: false });
  if (!ast) {
    throw new Error(`Babel produced no syntax tree for ${filePath}`);
  }
  const programs: NodePath<types.Program>[] = [];
  traverse(ast, {
    Program(program) {
      programs.push(program);
    },
  });
  return programs[0];
}

/**
 * Returns the worklet factories under `root`. The Babel plugin replaces each worklet
 * with a call of a factory function, whose parameters are the captured variables.
 */
export function findWorkletFactories(
  root: NodePath,
): NodePath<types.Function>[] {
  const factories: NodePath<types.Function>[] = [];
  root.traverse({
    Identifier(identifier) {
      const factory =
        identifier.node.name === '__workletHash' &&
        identifier.getFunctionParent();
      if (factory) {
        factories.push(factory);
      }
    },
  });
  return factories;
}

export function isWorkletDeclaration(declaration: NodePath): boolean {
  return findWorkletFactories(declaration).some(
    (factory) => factory.parentPath.parent === declaration.node,
  );
}

export function isFunctionDeclaration(declaration: NodePath): boolean {
  return declaration.isVariableDeclarator()
    ? declaration.get('init').isFunction()
    : declaration.isFunctionDeclaration();
}
