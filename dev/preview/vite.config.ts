import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

import { workletsPlugin } from './worklets-plugin.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const EXTENSIONS = [
  ...BASE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig({
  plugins: [workletsPlugin, react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [
      {
        find: /^react-native$/,
        replacement: path.join(ROOT_DIRECTORY, 'node_modules/react-native-web'),
      },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
    },
  },
  server: {
    strictPort: true,
    proxy: {
      '/inbox': { target: process.env.INBOX_URL, rewrite: (url) => url.replace('/inbox', '') },
    },
  },
  build: {
    outDir: path.join(ROOT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'app.html'].map((name) => path.join(import.meta.dirname, name)),
      moduleTypes: MODULE_TYPES,
    },
  },
});
