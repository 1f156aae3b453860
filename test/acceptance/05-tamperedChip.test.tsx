import { screen } from '@testing-library/react-native';

import { readIdCard } from '../support/chipSteps';
import { pressButton, renderApp } from '../support/renderApp';

it('shows Tampered for a chip whose data group 1 does not match its signed hash', async () => {
  await renderApp({ prepare: ({ chip }) => chip.scenario.setState({ document: 'alteredDg1' }) });
  await pressButton(/Read my chip/);
  await readIdCard();

  expect(await screen.findByText('Tampered')).toBeOnTheScreen();
  expect(screen.getByText('The data was changed')).toBeOnTheScreen();
  expect(screen.queryByText('Genuine')).toBeNull();
});
