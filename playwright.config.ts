import { accessSync, constants } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const DEV_SERVER_URL = 'http://localhost:8081';
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(isExecutable);
  if (!chromiumPath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  globalSetup: './test/e2e/support/warmBundles.ts',
  use: {
    baseURL: DEV_SERVER_URL,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'test/e2e/acceptance',
      use: { viewport: { width: 1280, height: 844 } },
    },
    { name: 'accessibility', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', timeout: 900_000 },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${DEV_SERVER_URL}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
