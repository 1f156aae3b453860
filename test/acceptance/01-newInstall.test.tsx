import { screen } from '@testing-library/react-native';

import { EMPTY_LOG_TEXT, openTab } from '../support/logSteps';
import { renderApp } from '../support/renderApp';

test('check 1: a new install shows the empty log and no sign-in prompt', async () => {
  const app = await renderApp();
  await openTab('Validations');

  expect(await screen.findByText(EMPTY_LOG_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|password|unlock/i)).toBeNull();
  expect(app.log.scenario.getState().promptMessages).toEqual([]);
});
