import path from 'node:path';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

const WORKLET_LIBRARY_PATH =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler))\//;
const WORKLET_SOURCE = /worklet|react-native-(reanimated|gesture-handler)/;

function resolveProjectPath(relativePath: string): string {
  return path.join(import.meta.dirname, '..', relativePath);
}

/** Without this transform the app renders, but gestures and animations do not run. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: /\.[jt]sx?$/},
      async handler(code, filename) {
        const hasWorklets = filename.includes('node_modules')
          ? WORKLET_LIBRARY_PATH.test(filename)
          : WORKLET_SOURCE.test(code);
        if (!hasWorklets) {
          return null;
        }
        const result = await transformAsync(code, {
          filename,
          cwd: resolveProjectPath(''),
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => ({
  root: resolveProjectPath('dev'),
  publicDir: false,
  plugins: [createWorkletsPlugin(), react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: '@', replacement: resolveProjectPath('src')},
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  server: {fs: {allow: [resolveProjectPath('')]}},
  build: {
    outDir: resolveProjectPath('build/browser'),
    emptyOutDir: true,
    sourcemap: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
}));
