import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));

// Some libraries ship their browser twins as TypeScript or as modules.
const extensions = ['.js', '.mjs', '.tsx', '.ts']
  .flatMap(extension => [`.web${extension}`, extension])
  .concat('.json');

// React Native code keeps JSX in .js files, which Vite would read as plain JavaScript.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.js$/,
        exclude:
          /node_modules\/(?!cargo-tracker\/(?!node_modules)|react-native-toast-message\/)/,
      },
    },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

// Keeps the app's own files, so that a reload works while the server is unreachable.
const offlineCopy = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: 'script-defer',
  manifest: false,
  workbox: {
    clientsClaim: true,
    skipWaiting: true,
    globPatterns: ['**/*.{html,css,js,svg,png,wasm}'],
    maximumFileSizeToCacheInBytes: 5 * 1024 * 1024,
  },
});

export default defineConfig(({ mode }) => ({
  root: fromHere('.'),
  base: '/app/',
  plugins: [jsxInJs, offlineCopy],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  worker: { format: 'es' },
  build: {
    outDir: fromHere('../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
}));
