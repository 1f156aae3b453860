import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver, type AppDriver } from './appDriver';
import { disableHotReload } from './disableHotReload';

export { expect };

/** Every test also fails on a console error or warning, and on a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await disableHotReload(page);

    await provide(createAppDriver(page, locale));

    expect(problems).toEqual([]);
  },
});
