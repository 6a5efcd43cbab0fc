const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // These directories hold no app code, and watching them uses thousands of file handles.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\](\.venv|\.dev-data|\.mypy_cache|test-results)([/\\]|$)/,
    ].flat(),
  },
};

module.exports = mergeConfig(defaultConfig, config);
