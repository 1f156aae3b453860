import { test } from './support/fixtures';
import { listTours } from './support/tour';

const viewports = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** `VARIANTS=phone-light,small-dark` limits a run to those variants. */
const selectedVariants = process.env.VARIANTS?.split(',');

const variants = Object.entries(viewports)
  .flatMap(([size, viewport]) =>
    ['dark', 'light'].map((colorScheme) => ({
      name: `${size}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  )
  .filter(({ name }) => selectedVariants?.includes(name) ?? true);

const LAYOUT_DELAY_MS = 200;

for (const [language, locale] of Object.entries({ en: 'en-GB', es: 'es-ES' })) {
  test.describe(`[${language}]`, () => {
    test.use({ locale, viewport: viewports.phone, deviceScaleFactor: 2 });

    for (const { title, area, tour } of listTours()) {
      test(title, async ({ app, page }) => {
        await app.open();
        await tour(app, async (stateName) => {
          await app.waitUntilSettled();
          for (const { name, viewport, colorScheme } of variants) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(LAYOUT_DELAY_MS);
            await page.screenshot({
              path: `screenshots/${language}-${name}/${area}-${stateName}.png`,
            });
          }
          await page.setViewportSize(viewports.phone);
        });
      });
    }
  });
}
