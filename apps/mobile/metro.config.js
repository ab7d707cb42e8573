const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [repositoryRoot],
  resolver: { blockList: [/[/\\]\.venv[/\\]/] },
  // Babel inlines the address, so a change must miss the transform cache.
  cacheVersion: process.env.SLATEBOOK_API_URL ?? '',
});
