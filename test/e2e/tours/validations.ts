import { addRowsOnTwoDays, callLogStandIn, openTab, stubService } from '../support/logSteps';
import type { Tour } from '../support/tour';

export const tours: Record<string, Tour> = {
  async list(app, capture) {
    await openTab(app, 'Validations');
    await app.getText(app.t('validations.empty.body')).waitFor();
    await capture('empty');
    await callLogStandIn(app, 'addSampleRows', 3);
    await app.getControl('radio', app.t('validations.filter.cover')).click();
    await capture('empty-filter');
    await app.getControl('searchbox', app.t('validations.search')).fill('10O-I');
    await capture('empty-search-in-filter');
    await app.pressButton(app.t('validations.emptySearch.searchAll'));
    await capture('empty-search');
    await app.pressButton(app.t('settings.clearSearch'));
    await addRowsOnTwoDays(app);
    await app.getText('Hotel Mirador').waitFor();
    await capture('list');
  },

  async detail(app, capture) {
    await callLogStandIn(app, 'addSampleRows');
    await openTab(app, 'Validations');
    await app.pressButton(/Hotel Mirador/);
    await app.getText('checkin.mirador.example').waitFor();
    await capture('detail');
    await app.pressButton(app.t('common.delete'));
    await capture('delete');
    await app.setScenario('log', { areWritesFailing: true });
    await app.pressButton(app.t('validations.deletion.confirm'));
    await capture('delete-failed');
    await app.setScenario('log', { areWritesFailing: false });
    await app.pressButton(app.t('validations.deletion.confirm'));
    await app.pressButton(app.t('validations.types.cover'));
    await capture('detail-copy');
    await app.pressButton(app.t('common.back'));
    await app.getControl('radio', app.t('validations.filter.verify')).click();
    await app.pressButton(/Banco del Puerto/);
    await capture('detail-failed');
    await app.page.evaluate(() => window.sigilo.standIns.services.validationLog.clearLog());
    await app.getText(app.t('validations.missing.title')).waitFor();
    await capture('detail-deleted');
  },

  async loading(app, capture) {
    await stubService(app, 'validationLog.listPage', 'pending');
    await openTab(app, 'Validations');
    await app.getText(app.t('validations.loading')).waitFor();
    await capture('loading');
    await stubService(app, 'validationLog.listPage', 'rejected');
    await openTab(app, 'Home');
    await openTab(app, 'Validations');
    await app.getText(app.t('validations.failures.file_error.title')).waitFor();
    await capture('file-error');
  },

  async 'storage faults'(app, capture) {
    await callLogStandIn(app, 'addUnreadableRow', '{"schemaVersion":99}');
    await app.page.evaluate(() =>
      window.sigilo.standIns.services.validationLog.addValidation({
        type: 'verify',
        status: 'pending',
        deliveryPhase: 'queued',
        businessName: 'Bodega Norte, Vinos y Licores de la Ribera del Duero, S. L.',
      }),
    );
    await callLogStandIn(app, 'addUnreadableRow', '{');
    await openTab(app, 'Validations');
    await app.getText(app.t('validations.unreadable.corrupt.title')).waitFor();
    await capture('unreadable-rows');
    await app.pressButton(app.t('validations.unreadable.corrupt.title'));
    await capture('unreadable-dialog');

    await callLogStandIn(app, 'requestKeystoreFailure');
    await app.open();
    await openTab(app, 'Validations');
    await app.getText(app.t('validations.failures.keystore_unavailable.title')).waitFor();
    await capture('keystore-error');

    await callLogStandIn(app, 'loseKey');
    await app.open();
    await openTab(app, 'Validations');
    await app.getText(app.t('validations.failures.key_lost.title')).waitFor();
    await capture('key-lost');
    await app.pressButton(app.t('validations.reset.action'));
    await capture('key-lost-confirm');
  },
};
