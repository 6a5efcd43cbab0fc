import { transformAsync } from '@babel/core';

const SCRIPT_PATH = /\.jsx?$/;
const WORKLET_LIBRARY_PATH =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list|actions-sheet|keyboard-controller)\//;
const LIBRARY_WORKLET_SOURCE = /['"]worklet['"]|react-native-reanimated/;
const PROJECT_WORKLET_SOURCE =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;

function mayContainWorklets(source, filename) {
  if (filename.includes('/node_modules/')) {
    return (
      WORKLET_LIBRARY_PATH.test(filename) && LIBRARY_WORKLET_SOURCE.test(source)
    );
  }
  return PROJECT_WORKLET_SOURCE.test(source);
}

/** Returns a Vite plugin that applies the worklets Babel plugin, as Metro does for the phone. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(source, id) {
      const [filename] = id.split('?');
      if (
        !SCRIPT_PATH.test(filename) ||
        !mayContainWorklets(source, filename)
      ) {
        return null;
      }
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  };
}
