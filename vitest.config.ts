import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./frontend/src', import.meta.url)) } },
  test: {
    include: ['{domain,backend,frontend,tests,bench,scripts}/**/*.test.ts'],
    // These are slow, or need more than Node: ffmpeg, or PostgreSQL and an S3 server.
    exclude: ['**/node_modules/**', ...(process.env.TEST_FULL ? [] : ['**/*.full.test.ts'])],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
