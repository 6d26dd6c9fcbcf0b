import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const STAND_INS = {
  'react-native': 'reactNative',
  'react-native-webview': 'WebView',
  'react-native-linear-gradient': 'LinearGradient',
  '@react-native-community/datetimepicker': 'DateTimePicker',
};

const ANIMATED_LIBRARY =
  /react-native-(reanimated|sortables|gesture-handler|worklets)\/.*\.js$/;

/** Without this, animated styles and dragging do nothing, and say nothing. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    const eligible = filename.includes('node_modules')
      ? ANIMATED_LIBRARY
      : /\.tsx?$/;
    if (
      !eligible.test(filename) ||
      !/worklet|react-native-reanimated/.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code;
  },
};

export default defineConfig({
  root: here('web'),
  logLevel: 'warn',
  plugins: [worklets],
  define: { __DEV__: false, global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.json',
    ],
    alias: Object.entries(STAND_INS).map(([name, file]) => ({
      find: new RegExp(`^${name}$`),
      replacement: here(`web/standIns/${file}.tsx`),
    })),
  },
  preview: { host: 'localhost' },
  build: {
    outDir: here('../build/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 6000,
    rolldownOptions: {
      // Both progress libraries ship JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false },
      onwarn: (warning, warn) =>
        warning.code === 'MODULE_LEVEL_DIRECTIVE' || warn(warning),
    },
  },
});
