import type { InferenceModel, ModelLoader } from '@/platform/models';

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

import { compileLiteRtModel } from './compileLiteRtModel';
import { getModelPath } from './modelPaths';

/** Evaluates LiteRT's Emscripten script, which is CommonJS inside an ES module package. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const evaluateScript = new Function('require', '__dirname', source);
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(require, path.dirname(scriptPath)),
  });
}

function printRuntimeError(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

/** LiteRT supports browsers only, so this defines the web worker globals that it reads. */
async function startLiteRt(): Promise<void> {
  Object.assign(globalThis, {
    importScripts,
    Module: { printErr: printRuntimeError },
    self: globalThis,
  });
  // `loadLiteRt` always warns that Node has no WebGPU, which the wasm backend does not use.
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(
      path.join(require.resolve('@litertjs/core'), '../../wasm'),
    );
  } finally {
    console.warn = warn;
  }
}

export async function compileNodeModel(
  bytes: Uint8Array,
): Promise<InferenceModel> {
  await (getGlobalLiteRtPromise() ?? startLiteRt());
  return compileLiteRtModel(new Uint8Array(bytes));
}

/** Loads the `.tflite` files that the app ships, for scripts and tests. */
export const loadNodeModel: ModelLoader = async (name) =>
  compileNodeModel(readFileSync(getModelPath(name)));
