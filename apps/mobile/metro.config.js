const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { resolve } = require('node:path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the workspace root, and links @pasyal/core from packages/.
  watchFolders: [resolve(__dirname, '../../node_modules'), resolve(__dirname, '../../packages')],
});
