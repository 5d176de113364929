import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);

// The `.web` extensions select libraries' own browser builds. No TypeScript extension has a `.web`
// form here, so no module of the app can be swapped.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  cacheDir: resolvePath('../../build/vite-cache'),
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
  server: { host: 'localhost', port, strictPort: true },
  preview: { host: 'localhost', port, strictPort: true },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: ['index.html', 'app.html', 'oauth-callback.html'].map(resolvePath),
    },
  },
}));
