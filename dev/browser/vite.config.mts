import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const repositoryRoot = path.resolve(import.meta.dirname, '../..');

// The `.web` extensions select the web builds of the drawing and navigation libraries.
const extensions = ['.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries publish untranspiled JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without the worklets transform, Reanimated animations silently stay still. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: 'react-native-reanimated',
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: repositoryRoot,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), transformWorklets()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: { rolldownOptions: { moduleTypes }, chunkSizeWarningLimit: 4000 },
}));
