import { babel } from '@rollup/plugin-babel';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

/** `rnw` defines `global` as `window`, which the SQLite worker does not have. */
const workerSafeGlobal: Plugin = {
  name: 'worker-safe-global',
  config: () => ({ define: { global: 'globalThis' } }),
};

/** These libraries ship uncompiled worklets, and prebundling bypasses `rnw`'s Babel step. */
const libraryWorklets = babel({
  include: /node_modules[\\/]react-native-(gesture-handler|reanimated|worklets)[\\/]/,
  babelHelpers: 'bundled',
  configFile: false,
  parserOpts: { plugins: ['jsx'] },
  plugins: [WORKLETS_PLUGIN],
});

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: { plugins: [WORKLETS_PLUGIN] } }), workerSafeGlobal],
  optimizeDeps: {
    // Vite does not scan workers, and would find this only when the first page opens.
    include: ['pdfjs-dist/legacy/build/pdf.mjs'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { plugins: [libraryWorklets] },
  },
  worker: { format: 'es', rolldownOptions: { checks: { bundlerTimings: false } } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // Keeps component names readable in warnings and stack traces.
    minify: false,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      input: ['index.html', 'app.html'].map(page => `${import.meta.dirname}/${page}`),
    },
  },
});
