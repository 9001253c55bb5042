import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

// The libraries ship their own browser builds as *.web.* files, and some ship JSX in .js files.
const extensions = ['.tsx', '.ts', '.jsx', '.mjs', '.js', '.json'];
const webFirstExtensions = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];
const moduleTypes = {'.js': 'jsx'} as const;

/** Serves the API under the preview's own origin, so that the server needs no CORS headers. */
export function createApiProxy(serverUrl: string) {
  return {
    '/api': {
      target: serverUrl,
      changeOrigin: true,
      rewrite: (path: string) => path.replace(/^\/api/, ''),
    },
  };
}

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  },
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: webFirstExtensions,
  },
  optimizeDeps: {
    rolldownOptions: {moduleTypes, resolve: {extensions: webFirstExtensions}},
  },
  build: {
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
    chunkSizeWarningLimit: Infinity,
  },
  server: {
    host: process.env.HOST ?? '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    proxy: createApiProxy(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
  },
}));
