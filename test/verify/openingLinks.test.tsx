import { screen } from '@testing-library/react-native';

import { createSampleLink, sampleRequests } from '../../dev/specimens/sampleRequests';
import { BACKGROUND_RETENTION_MS } from '../../src/config/limits';
import { formatLocator } from '../../src/services/validations/locator';
import { enableAppLock } from '../support/logSteps';
import { pressButton, renderApp, setScenario } from '../support/renderApp';
import {
  findHeading,
  getPostedAnswers,
  listRows,
  openLink,
  openRequest,
  reachConsent,
  sendAnswer,
} from '../support/verifySteps';

const bodega = { businessName: 'Bodega Norte', callbackUrl: 'https://bodega.example/a' };

test('a link that launches the app shows the business, its host and the expiry', async () => {
  await renderApp({
    prepare: ({ verify, services }) =>
      verify.scenario.setState({
        initialLink: createSampleLink(services, { lifetimeSeconds: 630 }),
      }),
  });
  await findHeading('Hotel Mirador');
  expect(screen.getByText('checkin.mirador.example')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /You are 18 or over/ })).toBeChecked();
  expect(screen.getByText('Expires in 10 minutes')).toBeOnTheScreen();
});

test('Paste link says when there is none, then opens the link inside a message', async () => {
  const app = await renderApp();
  await pressButton(/Verify for a business/);
  await setScenario(app.device, { clipboardText: 'See you at eight' });
  await pressButton(/Paste link/);
  await screen.findByText(/has no link that starts with sigilo/);

  await setScenario(app.device, {
    clipboardText: `Hello! ${createSampleLink(app.services)}. Thanks`,
  });
  await pressButton(/Paste link/);
  await findHeading('Hotel Mirador');
});

test('Scan QR code passes over other codes and opens a request', async () => {
  const app = await renderApp();
  await setScenario(app.camera, { qrText: 'https://mirador.example/menu' });
  await pressButton(/Verify for a business/);
  await pressButton(/Scan QR code/);
  await screen.findByText('That QR code is not a Sigilo request');

  await setScenario(app.camera, {
    qrText: createSampleLink(app.services, sampleRequests['Age, name and selfie']),
  });
  await findHeading('Hotel Mirador');
  expect(await listRows(app)).toHaveLength(1);
});

test('a rejected link names its cause, and logs and sends nothing', async () => {
  const app = await renderApp();
  await openRequest(app, sampleRequests['Not HTTPS']);
  await screen.findByText(/not secure \(not HTTPS\)/);
  expect(await listRows(app)).toEqual([]);
  expect(getPostedAnswers(app)).toEqual([]);
});

test('a link on a tablet shows the reader note', async () => {
  const app = await renderApp({
    prepare: ({ device }) => device.scenario.setState({ isTablet: true }),
  });
  await openRequest(app);
  await findHeading('Open this link on a phone');
  expect(
    screen.getByText('Chip reading needs a phone with a contactless reader.'),
  ).toBeOnTheScreen();
});

test('a request opens once the clock has been put right', async () => {
  const app = await renderApp();
  const link = createSampleLink(app.services);
  await setScenario(app.device, { clockOffsetMs: -Date.now() / 2 });
  await openLink(app, link);
  await findHeading('This phone’s date is wrong');

  await setScenario(app.device, { clockOffsetMs: 0 });
  await pressButton('Try again');
  await findHeading('Hotel Mirador');
});

test('a link asks before it replaces another flow', async () => {
  const app = await renderApp();
  await pressButton(/Read my chip/);
  await openRequest(app);
  await pressButton('Carry on here');
  expect(screen.getByLabelText('Card access number')).toBeOnTheScreen();

  await openRequest(app);
  await pressButton('Open the request');
  await findHeading('Hotel Mirador');
});

test('replacing a request on Consent logs it as refused and posts nothing', async () => {
  const app = await renderApp();
  await reachConsent(app);
  await openRequest(app, bodega);
  await pressButton('Open the request');
  await findHeading('Bodega Norte');
  expect((await listRows(app))[1]).toMatchObject({
    businessName: 'Hotel Mirador',
    status: 'refused',
  });
  expect(getPostedAnswers(app)).toEqual([]);
});

test('the link of the flow in progress, and a link that is no request, change nothing', async () => {
  const app = await renderApp();
  await openLink(app, `${await openRequest(app)}&utm_source=sms`);
  await openLink(app, 'sigilo://');
  await findHeading('Hotel Mirador');
  expect(screen.queryByText('Open the new request?')).toBeNull();
  expect(await listRows(app)).toHaveLength(1);
});

test('a link that wakes the app outlives the closing of the old flow', async () => {
  const app = await renderApp();
  await openRequest(app);
  await setScenario(app.device, { lifecycleState: 'background' });
  await setScenario(app.device, { clockOffsetMs: BACKGROUND_RETENTION_MS });
  await openRequest(app, bodega);
  await setScenario(app.device, { lifecycleState: 'active' });
  await findHeading('Bodega Norte');
});

test('an answered link shows its locator only after unlocking', async () => {
  const app = await renderApp({ prepare: (standIns) => enableAppLock(standIns) });
  const link = await reachConsent(app);
  await sendAnswer();
  await findHeading('Answer sent');
  await pressButton('Done');
  const locator = formatLocator(getPostedAnswers(app)[0].locator);

  await openLink(app, link);
  await screen.findByRole('button', { name: /Unlock/ });
  expect(screen.queryByText(locator)).toBeNull();
  expect(screen.queryByText(/Hotel Mirador/)).toBeNull();

  await setScenario(app.log, { authenticationOutcome: 'succeeded' });
  await pressButton(/Unlock/);
  await findHeading('You have already answered');
  expect(screen.getByText(locator)).toBeOnTheScreen();
});
