import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const WORKLET_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)/;
const WORKLET_SYNTAX =
  /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|with(Timing|Spring|Decay)/;

// Libraries ship their browser code as `.web.*` files. The app's own source has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-qrcode-svg publishes JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Runs the Babel plugin that Metro runs for Reanimated's worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: WORKLET_SYNTAX },
    async handler(code, id) {
      if (id.includes('node_modules') && !WORKLET_LIBRARY.test(id)) return undefined;
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return result?.code;
    },
  },
};

const port = Number(process.env.PREVIEW_PORT ?? 5173);

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [workletsPlugin, react()],
  define: { __DEV__: 'true', global: 'globalThis', API_PORT: process.env.PORT ?? '3000' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [workletsPlugin] },
  },
  build: {
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
  },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
});
