import { specimenPassport } from '../../../dev/specimens/identities';
import type { AppDriver } from '../support/appDriver';
import { readIdCard, readPassport, typeCan, typePassportKey } from '../support/chipSteps';
import type { Tour } from '../support/tour';

function openKeyEntry(app: AppDriver) {
  return app.pressButton(app.t('home.read.title'));
}

function waitForText(app: AppDriver, key: string) {
  return app.getText(app.t(key)).waitFor();
}

/** Shows a state of Chip scan that passes too quickly, or that no specimen produces. */
function setFlow(app: AppDriver, flow: object) {
  return app.page.evaluate((state) => window.sigilo.stores.chip.setState({ flow: state }), {
    documentType: 'national_id',
    fraction: 0,
    ...flow,
  });
}

async function openEmptyScan(app: AppDriver) {
  await app.setScenario('chip', { document: 'none' });
  await openKeyEntry(app);
  await readIdCard(app);
  await waitForText(app, 'chip.scan.waiting.national_id');
}

function createFailureTour(failures: string[]): Tour {
  return async (app, capture) => {
    await openEmptyScan(app);
    for (const failure of failures) {
      await setFlow(app, { phase: 'interrupted', failure });
      await waitForText(app, `chip.scan.failures.${failure}.title`);
      await capture(`scan-${failure.replaceAll('_', '-')}`);
    }
  };
}

function createResultTour(documents: Record<string, string>): Tour {
  return async (app, capture) => {
    for (const [stateName, document] of Object.entries(documents)) {
      await app.setScenario('chip', { document });
      await openKeyEntry(app);
      await (document === 'passport' ? readPassport(app) : readIdCard(app));
      await waitForText(app, 'chip.result.save');
      await capture(`result-${stateName}`);
      await app.pressButton(app.t('common.close'));
    }
  };
}

export const tours: Record<string, Tour> = {
  async 'key entry for an ID card'(app, capture) {
    await openKeyEntry(app);
    await typeCan(app, '4829');
    await capture('key-can');
    await app.getControl('textbox', app.t('chip.key.can.label')).blur();
    await waitForText(app, 'chip.key.problems.can_length');
    await capture('key-can-incomplete');
    await app.pressButton(app.t('chip.key.typeDetails'));
    await capture('key-id-details');
    await app.getControl('textbox', app.t('chip.key.documentNumber')).fill('12345678Z');
    await app.getControl('textbox', app.t('chip.key.birthDate')).fill('31 02 1990');
    await app.pressButton(app.t('common.continue'));
    await waitForText(app, 'chip.key.problems.personal_number');
    await capture('key-problems');
    await app.pressButton(new RegExp(`^${app.t('common.back')}$`));
    await waitForText(app, 'chip.key.discard.title');
    await capture('key-discard');
  },

  async 'key entry for a passport'(app, capture) {
    await app.setScenario('chip', { document: 'passport' });
    await openKeyEntry(app);
    await typePassportKey(app, { birthDate: 'XX MAR 1990', expiryDate: '240602' });
    await app.getText(app.t('chip.key.expiredWarning')).scrollIntoViewIfNeeded();
    await capture('key-passport-dates');
    await typePassportKey(app, {
      expiryDate: specimenPassport.expiryDate,
      birthDate: '15 03 1990',
    });
    await app.pressButton(app.t('common.continue'));
    await waitForText(app, 'chip.key.rejections.wrong_details.title');
    await capture('key-wrong');
    await app.getControl('radio', app.t('common.documentKinds.national_id')).click();
    await readIdCard(app);
    await waitForText(app, 'chip.key.rejections.can_not_supported.title');
    await capture('key-can-not-supported');
  },

  async 'MRZ scan'(app, capture) {
    await app.setScenario('camera', { scene: 'idCardFront' });
    await openKeyEntry(app);
    await app.pressButton(app.t('chip.key.scanInstead'));
    await waitForText(app, 'chip.mrz.guidance.no_zone');
    await capture('mrz-searching');
    await app.setScenario('camera', { scene: 'idCardBack' });
    await waitForText(app, 'chip.key.scanned');
    await capture('mrz-read');
    await app.setScenario('camera', { isAvailable: false });
    await app.pressButton(app.t('chip.key.scan.national_id'));
    await waitForText(app, 'camera.unavailable.title');
    await capture('mrz-unavailable');
    await app.pressButton(app.t('chip.mrz.typeInstead'));
    await app.setScenario('camera', { permission: 'blocked' });
    await app.pressButton(app.t('chip.key.scan.national_id'));
    await waitForText(app, 'camera.denied.title');
    await capture('mrz-denied');
  },

  async 'scan stages'(app, capture) {
    await openEmptyScan(app);
    await capture('scan-ios-card');
    await setFlow(app, { phase: 'scanning', stage: 'connecting', documentType: 'passport' });
    await capture('scan-ios-passport');
    await setFlow(app, { phase: 'scanning', stage: 'reading', fraction: 0.62 });
    await capture('scan-reading');
    await setFlow(app, { phase: 'scanning', stage: 'checking', fraction: 1 });
    await capture('scan-checking');
    await setFlow(app, { phase: 'interrupted', failure: 'tag_lost', fraction: 0.62 });
    await capture('scan-tag-lost');
  },

  async 'scan on Android'(app, capture) {
    await app.setScenario('device', { platform: 'android' });
    await openEmptyScan(app);
    await capture('scan-android-card');
    await setFlow(app, { phase: 'scanning', stage: 'connecting', documentType: 'passport' });
    await capture('scan-android-passport');
    await app.pressButton(app.t('common.cancel'));
    await app.setScenario('chip', { availability: 'disabled' });
    await readIdCard(app);
    await waitForText(app, 'chip.scan.failures.nfc_disabled.title');
    await capture('scan-nfc-off');
  },

  'reader failures': createFailureTour([
    'cancelled',
    'nfc_busy',
    'no_tag',
    'not_a_document',
    'different_document',
    'secure_channel_error',
  ]),

  'document failures': createFailureTour([
    'unsupported_document',
    'malformed_data',
    'file_too_large',
    'unsupported_algorithm',
    'unexpected',
  ]),

  verdicts: createResultTour({
    genuine: 'idCard',
    passport: 'passport',
    'unknown-issuer': 'unknownIssuer',
    tampered: 'alteredDg1',
  }),

  'result warnings': createResultTour({
    cloned: 'clonedChip',
    expired: 'expired',
    'no-portrait': 'undecodablePortrait',
  }),

  async 'incomplete clone check'(app, capture) {
    // The chip answers INTERNAL AUTHENTICATE with "instruction not supported".
    await app.page.evaluate(() =>
      window.sigilo.standIns.chip.scenario.setState({
        profile: {
          intercept: (command, respond) =>
            command.ins === 0x88 ? { data: new Uint8Array(), status: 0x6d00 } : respond(command),
        },
      }),
    );
    await openKeyEntry(app);
    await readPassport(app);
    await waitForText(app, 'chip.result.notices.incomplete.title');
    await capture('result-incomplete');
  },

  async 'failed save'(app, capture) {
    await app.setScenario('log', { areWritesFailing: true });
    await openKeyEntry(app);
    await readIdCard(app);
    await app.pressButton(app.t('chip.result.save'));
    await waitForText(app, 'chip.result.saveFailed.title');
    await capture('result-save-failed');
  },
};
