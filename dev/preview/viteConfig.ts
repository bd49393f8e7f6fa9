import path from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';

/** Libraries ship their browser code in `.web` files. The app has none. */
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const resolve = {
  extensions: [...extensions.map(ending => `.web${ending}`), ...extensions],
};

const ANIMATED_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)\//;
const MAY_HOLD_WORKLETS = /worklet|reanimated|gesture-handler/i;

/** Reanimated reads each animation's dependencies from what its Babel plugin adds. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: /\.[jt]sx?$/, code: MAY_HOLD_WORKLETS},
    async handler(code: string, filename: string) {
      if (
        filename.includes('node_modules') &&
        !ANIMATED_LIBRARY.test(filename.replaceAll(path.sep, '/'))
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
} satisfies Plugin;

/** A plain import would have tsx rewrite Vite, and with it the helpers that Vite copies into pages. */
export const loadVite = () => import('vite');

/** The page with the panel, and the page that each phone's screen loads. */
export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  const pages = ['index.html', 'frame/index.html'];
  return {
    mode,
    configFile: false,
    envDir: false,
    root: __dirname,
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    define,
    plugins: [worklets],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      ...resolve,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      entries: pages,
      rolldownOptions: {resolve, transform: {define}, plugins: [worklets]},
    },
    worker: {format: 'es'},
    build: {
      // An older target rewrites light-dark() in a way that misses the panel's switch.
      target: 'esnext',
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        input: pages.map(page => path.join(__dirname, page)),
        checks: {moduleLevelDirective: false, pluginTimings: false},
      },
    },
  };
}
