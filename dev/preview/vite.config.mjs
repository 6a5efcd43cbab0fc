import { defineConfig } from 'vite';
import { createApiProxy } from './createApiProxy.mjs';
import { createWorkletsPlugin } from './workletsPlugin.mjs';

// Libraries ship their browser implementations as `.web.*` files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.jsx', '.json'];

// Some libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root: import.meta.dirname,
    clearScreen: false,
    plugins: [createWorkletsPlugin()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      // The dependency scan does not see the imports that the JSX transform adds.
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    server: { proxy: createApiProxy(process.env.API_URL) },
    build: { reportCompressedSize: false, rolldownOptions: { moduleTypes } },
  };
});
