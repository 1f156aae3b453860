import { test } from './support/fixtures';
import { listTours } from './support/tour';

const viewports = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** A browser has no system text size, so this scales the app's text as a phone at 200% does. */
const LARGE_TEXT_CSS =
  '[dir=auto]:not([aria-hidden]) { zoom: 2 } [role=tab] [dir=auto]:not([aria-hidden]) { zoom: 1.25 }';

const allVariants = [
  {
    name: 'phone-large-text',
    viewport: viewports.phone,
    colorScheme: 'light',
    css: LARGE_TEXT_CSS,
  },
  ...Object.entries(viewports).flatMap(([size, viewport]) =>
    ['dark', 'light'].map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  ),
];

/** `VARIANTS=phone-light,small-dark` limits a run to those variants. */
const selectedNames = process.env.VARIANTS?.split(',');
const variants = allVariants.filter(({ name }) => selectedNames?.includes(name) ?? true);

const LAYOUT_DELAY_MS = 200;

for (const [language, locale] of Object.entries({ en: 'en-GB', es: 'es-ES' })) {
  test.describe(`[${language}]`, () => {
    test.use({ locale, viewport: viewports.phone, deviceScaleFactor: 2 });

    for (const { title, area, tour } of listTours()) {
      test(title, async ({ app, page }) => {
        await app.open();
        await tour(app, async (stateName) => {
          await app.waitUntilSettled();
          for (const { name, viewport, colorScheme, css } of variants) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            const style = css && (await page.addStyleTag({ content: css }));
            await page.waitForTimeout(LAYOUT_DELAY_MS);
            await page.screenshot({
              path: `screenshots/${language}-${name}/${area}-${stateName}.png`,
            });
            await style?.evaluate((element) => element.remove());
          }
          await page.setViewportSize(viewports.phone);
        });
      });
    }
  });
}
