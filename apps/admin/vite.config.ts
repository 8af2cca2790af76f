import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const DEV_API_URL = `http://localhost:${process.env.PORT ?? 3000}`;

export default defineConfig(({ command }) => ({
  base: '/admin/',
  plugins: [react()],
  clearScreen: false,
  // The API server serves the built console, which therefore calls its own origin.
  define: { __API_URL__: JSON.stringify(command === 'serve' ? DEV_API_URL : '') },
  server: { port: Number(process.env.ADMIN_PORT ?? 5174), strictPort: true },
  build: { outDir: '../../dist/admin', emptyOutDir: true, chunkSizeWarningLimit: 2_500 },
}));
