import { openTab, sendToBackgroundAndBack, stubService } from '../support/logSteps';
import type { Tour } from '../support/tour';

export const tours: Record<string, Tour> = {
  async 'clear all data'(app, capture) {
    await openTab(app, 'Settings');
    await app.getText(/\d{4}\.\d{2}/).waitFor();
    await capture('main');
    await app.pressButton(app.t('settings.clear.title'));
    await capture('clear');
    await app.setScenario('log', { areWritesFailing: true });
    await app.pressButton(app.t('settings.clear.confirm'));
    await app.getText(app.t('settings.lock.not_saved.title')).waitFor();
    await capture('clear-failed');
    await app.setScenario('log', { areWritesFailing: false });
    await app.pressButton(app.t('settings.clear.confirm'));
    await app.getText(app.t('settings.clear.done')).waitFor();
    await capture('cleared');
  },

  async about(app, capture) {
    await openTab(app, 'Settings');
    await app.pressButton(app.t('settings.trustList.title'));
    await app.getText(app.t('settings.trustList.introduction')).waitFor();
    await capture('trust-list');
    await app.getControl('searchbox', app.t('settings.trustList.search')).fill('es');
    await capture('trust-list-search');
    await app.getControl('searchbox', app.t('settings.trustList.search')).fill('Atlantis');
    await capture('trust-list-no-match');
    await app.pressButton(app.t('common.back'));
    await app.pressButton(app.t('settings.privacy.title'));
    await capture('privacy');
    await app.pressButton(app.t('common.back'));
    await app.pressButton(app.t('settings.licences.title'));
    await app.getText('Country signing keys').waitFor();
    await capture('licences');
    await app.getControl('searchbox', app.t('settings.licences.search')).fill('zustand');
    await app.pressButton(/^zustand/);
    await app.getText(/Permission is hereby granted/).waitFor();
    await capture('licence-text');
  },

  async loading(app, capture) {
    await openTab(app, 'Settings');
    await stubService(app, 'trustStore.getSummary', 'pending');
    await app.pressButton(app.t('settings.trustList.title'));
    await app.getText(app.t('settings.loading')).waitFor();
    await capture('loading');
    await app.pressButton(app.t('common.back'));
    await stubService(app, 'trustStore.getSummary', 'rejected');
    await app.pressButton(app.t('settings.trustList.title'));
    await app.getText(app.t('settings.loadFailed.title')).waitFor();
    await capture('load-failed');
  },

  async 'app lock'(app, capture) {
    const lockSwitch = app.getControl('switch', app.t('settings.appLock.title'));
    await openTab(app, 'Settings');
    await app.setScenario('log', { authenticationOutcome: 'not_enrolled' });
    await lockSwitch.click();
    await app.getText(app.t('settings.lock.not_enrolled.title')).waitFor();
    await capture('lock-not-enabled');
    await app.setScenario('log', { authenticationOutcome: 'succeeded' });
    await lockSwitch.click();
    await lockSwitch.and(app.page.locator('[aria-checked=true]')).waitFor();
    await openTab(app, 'Validations');
    await app.setScenario('device', { lifecycleState: 'background' });
    await capture('app-switcher');
    for (const authenticationOutcome of ['cancelled', 'not_enrolled', 'locked_out', 'failed']) {
      await app.setScenario('log', { authenticationOutcome });
      await sendToBackgroundAndBack(app);
      await app.getText(app.t(`settings.lock.${authenticationOutcome}.title`)).waitFor();
      await capture(`lock-${authenticationOutcome}`);
    }
    await stubService(app, 'deviceAuthenticator.authenticate', 'pending');
    await sendToBackgroundAndBack(app);
    await app.getText(app.t('settings.lock.locked.title')).waitFor();
    await capture('lock-prompt');
  },
};
