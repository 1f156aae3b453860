import { screen } from '@testing-library/react-native';

import { readIdCard } from '../support/chipSteps';
import { pressButton, renderApp } from '../support/renderApp';

it('shows a genuine ID card as Genuine and logs the read with a locator', async () => {
  const app = await renderApp();
  await pressButton(/Read my chip/);
  await readIdCard();

  expect(await screen.findByText('Genuine')).toBeOnTheScreen();
  for (const value of ['Ana Ruiz', '14 March 1990', 'Spain', 'ABC123456', '2 June 2031']) {
    expect(screen.getByText(value)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Photo from the chip').props.source.uri).toMatch(
    /^data:image\/jpeg/,
  );
  await pressButton('Save to log');

  expect(await screen.findByText(/^[2-9A-HJ-NP-Z]{5}-[2-9A-HJ-NP-Z]{5}$/)).toBeOnTheScreen();
  const { entries } = await app.services.validationLog.listPage({ limit: 10 });
  expect(entries.map(({ validation }) => validation)).toMatchObject([
    { type: 'read', status: 'completed', passiveAuth: 'genuine', docNumberLast4: '3456' },
  ]);
});
