import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

const READER_NOTE = 'Chip reading needs a phone with a contactless reader.';

test('a phone with a reader offers all three actions', async () => {
  await renderApp();

  for (const name of ['Verify for a business', 'Cover a copy', 'Read my chip']) {
    expect(screen.getByRole('button', { name })).toBeEnabled();
  }
  expect(screen.queryByText(READER_NOTE)).toBeNull();
});

test('the device language selects Spanish', async () => {
  await renderApp({
    prepare: ({ device }) => device.scenario.setState({ languageTags: ['ca-ES', 'es-ES'] }),
  });

  expect(screen.getByRole('button', { name: 'Leer mi chip' })).toBeOnTheScreen();
});
