import type { Page } from '@playwright/test';

/** Saving a file during a run must not change the page under test. */
export function disableHotReload(page: Page) {
  return page.routeWebSocket(/\/(hot|message)/, () => {});
}
