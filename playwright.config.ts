import { defineConfig } from '@playwright/test';
import { env } from 'node:process';
import { BROWSER_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';

const PREVIEW_PORT = 4173;

/** The address of a running preview. Without it, the tests build and serve their own. */
const previewUrl = env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(env.CI),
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
