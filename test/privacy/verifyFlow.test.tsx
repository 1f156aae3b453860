import { screen } from '@testing-library/react-native';

import { sampleClaims } from '../../dev/specimens/sampleRequests';
import { pressButton, renderApp, setScenario } from '../support/renderApp';
import {
  findHeading,
  listRows,
  reachConsent,
  readCardForRequest,
  sendAnswer,
} from '../support/verifySteps';
import {
  expectNoLeak,
  expectNoLeakAfterBackground,
  forbidNetworkGlobals,
  getPostedUrls,
  killAndLaunch,
  writeCachedPhoto,
} from './flowEndings';
import { findLeaks } from './leakScanner';

forbidNetworkGlobals();

const callbackUrl = 'https://checkin.mirador.example/answers';
const request = { callbackUrl, claims: Object.values(sampleClaims) };

async function reachConsentWithSelfie() {
  const app = await renderApp();
  await reachConsent(app, request);
  writeCachedPhoto(app);
  return app;
}

async function finishAt(heading: string) {
  await findHeading(heading);
  await pressButton('Done');
}

test('an answer with proof posts once, to the callback, and leaves no document data', async () => {
  const app = await reachConsentWithSelfie();
  await sendAnswer('Answers with proof');
  await finishAt('Answer sent');
  await expectNoLeak(app);
  expect(getPostedUrls(app)).toEqual([callbackUrl]);
  const [{ body }] = app.verify.scenario.getState().receivedPosts;
  expect(findLeaks('the answer', body)).toEqual(['chip bytes in the answer']);
});

test('a rejected answer leaves no document data', async () => {
  const app = await reachConsentWithSelfie();
  await setScenario(app.verify, { callbackResponse: 400 });
  await sendAnswer('Answers with proof');
  await finishAt('The answer was not accepted');
  await expectNoLeak(app);
});

test('a tampered chip posts nothing and leaves no document data', async () => {
  const app = await renderApp({
    prepare: ({ chip }) => chip.scenario.setState({ document: 'alteredDg1' }),
  });
  await readCardForRequest(app, request);
  writeCachedPhoto(app);
  await finishAt('This document cannot be used');
  await expectNoLeak(app);
  expect(getPostedUrls(app)).toEqual([]);
});

test('three failed selfies leave no face or document data', async () => {
  const app = await renderApp({
    prepare: ({ face }) => face.scenario.setState({ subject: 'other_person' }),
  });
  await readCardForRequest(app, request);
  writeCachedPhoto(app);
  await pressButton('Try again');
  await pressButton('Try again');
  await finishAt('We could not confirm it is you');
  await expectNoLeak(app);
});

test('a cancelled answer neither posts nor leaves document data', async () => {
  const app = await reachConsentWithSelfie();
  await pressButton('Cancel');
  await finishAt('Request refused');
  await expectNoLeak(app);
  const { receivedPosts } = app.verify.scenario.getState();
  expect(receivedPosts.map(({ body }) => findLeaks('the refusal', body))).toEqual([[]]);
});

test('Consent left in the background leaves no document data', async () => {
  await expectNoLeakAfterBackground(await reachConsentWithSelfie());
});

test('an answer that is killed while it waits offline is not on disk at the next launch', async () => {
  const app = await reachConsentWithSelfie();
  await setScenario(app.verify, { isOnline: false });
  await sendAnswer('Answers with proof');
  await findHeading('Send when online');
  const relaunchedApp = await killAndLaunch(app);
  await expectNoLeak(relaunchedApp);
  expect(await listRows(relaunchedApp)).toMatchObject([{ failureReason: 'not_sent' }]);
});

test('nothing is posted when the row cannot be written', async () => {
  const app = await reachConsentWithSelfie();
  await setScenario(app.log, { areWritesFailing: true });
  await sendAnswer();
  await screen.findByText('Not sent');
  expect(getPostedUrls(app)).toEqual([]);
});
