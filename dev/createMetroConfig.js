const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

/**
 * Returns the Metro configuration of a development entry, which is its own
 * Expo project and reads the app's source from the repository root.
 *
 * @param {string} projectRoot
 */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts = rootConfig.resolver.assetExts;
  config.resolver.blockList = rootConfig.resolver.blockList;
  return config;
};
