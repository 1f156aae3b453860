import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listTours } from './support/tour';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = ['button', 'radio', 'switch', 'checkbox', 'tab', 'textbox'];

async function findWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
  );
}

async function findSmallTargets(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) =>
    all.or(next),
  );
  return controls
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => `small target: ${element.ariaLabel ?? element.textContent}`),
      MIN_TARGET_SIZE,
    );
}

test.use({ viewport: { width: 390, height: 844 } });

for (const { title, tour } of listTours()) {
  test(title, async ({ app, page }) => {
    await app.open();
    await tour(app, async (stateName) => {
      await app.waitUntilSettled();
      expect.soft(await findSmallTargets(page), stateName).toEqual([]);
      for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(200);
        expect.soft(await findWcagViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
