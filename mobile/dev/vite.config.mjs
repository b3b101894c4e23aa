import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

import { createMapTilesPlugin } from './fakes/mapTilesPlugin.mjs';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:8000';

// Libraries keep their browser implementations in `.web` files.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' };

// Libraries that publish Flow, JSX or uncompiled worklets.
const BABEL_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller|qrcode-svg|confetti-cannon)|@gorhom\/bottom-sheet)\//;

function createBabelPlugin() {
  return {
    name: 'turnout-babel',
    enforce: 'pre',
    async transform(source, id) {
      const [filename] = id.split('?');
      const needsBabel = !filename.includes('node_modules') || BABEL_LIBRARIES.test(filename);
      if (!needsBabel || !filename.endsWith('.js') || filename.startsWith('\0')) {
        return null;
      }
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          '@babel/plugin-transform-flow-strip-types',
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    define,
    plugins: [createBabelPlugin(), createMapTilesPlugin()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      exclude: ['react-native-confetti-cannon'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createBabelPlugin()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // Many libraries start with "use client", which has no meaning here.
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    // `vite preview` inherits the host and the proxy.
    server: {
      host: '127.0.0.1',
      strictPort: true,
      proxy: {
        '/api/': { target: API_URL, ws: true, rewrite: path => path.replace(/^\/api/, '') },
      },
    },
  };
});
