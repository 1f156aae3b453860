import { screen } from '@testing-library/react-native';

import { readIdCard } from '../support/chipSteps';
import { openTab } from '../support/logSteps';
import { pressButton, renderApp, setScenario } from '../support/renderApp';
import { findHeading, reachConsent, sendAnswer } from '../support/verifySteps';

function isCaptureBlocked(app) {
  return app.log.scenario.getState().captureBlockKeys.length > 0;
}

/** Whether the native protection is on, and whether the app draws its cover when inactive. */
async function inspectAppSwitcher(app) {
  await setScenario(app.device, { lifecycleState: 'inactive' });
  const isCovered = screen.queryByTestId('app-switcher-cover') !== null;
  await setScenario(app.device, { lifecycleState: 'active' });
  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  return [app.log.scenario.getState().isAppSwitcherHidden, isCovered];
}

test('capture is blocked on Chip result, and allowed again after it', async () => {
  const app = await renderApp();
  await pressButton(/Read my chip/);
  await readIdCard();
  await screen.findByText('Genuine');
  expect(isCaptureBlocked(app)).toBe(true);
  await pressButton('Close');
  expect(isCaptureBlocked(app)).toBe(false);
});

test('capture is blocked on Consent, and allowed again on Result', async () => {
  const app = await renderApp();
  await reachConsent(app);
  expect(isCaptureBlocked(app)).toBe(true);
  await sendAnswer();
  await findHeading('Answer sent');
  expect(isCaptureBlocked(app)).toBe(false);
});

test('the app switcher shows Home and hides the log', async () => {
  const app = await renderApp();
  expect(await inspectAppSwitcher(app)).toEqual([false, false]);
  await openTab('Validations');
  expect(await inspectAppSwitcher(app)).toEqual([true, true]);
});

test('the app switcher hides key entry, and the NFC sheet does not cover the scan', async () => {
  const app = await renderApp({
    prepare: ({ chip }) => chip.scenario.setState({ document: 'none' }),
  });
  await pressButton(/Read my chip/);
  expect(await inspectAppSwitcher(app)).toEqual([true, true]);
  await readIdCard();
  expect(await inspectAppSwitcher(app)).toEqual([false, false]);
});
