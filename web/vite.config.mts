import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw()],
  resolve: { alias: { 'react-native-keyboard-controller': `${import.meta.dirname}/keyboardController.ts` } },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      // element-dropdown re-exports its types as if they were values.
      onLog: (level, log, report) => log.code === 'SHIMMED_EXPORT' || report(level, log),
    },
  },
});
