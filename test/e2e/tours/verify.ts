import { sampleClaims, sampleRequests } from '../../../dev/specimens/sampleRequests';
import type { AppDriver } from '../support/appDriver';
import { readPassport } from '../support/chipSteps';
import type { Tour } from '../support/tour';
import {
  chooseEvidence,
  continueWithIdCard,
  openLink,
  openRequest,
  reachConsent,
  sendAnswer,
} from '../support/verifySteps';

const { age, name, holder } = sampleClaims;
const HOUR_MS = 3_600_000;

function waitForHeading(app: AppDriver, key: string) {
  return app.getControl('heading', app.t(key)).waitFor({ timeout: 30_000 });
}

function waitForResultBody(app: AppDriver, result: string) {
  return app
    .getText(app.t(`verify.result.${result}.body`, { business: 'Hotel Mirador' }))
    .waitFor();
}

/** The chip answers INTERNAL AUTHENTICATE with "instruction not supported". */
function refuseActiveAuthentication(app: AppDriver) {
  return app.page.evaluate(() =>
    window.sigilo.standIns.chip.scenario.setState({
      profile: {
        intercept: (command, respond) =>
          command.ins === 0x88 ? { data: new Uint8Array(), status: 0x6d00 } : respond(command),
      },
    }),
  );
}

function toggleClaim(app: AppDriver, claim) {
  return app.getControl('switch', app.t(`verify.review.${claim.kind}`, claim)).click();
}

