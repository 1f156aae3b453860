import { act } from '@testing-library/react-native';

import { writeAppLockSetting } from '../../src/services/settings/appLockSetting';
import { pressControl, setScenario, waitForTabTransition, type RenderedApp } from './renderApp';

export const EMPTY_LOG_TEXT = 'Nothing yet – your verifications, reads and copies appear here.';
export const LOCATOR_TEXT_PATTERN = /[2-9A-HJ-NP-Z]{5}-[2-9A-HJ-NP-Z]{5}/;

export async function openTab(name: 'Home' | 'Validations' | 'Settings') {
  await pressControl('tab', name);
  await waitForTabTransition();
}

export function addRow(app: RenderedApp, draft) {
  return act(() => app.services.validationLog.addValidation(draft));
}

/** For `prepare`: the app starts locked, and the prompt ends with `authenticationOutcome`. */
export function enableAppLock({ services, log }, authenticationOutcome = 'cancelled') {
  writeAppLockSetting(services.secureStorage, true);
  log.scenario.setState({ authenticationOutcome });
}

export async function leaveAndReturn(app: RenderedApp) {
  await setScenario(app.device, { lifecycleState: 'background' });
  await setScenario(app.device, { lifecycleState: 'active' });
}
