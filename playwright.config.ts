import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/export-app.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
