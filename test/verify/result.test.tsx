import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setScenario } from '../support/renderApp';
import {
  findHeading,
  getPostedAnswers,
  listRows,
  openRequest,
  reachConsent,
  sendAnswer,
} from '../support/verifySteps';

const HOUR_MS = 3_600_000;

async function queueAnswerOffline() {
  const app = await renderApp({
    prepare: ({ verify }) => verify.scenario.setState({ isOnline: false }),
  });
  await reachConsent(app);
  await sendAnswer();
  await findHeading('Send when online');
  return app;
}

test('Cancel posts a refusal and logs refused', async () => {
  const app = await renderApp();
  await reachConsent(app, { requestId: 'r-1', nonce: 'b1946ac92492d2347c6235b4' });
  await pressButton('Cancel');
  await screen.findByText(/was told that you refused/);
  expect(getPostedAnswers(app)).toEqual([
    { version: 1, outcome: 'refused', requestId: 'r-1', nonce: 'b1946ac92492d2347c6235b4' },
  ]);
  expect(await listRows(app)).toMatchObject([{ status: 'refused' }]);
});

test('a request that expires on Chip key entry ends there', async () => {
  const app = await renderApp();
  await openRequest(app);
  await pressButton('Continue');
  await setScenario(app.device, { clockOffsetMs: HOUR_MS });
  await findHeading('This request has expired');
  expect(screen.queryByLabelText('Card access number', { includeHiddenElements: true })).toBeNull();
  expect(await listRows(app)).toMatchObject([{ status: 'expired' }]);
});

test('when the row cannot be written nothing is posted, and Send works later', async () => {
  const app = await renderApp();
  await reachConsent(app);
  await setScenario(app.log, { areWritesFailing: true });
  await sendAnswer();
  await screen.findByText(/could not be logged on this phone/);
  expect(getPostedAnswers(app)).toEqual([]);

  await setScenario(app.log, { areWritesFailing: false });
  await pressButton('Send');
  await findHeading('Answer sent');
});

test.each([
  [400, /received your answer but turned it down/],
  [302, /pass your answer to another address/],
  [503, /Retry 1 of 3/],
])('Result explains status %i, with no way back to Consent', async (callbackResponse, text) => {
  const app = await renderApp({
    prepare: ({ verify }) => verify.scenario.setState({ callbackResponse }),
  });
  await reachConsent(app);
  await sendAnswer();
  await screen.findByText(text);
  expect(screen.queryByText('Review and send', { includeHiddenElements: true })).toBeNull();
});

test('a queued answer is posted after its screens are gone, as after a crash', async () => {
  const app = await queueAnswerOffline();
  screen.unmount();

  await setScenario(app.verify, { isOnline: true });
  expect(getPostedAnswers(app)).toHaveLength(1);
  expect(await listRows(app)).toMatchObject([{ status: 'completed' }]);
});

test('an answer that was queued when the app was killed is failed at the next launch', async () => {
  const app = await queueAnswerOffline();
  screen.unmount();

  const nextRun = await renderApp({ host: app.host });
  expect(await listRows(nextRun)).toMatchObject([{ status: 'failed', failureReason: 'not_sent' }]);
  expect(getPostedAnswers(nextRun)).toEqual([]);
});
