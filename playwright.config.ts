import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';
import { environment } from './e2e/support/environment';

const PREVIEW_PORT = 4173;

const previewUrl = environment.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(environment.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_OPTIONS,
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `vite build --logLevel error && vite preview --port ${PREVIEW_PORT} --strictPort`,
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
