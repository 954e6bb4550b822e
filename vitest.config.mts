import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['{domain,lib,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/phone/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
