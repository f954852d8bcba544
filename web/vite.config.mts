import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw()],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    // element-dropdown re-exports its types as if they were values.
    rolldownOptions: { onLog: (level, log, report) => log.code === 'SHIMMED_EXPORT' || report(level, log) },
  },
});
