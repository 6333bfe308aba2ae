import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // One script, so that a page left open over an upgrade never asks for a part that is gone.
  build: { chunkSizeWarningLimit: 1_500, reportCompressedSize: false },
});
