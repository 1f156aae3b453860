import { randomBytes } from 'node:crypto';

import { createSampleLink, type SampleRequest } from '../../../dev/specimens/sampleRequests';
import type { AppDriver } from './appDriver';
import { readIdCard } from './chipSteps';

/** Taps `link` in another app. */
export function openLink(app: AppDriver, link: string) {
  return app.page.evaluate((text) => window.sigilo.standIns.verify.emitLink(text), link);
}

export function createLink(sample?: SampleRequest) {
  return createSampleLink({ clock: { getNow: () => new Date() }, randomBytes }, sample);
}

/** Opens a new request, by default for age 18 or over, and returns its link. */
export async function openRequest(app: AppDriver, sample?: SampleRequest) {
  const link = createLink(sample);
  await openLink(app, link);
  return link;
}

/** From Request review, starts reading the ID card on the reader. */
export async function continueWithIdCard(app: AppDriver) {
  await app.getText(app.t('verify.review.claimsLabel')).waitFor();
  await app.pressButton(app.t('common.continue'));
  await readIdCard(app);
}

export async function reachConsent(app: AppDriver, sample?: SampleRequest) {
  const link = await openRequest(app, sample);
  await continueWithIdCard(app);
  await app.getControl('heading', app.t('verify.consent.title')).waitFor();
  return link;
}

export function chooseEvidence(app: AppDriver, evidence: 'answers_only' | 'with_proof') {
  return app.getControl('radio', app.t(`verify.consent.evidence.${evidence}`)).click();
}

export async function sendAnswer(
  app: AppDriver,
  evidence: 'answers_only' | 'with_proof' = 'answers_only',
) {
  await chooseEvidence(app, evidence);
  await app.pressButton(new RegExp(`^${app.t('verify.consent.send')}$`));
}

export async function getPostedAnswers(app: AppDriver) {
  const posts = await app.page.evaluate(
    () => window.sigilo.standIns.verify.scenario.getState().receivedPosts,
  );
  return posts.map(({ body }) => JSON.parse(body));
}
