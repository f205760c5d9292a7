import path from 'node:path';
import type {InlineConfig} from 'vite';

interface Backend {
  apiUrl: string;
  backOfficeUrl: string;
}

// `.web.*` comes first for the libraries' own browser files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

const forwarding = (prefix: string, target: string) => ({
  [`${prefix}/`]: {target, rewrite: (url: string) => url.slice(prefix.length)},
});

/** The page talks to the given backend, and without one runs on the in-memory Api. */
export const previewConfig = (
  entry: 'online' | 'offline',
  backend?: Backend,
): InlineConfig => ({
  configFile: false,
  root: path.join(__dirname, entry),
  cacheDir: path.join(__dirname, '../../node_modules/.vite', entry),
  logLevel: 'error',
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {rolldownOptions: {moduleTypes}, reportCompressedSize: false},
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT || 5173),
    strictPort: true,
    proxy: backend && {
      ...forwarding('/api', backend.apiUrl),
      ...forwarding('/back-office', backend.backOfficeUrl),
    },
  },
});

export const startPreview = async (backend?: Backend) => {
  const {createServer} = await import('vite');
  const server = await createServer(
    previewConfig(backend ? 'online' : 'offline', backend),
  );
  await server.listen();
  return {url: server.resolvedUrls?.local[0]};
};
