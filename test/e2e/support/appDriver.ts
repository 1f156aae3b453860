import type { Page } from '@playwright/test';

import { createI18n } from '../../../src/i18n/createI18n';

const ANIMATION_DURATION_MS = 500;

export function createAppDriver(page: Page, locale: string) {
  const { t } = createI18n([locale]);
  const panel = page.getByRole('complementary', { name: 'Scenarios' });

  /** The app's visible control; screens lower in the stack and the panel are left out. */
  function getControl(role, name: string | RegExp) {
    return page
      .getByRole(role, { name })
      .and(page.locator(':not([role=complementary] *, aside *)'))
      .filter({ visible: true })
      .last();
  }

  return {
    page,
    /** Translates into the language of this run. */
    t,
    panel,
    getControl,
    getText: (text: string | RegExp) =>
      page
        .getByText(text)
        .and(page.locator(':not([role=complementary] *, aside *)'))
        .filter({ visible: true })
        .first(),
    pressButton: (name: string | RegExp) => getControl('button', name).click(),

    async open({ hasPanel = false, query = {} } = {}) {
      await page.goto(`/?${new URLSearchParams({ panel: hasPanel ? 'on' : 'off', ...query })}`);
      await page.getByRole('heading').first().waitFor();
    },

    /** Ends hover effects and lets entrance animations finish. */
    async waitUntilSettled() {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
    },

    /** Presses a control of the scenario panel, as a newcomer would. */
    pressInPanel: (group: string | RegExp, label: string) =>
      panel.getByRole('group', { name: group }).getByText(label, { exact: true }).click(),

    /** Sets the scenario of one area of `StandIns`, without the panel. */
    setScenario: (area: string, changes: object) =>
      page.evaluate(
        ([name, state]) => window.sigilo.standIns[name].scenario.setState(state),
        [area, changes],
      ),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
