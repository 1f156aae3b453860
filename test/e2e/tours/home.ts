import type { Tour } from '../support/tour';

export const tours: Record<string, Tour> = {
  async 'with and without a reader'(app, capture) {
    await capture('phone');
    await app.setScenario('device', { isTablet: true });
    await app.getText(app.t('common.readerNote')).waitFor();
    await capture('no-reader');
  },
};
