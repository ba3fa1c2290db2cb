import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: resolvePath('dev/preview'),
  cacheDir: resolvePath('node_modules/.vite'),
  appType: 'mpa',
  plugins: [
    rnw({
      babel: {
        plugins: [
          // disableSourceMaps: the plugin reads the module id as a file path, and Vite appends "?v=".
          ['react-native-worklets/plugin', { disableSourceMaps: true }],
        ],
      },
    }),
  ],
  server: { host: 'localhost' },
  optimizeDeps: {
    // Pre-bundled dependencies bypass Babel, and these libraries require the worklets plugin.
    exclude: ['react-native-reorderable-list', 'react-native-zoom-toolkit'],
    // Vite's scan of the entries finds the other dependencies, but skips an excluded library.
    include: [
      'react/jsx-runtime',
      'react-native-gesture-handler',
      'react-native-reanimated',
      'react-native-worklets',
    ],
  },
  build: {
    outDir: resolvePath('out/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rollupOptions: {
      input: [
        resolvePath('dev/preview/index.html'),
        resolvePath('dev/preview/phone.html'),
      ],
    },
  },
});
