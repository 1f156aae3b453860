import type { Tour } from '../support/tour';

export const tours: Record<string, Tour> = {
  async 'with and without a reader'(app, capture) {
    await capture('phone');
    await app.setScenario('device', { isTablet: true });
    await app.getText(app.t('common.readerNote')).waitFor();
    await capture('no-reader');
  },

  async 'a crash'(app, capture) {
    await app.page.evaluate(() => {
      // React logs the error that this tour throws on purpose.
      console.error = () => {};
      window.sigilo.standIns.services.camera.Preview = () => {
        throw new Error('Preview failed');
      };
    });
    await app.pressButton(app.t('home.cover.title'));
    await app.getText(app.t('common.crash.title')).waitFor();
    await capture('crash');
  },
};
