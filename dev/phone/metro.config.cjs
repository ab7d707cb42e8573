const { mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

module.exports = mergeConfig(require('../../apps/mobile/metro.config'), {
  // Bundle URLs are relative to this. Debug builds request /dev/phone/index.bundle.
  server: { unstable_serverRoot: path.resolve(__dirname, '../..') },
});
