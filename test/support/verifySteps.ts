import { act, screen } from '@testing-library/react-native';

import { createSampleLink, type SampleRequest } from '../../dev/specimens/sampleRequests';
import { readIdCard } from './chipSteps';
import { pressButton, pressControl, type RenderedApp } from './renderApp';

const appsWithRequests = new Set<RenderedApp>();

// A delivery outlives the rendered tree, and its timers would keep Jest running. Clearing cancels it.
afterEach(async () => {
  for (const app of appsWithRequests) {
    app.log.scenario.setState({ areWritesFailing: false });
    await act(() => app.services.validationLog.clearLog());
  }
  appsWithRequests.clear();
});

/** Taps `link` in another app. */
export async function openLink(app: RenderedApp, link: string) {
  appsWithRequests.add(app);
  await act(async () => app.verify.emitLink(link));
}

/** Opens a new request, by default for age 18 or over, and returns its link. */
export async function openRequest(app: RenderedApp, sample?: SampleRequest) {
  const link = createSampleLink(app.services, sample);
  await openLink(app, link);
  return link;
}

/** Opens a request and starts reading the ID card on the reader. */
export async function readCardForRequest(app: RenderedApp, sample?: SampleRequest) {
  const link = await openRequest(app, sample);
  await pressButton('Continue');
  await readIdCard();
  return link;
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export async function reachConsent(app: RenderedApp, sample?: SampleRequest) {
  const link = await readCardForRequest(app, sample);
  await findHeading('Review and send');
  return link;
}

/** On Consent, chooses the evidence and presses Send. */
export async function sendAnswer(evidence: 'Answers only' | 'Answers with proof' = 'Answers only') {
  await pressControl('radio', new RegExp(evidence));
  await pressButton('Send');
}

export function getPostedAnswers(app: RenderedApp) {
  return app.verify.scenario.getState().receivedPosts.map(({ body }) => JSON.parse(body));
}

/** Newest first. */
export async function listRows(app: Pick<RenderedApp, 'services'>) {
  const { entries } = await app.services.validationLog.listPage({ limit: 100 });
  return entries.map((entry) => entry.validation);
}
