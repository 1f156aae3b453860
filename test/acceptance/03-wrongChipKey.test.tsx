import { screen } from '@testing-library/react-native';

import { typePassportKey } from '../support/chipSteps';
import { pressButton, renderApp } from '../support/renderApp';

it('returns to key entry with a wrong-key error when the birth date is wrong', async () => {
  await renderApp({ prepare: ({ chip }) => chip.scenario.setState({ document: 'passport' }) });
  await pressButton(/Read my chip/);
  await typePassportKey({ birthDate: '15 03 1990' });
  await pressButton('Continue');

  expect(await screen.findByText('Wrong key: the chip did not open')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Unlock the chip' })).toBeOnTheScreen();
  expect(screen.queryByText('Read the chip')).toBeNull();
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('15 03 1990');
});
