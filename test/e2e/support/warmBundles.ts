import { chromium, type FullConfig } from '@playwright/test';

import { disableHotReload } from './disableHotReload';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Opens the app once, so that no test's timeout includes Metro's first build. */
export default async function warmBundles({ projects }: FullConfig) {
  const { baseURL, launchOptions } = projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await disableHotReload(page);
  page.setDefaultTimeout(FIRST_BUNDLE_TIMEOUT_MS);
  const failure = page.waitForEvent('pageerror').then((error) => Promise.reject(error));
  const start = page.goto(baseURL).then(() => page.waitForFunction('window.sigilo'));
  try {
    await Promise.race([start, failure]);
  } finally {
    await browser.close();
  }
}
