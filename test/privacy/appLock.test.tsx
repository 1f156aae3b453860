import { act, screen } from '@testing-library/react-native';

import {
  addRow,
  enableAppLock,
  leaveAndReturn,
  LOCATOR_TEXT_PATTERN,
  openTab,
} from '../support/logSteps';
import { pressButton, pressControl, renderApp, setScenario } from '../support/renderApp';
import { findHeading, listRows, openLink, reachConsent, sendAnswer } from '../support/verifySteps';

async function launchLocked(authenticationOutcome) {
  const app = await renderApp({
    prepare: (standIns) => enableAppLock(standIns, authenticationOutcome),
  });
  await addRow(app, { type: 'verify', status: 'completed', businessName: 'Bodega Norte' });
  return app;
}

/** Screens lower in the stack count too: they show during a swipe back. */
function expectNoRow() {
  const options = { includeHiddenElements: true };
  expect(screen.queryAllByText(LOCATOR_TEXT_PATTERN, options)).toHaveLength(0);
  expect(screen.queryAllByText(/Bodega Norte/, options)).toHaveLength(0);
}

function getPromptCount(app) {
  return app.log.scenario.getState().promptMessages.length;
}

test('the prompt appears on opening Validations, not at launch', async () => {
  const app = await launchLocked('succeeded');
  expect(getPromptCount(app)).toBe(0);
  await openTab('Validations');
  expect(await screen.findByText('Bodega Norte')).toBeOnTheScreen();
  expect(getPromptCount(app)).toBe(1);
});

test.each([
  ['cancelled', 'Still locked'],
  ['not_enrolled', 'This phone has no screen lock'],
  ['locked_out', 'Too many attempts'],
  ['failed', 'You were not recognised'],
])('after %s no row shows until Unlock succeeds', async (outcome, title) => {
  const app = await launchLocked(outcome);
  await openTab('Validations');
  await findHeading(title);
  expectNoRow();
  expect(getPromptCount(app)).toBe(1);
  await setScenario(app.log, { authenticationOutcome: 'succeeded' });
  await pressButton('Unlock');
  expect(await screen.findByText('Bodega Norte')).toBeOnTheScreen();
});

test('background locks the detail and the list beneath it', async () => {
  const app = await launchLocked('succeeded');
  await openTab('Validations');
  await pressButton(/Bodega Norte/);
  await pressButton('Delete');
  await setScenario(app.log, { authenticationOutcome: 'cancelled' });
  await leaveAndReturn(app);
  expectNoRow();
  expect(screen.queryAllByRole('button', { name: /Delete/ })).toHaveLength(0);
});

test('a system sheet, which only makes the app inactive, does not lock it', async () => {
  const app = await launchLocked('succeeded');
  await openTab('Validations');
  await setScenario(app.device, { lifecycleState: 'inactive' });
  await setScenario(app.device, { lifecycleState: 'active' });
  expect(screen.getByText('Bodega Norte')).toBeOnTheScreen();
  expect(getPromptCount(app)).toBe(1);
});

test.each([
  ['succeeded', 'Bodega Norte'],
  ['cancelled', 'Still locked'],
])('Android’s passcode screen that ends %s causes no second prompt', async (outcome, text) => {
  const app = await launchLocked();
  let resolvePrompt;
  const authenticate = jest
    .spyOn(app.services.deviceAuthenticator, 'authenticate')
    .mockImplementation(() => new Promise((resolve) => (resolvePrompt = resolve)));
  await openTab('Validations');
  await leaveAndReturn(app);
  await act(async () => resolvePrompt(outcome));
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('turning the lock off and clearing all data need authentication', async () => {
  const app = await launchLocked('cancelled');
  await openTab('Settings');
  await pressControl('switch', /App lock/);
  await pressButton(/Clear all data/);
  await pressButton('Delete everything');
  expect(app.stores.settings.getState().isAppLockEnabled).toBe(true);
  expect(await listRows(app)).toHaveLength(1);
});

test('Result does not open a row before unlock', async () => {
  const app = await launchLocked('cancelled');
  await reachConsent(app);
  await sendAnswer();
  await pressButton('View in Validations');
  await findHeading('Still locked');
  expectNoRow();
});

test('the link of an answered request does not show its row before unlock', async () => {
  const app = await launchLocked('cancelled');
  const link = await reachConsent(app);
  await sendAnswer();
  await pressButton('Done');
  await openLink(app, link);
  await findHeading('Still locked');
  expectNoRow();
});
