import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** `rnw` defines `global` as `window`, which the SQLite worker does not have. */
const workerSafeGlobal: Plugin = {
  name: 'worker-safe-global',
  config: () => ({ define: { global: 'globalThis' } }),
};

const APP_MODULES = /\.tsx?$/;
/**
 * A library needs compiling only where it calls Reanimated's hooks without dependency arrays. Its
 * other worklets run as ordinary functions in a browser.
 */
const LIBRARY_MODULES = /react-native-gesture-handler[\\/].*ReanimatedSwipeable/;

/** Babel is the slowest step by far, so it sees only the modules that can define a worklet. */
function compileWorklets(idPatterns: RegExp[]): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: idPatterns,
        code: /['"](worklet|react-native-(gesture-handler|reanimated|worklets))['"]/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result!.code!, map: result!.map };
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw(), compileWorklets([APP_MODULES, LIBRARY_MODULES]), workerSafeGlobal],
  optimizeDeps: {
    // Vite does not scan workers, and would find this only when the first page opens.
    include: ['pdfjs-dist/legacy/build/pdf.mjs'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { plugins: [compileWorklets([LIBRARY_MODULES])] },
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
