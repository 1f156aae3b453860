import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { findHeading, getPostedAnswers, listRows, openRequest } from '../support/verifySteps';

test('check 8: an expired link shows an expiry message, and nothing is read or sent', async () => {
  const app = await renderApp();
  const createSession = jest.spyOn(app.services.chipReader, 'createSession');

  await openRequest(app, { lifetimeSeconds: -1 });

  await findHeading('This request has expired');
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  expect(createSession).not.toHaveBeenCalled();
  expect(getPostedAnswers(app)).toEqual([]);
  expect(await listRows(app)).toMatchObject([{ type: 'verify', status: 'expired' }]);
});
