import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';

const WORKLET_FILES =
  /(apps\/mobile\/src|react-native-(reanimated|worklets|gesture-handler|reorderable-list))\/.*\.[jt]sx?$/;
const WORKLET_CODE = /['"]worklet['"]|from ['"]react-native-(reanimated|worklets|gesture-handler)/;
// Inside node_modules, so that `npm ci` clears it together with the plugin version it came from.
const CACHE_DIRECTORY = path.resolve(import.meta.dirname, '../../node_modules/.cache/worklets');

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [
      ['react-native-worklets/plugin', { disableSourceMaps: true, omitNativeOnlyData: true }],
    ],
  });
  return result?.code ?? code;
}

/** Applies the Babel plugin that Metro applies for the phone. Gestures depend on it. */
export const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_FILES, code: WORKLET_CODE },
    async handler(code: string, filename: string) {
      const cachePath = path.join(CACHE_DIRECTORY, createHash('sha256').update(code).digest('hex'));
      if (!existsSync(cachePath)) {
        mkdirSync(CACHE_DIRECTORY, { recursive: true });
        writeFileSync(cachePath, await transformWorklets(code, filename));
      }
      return { code: readFileSync(cachePath, 'utf8'), map: null };
    },
  },
} satisfies Plugin;
