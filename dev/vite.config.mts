import type { Plugin } from 'vite';

import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import demoPins from './seed/demoPins.json' with { type: 'json' };

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');

/** Libraries ship their own `.web.*` files. The app has none. */
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const RESOLVED_EXTENSIONS = [
  ...EXTENSIONS.map((extension) => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Reanimated finds the dependencies of an animated style through its Babel plugin. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    transform: {
      filter: {
        code: 'react-native-reanimated',
        id: { exclude: /node_modules/, include: /\.tsx?$/ },
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          babelrc: false,
          configFile: false,
          filename,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

function printDemoPins(): Plugin {
  return {
    configureServer(server) {
      const { printUrls } = server;
      server.printUrls = () => {
        printUrls();
        server.config.logger.info(`
  Admin PIN      ${demoPins.adminPin}
  Employee PIN   ${demoPins.employeePin}
  Fresh install  add ?seed=empty to the URL
  Personal mode  add ?seed=personal to the URL
`);
      };
    },
    name: 'print-demo-pins',
  };
}

export default defineConfig({
  build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  define: { __DEV__: 'true', global: 'globalThis' },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: RESOLVED_EXTENSIONS },
    },
  },
  plugins: [react(), transformWorklets(), printDemoPins()],
  // LiteRT selects one of these WebAssembly builds at run time.
  publicDir: path.join(PROJECT_DIRECTORY, 'node_modules/@litertjs/core/wasm'),
  resolve: {
    alias: {
      '@': path.join(PROJECT_DIRECTORY, 'src'),
      'react-native': 'react-native-web',
    },
    extensions: RESOLVED_EXTENSIONS,
  },
  root: import.meta.dirname,
  server: { host: '127.0.0.1' },
});
