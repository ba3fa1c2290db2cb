import { defineConfig } from '@playwright/test';
import path from 'node:path';
import testConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'capture.ts',
  timeout: 600_000,
  webServer: [testConfig.webServer ?? []]
    .flat()
    .map(server => ({ ...server, cwd: ROOT_DIRECTORY })),
});
