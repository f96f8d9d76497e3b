import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

// Libraries publish their browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller)\//;

/** Compiles JSX and worklets, as Metro does for the phone. */
const babelPlugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  async transform(code, id) {
    const [filename] = id.split('?');
    const isAppFile = filename.startsWith(PROJECT_ROOT) && !filename.includes('node_modules');
    if (!filename.endsWith('.js') || !(isAppFile || WORKLET_LIBRARY_PATTERN.test(filename))) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return { code: result.code, map: result.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: `${PROJECT_ROOT}dev`,
  cacheDir: `${PROJECT_ROOT}node_modules/.vite`,
  plugins: [babelPlugin],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env': JSON.stringify({ NODE_ENV: mode }),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    entries: ['index.html', 'services/databaseWorker.js'],
    rolldownOptions: {
      plugins: [babelPlugin],
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    outDir: `${PROJECT_ROOT}build/preview`,
    emptyOutDir: true,
    minify: mode === 'production',
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
}));
