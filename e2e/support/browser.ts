import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { environment } from './environment';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = environment.PATH.split(path.delimiter);
  const executablePath = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

export const BROWSER_OPTIONS = {
  executablePath: environment.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // Without a GPU, software rasterizing is faster than an emulated one.
    '--disable-gpu',
  ],
} satisfies LaunchOptions;

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/Chicago',
} satisfies BrowserContextOptions;
