import { act, fireEvent, screen } from '@testing-library/react-native';

import { sampleClaims, sampleRequests } from '../../dev/specimens/sampleRequests';
import { english } from '../../src/i18n/en';
import { readIdCard } from '../support/chipSteps';
import { pressButton, pressControl, renderApp } from '../support/renderApp';
import {
  findHeading,
  getPostedAnswers,
  openRequest,
  reachConsent,
  readCardForRequest,
  sendAnswer,
} from '../support/verifySteps';

const { age, name } = sampleClaims;

function renderWithDocument(document) {
  return renderApp({ prepare: ({ chip }) => chip.scenario.setState({ document }) });
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

test('Consent lists the answers and every DG1 value, preselects nothing and blocks screenshots', async () => {
  const app = await renderApp();
  await reachConsent(app, { claims: [age, name] });

  expect(screen.getByText('Going to checkin.mirador.example')).toBeOnTheScreen();
  expect(screen.getByLabelText('Age ≥ 18: yes.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Issuer signature: attached.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Answers with proof/ })).toHaveTextContent(
    /Ana Ruiz.*Female.*Spain.*14 March 1990.*ID card · Spain.*ABC123456.*2 June 2031.*99999999R/,
  );
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(getSendButton()).toBeDisabled();
  expect(app.log.scenario.getState().captureBlockKeys).not.toEqual([]);
});

test('See everything sent lists exactly the fields that a double tap then posts once', async () => {
  const app = await renderApp();
  await reachConsent(app);
  await pressControl('radio', /Answers with proof/);
  await pressButton('See everything sent');
  await screen.findByText(/unsalted hash of data group 1/);
  const listedFields = Object.entries(english.verify.details.fields)
    .filter(([, label]) => screen.queryByText(label))
    .map(([field]) => field);

  await pressButton('Back');
  const sendButton = getSendButton();
  await act(async () => [1, 2].forEach(() => fireEvent.press(sendButton)));
  await findHeading('Answer sent');
  expect(getPostedAnswers(app).map(Object.keys)).toEqual([listedFields]);
});

test('a declined claim leaves only Answers only, with the reason', async () => {
  const app = await renderApp();
  await openRequest(app, { claims: [age, name] });
  await pressControl('switch', /Your name is Ana Ruiz/);
  await pressButton('Continue');
  await readIdCard();
  await screen.findByText(/it would reveal what you chose not to answer/);
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('declining every claim leaves only Decline, which posts nothing', async () => {
  const app = await renderApp();
  await openRequest(app);
  await pressControl('switch', /You are 18 or over/);
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  await pressButton('Decline');
  await findHeading('Request declined');
  expect(getPostedAnswers(app)).toEqual([]);
});

test('a false claim and an expired document are shown with their reasons, and flagged', async () => {
  const app = await renderWithDocument('expired');
  await reachConsent(app, sampleRequests['Another name']);
  expect(
    screen.getByLabelText('Name is Eva Soler: no. The name on your chip is Ana Ruiz.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/It expired on 2 June 2024/)).toBeOnTheScreen();

  await sendAnswer();
  await findHeading('Answer sent');
  expect(getPostedAnswers(app)).toMatchObject([
    { documentExpired: true, claims: [{ result: true }, { result: false }] },
  ]);
});

test('an unknown issuer has to be confirmed before Send is enabled', async () => {
  await reachConsent(await renderWithDocument('unknownIssuer'));
  await pressControl('radio', /Answers only/);
  expect(getSendButton()).toBeDisabled();
  await pressControl('checkbox', /unknown issuer/);
  expect(getSendButton()).toBeEnabled();
});

test('a tampered document is blocked, and another one can be used', async () => {
  const app = await renderWithDocument('alteredDg1');
  await readCardForRequest(app);
  await findHeading('This document cannot be used');
  expect(getPostedAnswers(app)).toEqual([]);
  await pressButton('Use another document');
  await findHeading('Hotel Mirador');
});

test('Back asks first, then returns to the request and drops the chip data', async () => {
  const app = await renderApp();
  await reachConsent(app);
  await pressButton('Back');
  await pressButton('Go back');
  await findHeading('Hotel Mirador');
  expect(Object.keys(app.stores.verify.getState().flow)).toEqual(['step', 'session']);
});