export const tours: Record<string, Tour> = {
  async 'entry points'(app, capture) {
    await app.pressButton(app.t('home.verify.title'));
    await waitForHeading(app, 'verify.entry.heading');
    await capture('entry');
    await app.pressButton(app.t('verify.entry.paste'));
    await app.getText(app.t('verify.entry.clipboard.empty')).waitFor();
    await capture('entry-empty-clipboard');
    await app.setScenario('camera', { qrText: 'https://mirador.example/menu' });
    await app.pressButton(app.t('verify.entry.scan'));
    await app.getText(app.t('verify.scan.other_code')).waitFor();
    await capture('scan');
    await app.pressButton(app.t('verify.scan.pasteInstead'));
    await app.setScenario('camera', { permission: 'blocked' });
    await app.pressButton(app.t('verify.entry.scan'));
    await waitForHeading(app, 'camera.denied.title');
    await capture('scan-denied');
  },

  async 'links that cannot be answered'(app, capture) {
    await openRequest(app, sampleRequests['Not HTTPS']);
    await waitForHeading(app, 'verify.blocked.invalid_link.title');
    await capture('blocked-invalid-link');
    await openRequest(app, sampleRequests.Expired);
    await waitForHeading(app, 'verify.result.expired.title');
    await capture('result-expired');
    await app.setScenario('log', { areWritesFailing: true });
    await openRequest(app);
    await waitForHeading(app, 'verify.blocked.log_unavailable.title');
    await capture('blocked-log');
    await app.setScenario('device', { clockOffsetMs: -10 * 365 * 24 * HOUR_MS });
    await openRequest(app);
    await waitForHeading(app, 'verify.blocked.clock_behind.title');
    await capture('blocked-clock');
    await app.setScenario('chip', { availability: 'unsupported' });
    await app.getText(app.t('common.readerNote')).waitFor();
    await openRequest(app);
    await waitForHeading(app, 'verify.blocked.no_reader.title');
    await capture('blocked-no-reader');
  },

  async review(app, capture) {
    await openRequest(app, { claims: [age, name, holder] });
    await waitForHeading(app, 'verify.review.claimsLabel');
    await capture('review');
    for (const claim of [age, name, holder]) await toggleClaim(app, claim);
    await capture('review-nothing-approved');
    await openRequest(app, {
      businessName: 'Compañía Internacional de Alquiler de Automóviles del Mediterráneo, S.A.',
      callbackUrl:
        'https://verificaciondeidentidad.reservas.automovilesmediterráneo.example:8443/a',
      claims: [{ ...name, param: 'María del Carmen Fernández-Villaverde y Rodríguez de la Peña' }],
      lifetimeSeconds: 119,
    });
    await waitForHeading(app, 'verify.replace.title');
    await capture('replace-dialog');
    await app.pressButton(app.t('verify.replace.confirm'));
    await app.getText('Compañía Internacional').waitFor();
    await capture('review-long-text');
    await app.pressButton(app.t('verify.review.decline'));
    await waitForHeading(app, 'verify.result.declined.title');
    await capture('result-declined');
  },

  async 'answer with proof'(app, capture) {
    const link = await openRequest(app, { claims: [age, name] });
    await app.pressButton(app.t('common.continue'));
    await readPassport(app);
    await waitForHeading(app, 'verify.consent.title');
    await capture('consent');
    await chooseEvidence(app, 'with_proof');
    await capture('consent-with-proof');
    await app.pressButton(app.t('verify.consent.seeEverything'));
    await waitForHeading(app, 'verify.details.title');
    await capture('details');
    await app.getText(app.t('verify.details.notes.activeAuthSignature')).scrollIntoViewIfNeeded();
    await capture('details-end');
    await app.pressButton(app.t('common.back'));
    await app.pressButton(app.t('common.back'));
    await waitForHeading(app, 'verify.consent.leave.title');
    await capture('consent-leave-dialog');
    await app.pressButton(app.t('verify.consent.leave.dismiss'));
    await sendAnswer(app, 'with_proof');
    await waitForHeading(app, 'verify.result.completed.title');
    await capture('result-sent');
    await openLink(app, link);
    await waitForHeading(app, 'verify.blocked.completed.title');
    await capture('already-answered');
  },

  async 'document warnings'(app, capture) {
    await app.setScenario('chip', { document: 'expired' });
    await reachConsent(app, sampleRequests['Another name']);
    await capture('consent-false-claim');
    await app.pressButton(app.t('common.cancel'));
    await waitForResultBody(app, 'refusal_sent');
    await capture('result-refused');

    await app.setScenario('chip', { document: 'unknownIssuer' });
    await openRequest(app, { claims: [age, name] });
    await toggleClaim(app, name);
    await continueWithIdCard(app);
    await waitForHeading(app, 'verify.consent.title');
    await capture('consent-unknown-issuer');
    await app
      .getControl('checkbox', app.t('verify.consent.warnings.unknown_issuer.confirm'))
      .click();
    await app.setScenario('log', { areWritesFailing: true });
    await sendAnswer(app);
    await app.getText(app.t('verify.consent.failures.log_unavailable.message')).waitFor();
    await capture('consent-log-failure');
    await app.setScenario('log', { areWritesFailing: false });
    await app.pressButton(app.t('common.cancel'));

    await app.setScenario('chip', { document: 'alteredDg1' });
    await openRequest(app);
    await continueWithIdCard(app);
    await waitForHeading(app, 'verify.result.tampered.title');
    await capture('result-tampered');
  },

  async 'incomplete chip check and full queue'(app, capture) {
    await refuseActiveAuthentication(app);
    await openRequest(app, { claims: [age, name, holder] });
    await app.pressButton(app.t('common.continue'));
    await readPassport(app);
    await waitForHeading(app, 'verify.consent.title');
    await capture('consent-incomplete-chip-check');
    await app
      .getControl('checkbox', app.t('verify.consent.warnings.chip_check_incomplete.confirm'))
      .click();
    await chooseEvidence(app, 'answers_only');
    // Filling the queue through the screens would take 20 chip reads.
    await app.page.evaluate(() =>
      window.sigilo.stores.verify.setState(({ flow }) => ({
        flow: { ...flow, submission: 'queue_full' },
      })),
    );
    await app.getText(app.t('verify.consent.failures.queue_full.message')).waitFor();
    await capture('consent-queue-full');
  },

  async 'undelivered refusal'(app, capture) {
    await app.setScenario('verify', { isOnline: false, callbackResponse: 400 });
    await reachConsent(app);
    await app.pressButton(app.t('common.cancel'));
    await waitForResultBody(app, 'refusal_pending');
    await capture('result-refusal-pending');
    await app.setScenario('verify', { isOnline: true });
    await waitForResultBody(app, 'refusal_failed');
    await capture('result-refusal-failed');
  },

  async 'unknown delivery'(app, capture) {
    await app.setScenario('verify', { callbackResponse: 503 });
    await reachConsent(app);
    await sendAnswer(app);
    await waitForHeading(app, 'verify.result.retrying.title');
    await app.setScenario('verify', { isOnline: false });
    await waitForHeading(app, 'verify.result.queued.title');
    await app.setScenario('log', { areWritesFailing: true });
    await app.setScenario('verify', { isOnline: true });
    await waitForHeading(app, 'verify.result.delivery_unknown.title');
    await capture('result-delivery-unknown');
  },

  async 'waiting for delivery'(app, capture) {
    await app.setScenario('verify', { isOnline: false, callbackResponse: 400 });
    const link = await reachConsent(app);
    await sendAnswer(app);
    await waitForHeading(app, 'verify.result.queued.title');
    await capture('result-offline');
    await openLink(app, link);
    await waitForHeading(app, 'verify.blocked.pending.title');
    await capture('already-pending');
    await app.setScenario('verify', { isOnline: true });
    await waitForHeading(app, 'verify.blocked.undelivered.title');
    await capture('already-undelivered');

    await app.setScenario('verify', { callbackResponse: 'hang' });
    await reachConsent(app);
    await sendAnswer(app);
    await waitForHeading(app, 'verify.result.sending.title');
    await capture('result-sending');
  },

  async 'interrupted delivery'(app, capture) {
    await app.setScenario('verify', { callbackResponse: 503 });
    await reachConsent(app);
    await sendAnswer(app);
    await waitForHeading(app, 'verify.result.retrying.title');
    await app.setScenario('device', { clockOffsetMs: HOUR_MS });
    await waitForHeading(app, 'verify.result.expired_after_post.title');
    await capture('result-expired-after-post');

    await app.setScenario('device', { clockOffsetMs: 0 });
    await app.setScenario('verify', { isOnline: false });
    await reachConsent(app);
    await sendAnswer(app);
    await waitForHeading(app, 'verify.result.queued.title');
    await app.setScenario('log', { areWritesFailing: true });
    await app.setScenario('verify', { isOnline: true });
    await waitForHeading(app, 'verify.result.not_sent.title');
    await capture('result-not-sent');

    await openRequest(app, sampleRequests.Expired);
    await app.getText(app.t('verify.result.logFailed')).waitFor();
    await capture('result-log-failure');
  },

  async 'failed delivery'(app, capture) {
    for (const [callbackResponse, result] of [
      [400, 'rejected'],
      [302, 'redirected'],
      [503, 'retrying'],
    ]) {
      await app.setScenario('verify', { callbackResponse });
      await reachConsent(app);
      await sendAnswer(app);
      await waitForHeading(app, `verify.result.${result}.title`);
      await capture(`result-${result}`);
    }
    await waitForHeading(app, 'verify.result.unreachable.title');
    await capture('result-unreachable');
  },
};
