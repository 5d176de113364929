const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { join } = require('node:path');

/** The server's virtual environment and the build output hold no module of the app. */
const UNWATCHED_DIRECTORIES = ['server', 'build'];

const defaultConfig = getDefaultConfig(__dirname);
const unwatchedPatterns = UNWATCHED_DIRECTORIES.map(name => {
  const escapedPath = join(__dirname, name, '/').replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
});

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, ...unwatchedPatterns].flat() },
});
